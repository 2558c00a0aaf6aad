import { create } from 'zustand';
import { Refusal, signedOut } from '../../../rules/basics/refusal.js';
import { callApi, NoSignal } from './http.js';
import { ownerOf, tokenOf, updateSession, useSession } from './session';
import { createWriter } from './writer';

/** Whether the last request reached the server. */
export const useOnline = create(() => true);

const currentOwner = () => {
  const { user, expired } = useSession.getState();
  return user && !expired ? ownerOf(user) : null;
};

/** Runs `call({ server, token })` as `owner`. A 401 returns them to sign-in, if that token is still the one in use. */
export const asSignedIn = async (call, owner = currentOwner()) => {
  const token = owner && (await tokenOf(owner));
  try {
    if (!token) throw signedOut();
    const result = await call({ server: useSession.getState().server, token });
    useOnline.setState(true, true);
    return result;
  } catch (error) {
    if (error instanceof NoSignal || error instanceof Refusal) useOnline.setState(error instanceof Refusal, true);
    if (error.status === 401 && owner && owner === currentOwner() && token === (await tokenOf(owner)))
      updateSession({ expired: true });
    throw error;
  }
};

export const request = (path, { owner, ...options } = {}) =>
  asSignedIn(({ server, token }) => callApi(server + path, { ...options, token }), owner);

export const requestSignedOut = async (path, body) =>
  (await callApi(useSession.getState().server + path, { method: 'POST', body })).data;

/** For the account's own writes. A screen has a writer of its own, from `useWrite`. */
export const write = createWriter(request);
