// A passkey is tied to one domain name. This says which, and which phone apps may speak for it.
import { isIP } from 'node:net';
import { invalid } from '../../../../../rules/basics/refusal.js';
import { config } from '../../../config.js';

const THIS_MACHINE = ['127.0.0.1', '0.0.0.0', '[::1]', '[::]'];

const androidOrigin = (fingerprint) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Browsers make no passkey for an IP address, so a server on this machine goes by localhost. */
export const byName = (address) => {
  const url = new URL(address);
  if (THIS_MACHINE.includes(url.hostname)) url.hostname = 'localhost';
  return url;
};

export const passkeySite = () => {
  const url = byName(config.PUBLIC_URL);
  if (isIP(url.hostname.replace(/[[\]]/g, '')))
    throw invalid('Passkeys need the server to have a domain name. Sign in with a code instead.');
  // An iPhone app gives the domain without its port.
  return {
    domain: url.hostname,
    origins: [url.origin, `https://${url.hostname}`, ...config.ANDROID_CERT_SHA256.map(androidOrigin)],
  };
};

export const appleAssociation = () => ({
  webcredentials: { apps: config.APPLE_TEAM_ID ? [`${config.APPLE_TEAM_ID}.${config.PHONE_APP_ID}`] : [] },
});

export const androidAssociation = () =>
  config.ANDROID_CERT_SHA256.map((fingerprint) => ({
    relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
    target: { namespace: 'android_app', package_name: config.PHONE_APP_ID, sha256_cert_fingerprints: [fingerprint] },
  }));
