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

const UNREADABLE = 'Your sign-in could not be read from this phone. Unlock it and try again, or sign out and in again.';

// A read can fail or come back empty once. One that fails again, as a locked keychain does, is not a sign-out.
const readSecret = async () =>
  (await keychain.read().catch(() => null)) ?? keychain.read().catch(() => Promise.reject(new Error(UNREADABLE)));

/** This person's token, never whoever signed in since. */
export const tokenOf = async (owner) => {
  secret ??= await readSecret();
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
