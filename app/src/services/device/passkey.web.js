import { browserSupportsWebAuthn, startAuthentication, startRegistration } from '@simplewebauthn/browser';

const explain = (domain) => (error) => {
  // A browser gives this one name to backing out and to having no passkey, so that a page cannot tell them apart.
  if (error.name === 'NotAllowedError') return null;
  if (error.name === 'SecurityError') throw new Error(`Passkeys work only when Putlog is opened at ${domain}.`);
  if (error.name === 'InvalidStateError') throw new Error('This device already has a passkey for your email.');
  throw new Error(`The passkey did not work. ${error.message}`);
};

export const passkeyDeviceName = 'Browser';

export const supportsPasskeys = browserSupportsWebAuthn;

export const createPasskey = (challenge) =>
  startRegistration({ optionsJSON: challenge }).catch(explain(challenge.rp.id));

export const presentPasskey = (challenge) =>
  startAuthentication({ optionsJSON: challenge }).catch(explain(challenge.rpId));
