import { Platform, Settings } from 'react-native';

// AppDelegate.swift follows this setting. On Android, MainActivity.kt watches the microphone itself.
const setAwake = (isAwake) => Platform.OS === 'ios' && Settings.set({ keepsScreenOn: isAwake });

/** Stops the screen from locking itself during a recording. Returns the way to let it again. */
export const keepScreenOn = () => {
  setAwake(true);
  return () => setAwake(false);
};
