import { readPosition } from './device/position';

const WAIT_MS = 5000;

/** A fresh fix as { lat, lng, accuracy }, or null within five seconds. Location services may answer twice or never, hence our own timer. */
export const currentFix = () =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, WAIT_MS, null);
    readPosition({ enableHighAccuracy: true, maximumAge: 0, timeout: WAIT_MS })
      .then(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude, accuracy: Math.max(0, coords.accuracy) }),
        () => resolve(null),
      )
      .finally(() => clearTimeout(timer));
  });
