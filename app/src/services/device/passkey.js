import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';

const PROBLEMS = {
  NoCredentials: 'This phone has no passkey for Putlog. Sign in with a code, then add one in Settings.',
  CredentialAlreadyExists: 'This phone already has a passkey for your email.',
  NoCreateOption: 'Turn on a password manager in the phone’s settings first.',
};

// The library rejects with plain objects, not errors.
const explain = ({ error, message }) => {
  if (error === 'UserCancelled') return null;
  throw new Error(PROBLEMS[error] ?? `The passkey did not work. ${message}`);
};

export const passkeyDeviceName = Platform.OS === 'ios' ? 'iPhone' : 'Android phone';

export const supportsPasskeys = () => Passkey.isSupported();

/** Both take the server's challenge and resolve with the device's answer, or with null if the person backs out. */
export const createPasskey = (challenge) => Passkey.create(challenge).catch(explain);

export const presentPasskey = (challenge) => Passkey.get(challenge).catch(explain);
