// A browser refuses when the battery is low. The recording then ends with the screen, and is kept.
export const keepScreenOn = () => {
  const lock = navigator.wakeLock?.request('screen').catch(() => null);
  return async () => (await lock)?.release();
};
