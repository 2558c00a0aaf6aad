import { useQuery, useQueryClient } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import { invalid } from '../../../rules/basics/refusal.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { asSignedIn, request, requestSignedOut, write } from '../services/api';
import { goToServer, requiresHttps } from '../services/device/host';
import { callApi } from '../services/http.js';
import { beginSession, forgetSession, ownerOf, tokenOf, updateSession, useSession } from '../services/session';
import { cacheOf } from '../services/stored';
import { refetchTopics, useRead, useWrite } from './core';

/** Resolves with null; or, if the email has had too many and the last one should be used, with a sentence that says so. */
export const askForCode = (email) =>
  requestSignedOut('/auth/code', { email }).then(
    () => null,
    (error) => error.fields?.code ?? Promise.reject(error),
  );

// With this, a code can be sent again after a lost reply.
const attempt = uuid();

const verify = (proof) => requestSignedOut('/auth/verify', proof.code ? { ...proof, attempt } : proof);

/** `proof` is { email, code } or { passkey }. */
export const signIn = async (proof) => {
  await beginSession(await verify(proof));
  updateSession({ codeAsked: null });
};

export const useProveEmail = () => {
  const client = useQueryClient();
  return (proof) =>
    request('/me/email', { method: 'POST', body: { ...proof, attempt } }).finally(() =>
      refetchTopics(client, [TOPIC.people]),
    );
};

export const createCompany = async (values) => {
  await write('POST', '/companies', values);
  await beginSession({ token: await asSignedIn(({ token }) => token), user: (await request('/me')).data });
};

/** Ends the present session once `leave` has. With no signal the server's side lapses by itself, and its token is gone from this phone. */
const endSessionAfter = async (leave) => {
  const { server, user } = useSession.getState();
  // Signing out is the cure for a keychain that cannot be read, so it must work without the token.
  const token = await tokenOf(ownerOf(user)).catch(() => null);
  await leave(user);
  callApi(`${server}/auth/sign-out`, { method: 'POST', token }).catch(() => {});
};

export const signOut = () => endSessionAfter(forgetSession);

/** With null, to no company, from where another can be created. */
export const switchCompany = (companyId) =>
  endSessionAfter(async (user) => {
    await beginSession(await write('POST', '/auth/switch', { company_id: companyId }));
    if (user.id) cacheOf(user.id).clear();
  });

// Not `useRead`, which needs a company. No live update tells of another company's invite, so this is never taken as fresh.
export const useMyCompanies = () =>
  useQuery({
    queryKey: ['/auth/companies'],
    queryFn: async () => (await request('/auth/companies')).data,
    staleTime: 0,
  });

export const useCompany = () => useRead('/company', { topics: [TOPIC.company] });

export const useSaveCompany = () => {
  const save = useWrite(TOPIC.company);
  return (values) => save('PATCH', '/company', values);
};

export const chooseServer = async (typed) => {
  const server = (/^https?:\/\//i.test(typed) ? typed : `https://${typed}`).replace(/(\/app)?\/*$/, '');
  if (!/^https?:\/\/[^\s/]+(\/\S*)?$/i.test(server))
    throw invalid('Type an address such as putlog.example.com.', 'server');
  if (requiresHttps && !/^https:/i.test(server)) throw invalid('The address must start with https://.', 'server');
  if (goToServer(server)) return;
  await callApi(`${server}/healthz`).catch(() =>
    Promise.reject(invalid('No Putlog server answered at that address.', 'server')),
  );
  // A token must never reach a server other than its own.
  await forgetSession();
  updateSession({ server });
};

export const useSetUpProgress = () =>
  useRead('/company/set-up', { topics: [TOPIC.people, TOPIC.gangs, TOPIC.jobs, TOPIC.assignments, TOPIC.pay] });
