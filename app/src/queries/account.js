import { invalid } from '../../../rules/refusal.js';
import { asSignedIn, request, requestSignedOut, write } from '../services/api';
import { goToServer, requiresHttps } from '../services/device/host';
import { callApi } from '../services/http.js';
import { beginSession, forgetSession, ownerOf, tokenOf, updateSession, useSession } from '../services/session';
import { useRead } from './core';

export const askForCode = (email) => requestSignedOut('/auth/code', { email });

/** `proof` is { email, code } or { passkey }. */
export const signIn = async (proof) => beginSession(await requestSignedOut('/auth/verify', proof));

export const createCompany = async (values) => {
  await write('POST', '/companies', values);
  await beginSession({ token: await asSignedIn(({ token }) => token), user: (await request('/me')).data });
};

/** Signs out here at once. With no signal the server's session lapses by itself, and its token is gone from this phone. */
export const signOut = async () => {
  const { server, user } = useSession.getState();
  const token = await tokenOf(ownerOf(user));
  await forgetSession();
  callApi(`${server}/auth/sign-out`, { method: 'POST', token }).catch(() => {});
};

export const chooseServer = async (typed) => {
  const server = (/^https?:\/\//i.test(typed) ? typed : `https://${typed}`).replace(/(\/app)?\/*$/, '');
  if (!/^https?:\/\/[^\s/]+(\/\S*)?$/i.test(server)) throw invalid('Type an address such as putlog.example.com.', 'server');
  if (requiresHttps && !/^https:/i.test(server)) throw invalid('The address must start with https://.', 'server');
  if (goToServer(server)) return;
  await callApi(`${server}/healthz`).catch(() => Promise.reject(invalid('No Putlog server answered at that address.', 'server')));
  // A token must never reach a server other than its own.
  await forgetSession();
  updateSession({ server });
};

export const useSetUpProgress = () => useRead('/company/set-up', { topics: ['people', 'gangs', 'jobs', 'assignments'] });
