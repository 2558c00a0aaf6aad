import { create } from 'zustand';
import { defaultServer } from './device/host';
import { keychain } from './device/keychain';
import { storage } from './device/storage';
import { cacheOf, stored } from './stored';

const KEY = 'session';

const load = () => ({ server: defaultServer, user: null, expired: false, ...JSON.parse(stored.read(KEY)) });

/** `expired` keeps the user after a 401, so that they can go on clocking until they sign in again. */
export const useSession = create(load);

let secret = null;

storage.watch((key) => {
  if (key !== KEY) return;
  secret = null;
  useSession.setState(load());
});

export const updateSession = (change) => {
  stored.write(KEY, JSON.stringify({ ...useSession.getState(), ...change }));
  useSession.setState(change);
};

export const ownerOf = (user) => user.id ?? user.email;

/** This person's token, never whoever signed in since. A keychain read can come back empty once, so it is tried twice. */
export const tokenOf = async (owner) => {
  const read = () => keychain.read().catch(() => null);
  secret ??= (await read()) ?? (await read());
  return secret?.owner === owner ? secret.token : null;
};

export const beginSession = async ({ token, user }) => {
  await keychain.write({ owner: ownerOf(user), token });
  secret = { owner: ownerOf(user), token };
  updateSession({ user, expired: false });
};

/** The person's outbox stays, to be sent when they next sign in. */
export const forgetSession = async () => {
  const { user } = useSession.getState();
  updateSession({ user: null, expired: false });
  secret = null;
  if (user?.id) cacheOf(user.id).clear();
  await keychain.clear();
};
