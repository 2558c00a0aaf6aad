import Config from 'react-native-config';

/** { dsn, sdk }, or null when crash reports are off. */
export const loadSentry = async () =>
  Config.SENTRY_DSN ? { dsn: Config.SENTRY_DSN, sdk: require('@sentry/react-native') } : null;
