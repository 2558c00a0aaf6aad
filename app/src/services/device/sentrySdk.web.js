// A file of its own gives Sentry's chunk the name by which vite.config.js keeps it out of the offline cache.
export { captureException, init } from '@sentry/react-native';
