// What differs between the phone app and a page served by its own server.
import Config from 'react-native-config';

export const defaultServer = Config.PUTLOG_SERVER ?? '';

export const requiresHttps = !__DEV__;

/** The phone app talks to any server, so there is nowhere to go. */
export const goToServer = () => false;

export const takeSignInLink = () => null;
