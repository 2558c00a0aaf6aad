import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would probe a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the connection comes, goes or changes kind, as from Wi-Fi to mobile. It is only a hint to try again. */
export const watchNetwork = (listener) => {
  let last;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const connection = `${type} ${isConnected}`;
    if (last && connection !== last) listener();
    last = connection;
  });
};
