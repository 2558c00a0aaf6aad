import { AppState } from 'react-native';

const listeners = new Set();

AppState.currentState = 'active';
AppState.addEventListener = (event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** 'active', 'inactive' or 'background'. */
export const setAppState = (state) => {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
};
