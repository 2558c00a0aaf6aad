import { Refusal } from '../../../rules/basics/refusal.js';
import { RULES_VERSION, VERSION_HEADER } from '../../../rules/basics/version.js';

const TIMEOUT_MS = 20_000;

/** Nothing answered. */
export class NoSignal extends Error {
  message = 'No connection to the server. Check your signal and try again.';
}

/** Something answered, too late or not as the API does: a proxy, say, or a site's Wi-Fi sign-in page. */
export class BadReply extends Error {}

/** Whether the API itself said no, for a reason that trying again will not change. */
export const isFinal = (error) =>
  error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);

const parse = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** The API's reply, or a Refusal, or a BadReply. */
export const readReply = (status, text) => {
  const reply = parse(text);
  if (status < 300 && reply?.ok === true && 'data' in reply) return reply;
  if (status >= 400 && reply?.ok === false && reply.code && reply.error)
    throw new Refusal(status, reply.code, reply.error, reply.fields);
  throw new BadReply('The reply did not come from Putlog. If you are on Wi-Fi, it may need you to sign in to it.');
};

export const withQuery = (path, query = {}) => {
  const pairs = Object.entries(query).filter(([, value]) => value !== undefined && value !== null && value !== '');
  return pairs.length
    ? `${path}?${pairs.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&')}`
    : path;
};

let sendByDefault = (url, options) => fetch(url, options);

/** The phone app sends through something other than `fetch`. */
export const sendWith = (send) => (sendByDefault = send);

/** Returns the reply; or, with `accept`, the text of a file of that type. */
export const callApi = async (
  url,
  { method = 'GET', token, body, key, accept, signal, timeout = TIMEOUT_MS, send = sendByDefault } = {},
) => {
  const abort = new AbortController();
  const stop = () => abort.abort();
  const timer = setTimeout(stop, timeout);
  signal?.addEventListener('abort', stop);
  const headers = {
    [VERSION_HEADER]: String(RULES_VERSION),
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(body && { 'Content-Type': 'application/json' }),
    ...(key && { 'Idempotency-Key': key }),
  };
  let response;
  let text;
  try {
    response = await send(url, { method, headers, body: body && JSON.stringify(body), signal: abort.signal });
    text = await response.text();
  } catch {
    throw abort.signal.aborted ? new BadReply('The server took too long to answer. Try again.') : new NoSignal();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', stop);
  }
  return accept && response.ok && response.headers.get('content-type')?.startsWith(accept)
    ? text
    : readReply(response.status, text);
};
