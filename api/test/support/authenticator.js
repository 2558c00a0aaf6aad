import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const PRESENT = 0x01;
const UNLOCKED = 0x04;
const HAS_KEY = 0x40;

const sha256 = (data) => createHash('sha256').update(data).digest();
const cbor = (entries) => Buffer.from(isoCBOR.encode(new Map(entries)));

/** One passkey in software, which answers challenges as a device at `origin` would. Like a synced passkey, it keeps no counter. */
export const softPasskey = (origin) => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { x, y } = publicKey.export({ format: 'jwk' });
  const id = randomBytes(16);
  const key = cbor([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, 'base64url')],
    [-3, Buffer.from(y, 'base64url')],
  ]);

  const header = (domain, flags) => Buffer.concat([sha256(domain), Buffer.from([flags, 0, 0, 0, 0])]);
  const answer = (parts) => ({
    id: id.toString('base64url'),
    rawId: id.toString('base64url'),
    type: 'public-key',
    response: Object.fromEntries(
      Object.entries(parts).map(([name, part]) => [name, Buffer.from(part).toString('base64url')]),
    ),
  });

  return {
    stored: { credential_id: id.toString('base64url'), public_key: key.toString('base64url') },
    create: ({ challenge, rp }) => {
      const authData = Buffer.concat([
        header(rp.id, PRESENT | UNLOCKED | HAS_KEY),
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        key,
      ]);
      return answer({
        clientDataJSON: JSON.stringify({ type: 'webauthn.create', challenge, origin }),
        attestationObject: cbor(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      });
    },
    get: ({ challenge, rpId }, { at = origin, unlocked = true } = {}) => {
      const clientDataJSON = JSON.stringify({ type: 'webauthn.get', challenge, origin: at });
      const authenticatorData = header(rpId, unlocked ? PRESENT | UNLOCKED : PRESENT);
      const signature = sign('sha256', Buffer.concat([authenticatorData, sha256(clientDataJSON)]), privateKey);
      return answer({ clientDataJSON, authenticatorData, signature });
    },
  };
};
