import NetInfo from '@react-native-community/netinfo';

/** Calls `listener(connected)` whenever the connection changes. It is only a hint that a request is worth trying. */
export const watchNetwork = (server, listener) => {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({ reachabilityUrl: `${server}/healthz`, reachabilityTest: async (response) => response.ok });
  let last = true;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected !== null && isConnected !== last) listener((last = isConnected));
  });
};
