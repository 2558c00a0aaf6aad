// What differs between the phone app and a page served by its own server.
import Config from 'react-native-config';

export const requiresHttps = !__DEV__;

const builtFor = (Config.PUTLOG_SERVER ?? '').replace(/(\/app)?\/*$/, '');

/** With none, sign-in asks for the address. */
export const defaultServer = requiresHttps && !builtFor.startsWith('https://') ? '' : builtFor;

/** The phone app talks to any server, so there is nowhere to go. */
export const goToServer = () => false;

export const takeSignInLink = () => null;

/** The phone app is updated through its store. */
export const takeUpdate = undefined;
