export const questionHidesApp = false;

/** A browser starts this timeout only once its question is answered, so any outcome but a refusal means yes. */
export const mayLocate = () =>
  new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { timeout: 1, maximumAge: Infinity },
    ),
  );

export const watchPosition = (onPosition) => {
  const id = navigator.geolocation.watchPosition(onPosition, null, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
};
