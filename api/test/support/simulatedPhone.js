import { randomUUID } from 'node:crypto';
import { callApi } from '../../../app/src/services/http.js';
import { clockInItem, clockOutItem, sendClockItem } from '../../../app/src/services/outbox/clockItems.js';
import { withLocalTaps } from '../../../app/src/services/outbox/localEntries.js';
import { createOutbox } from '../../../app/src/services/outbox/outbox.js';
import { MINUTE, toInstant } from '../../../rules/basics/time.js';

const drop = () => Promise.reject(new TypeError('Network request failed'));
const answer = (status, body) => async () => new Response(body, { status });
const apiError = (status) => answer(status, JSON.stringify({ ok: false, code: 'trouble', error: 'Try again.' }));
const delivered = async (...request) => (await fetch(...request)).text();

/** What can happen to one request. */
export const NETWORK = {
  fine: (...request) => fetch(...request),
  lostRequest: drop,
  lostReply: (...request) => delivered(...request).then(drop),
  repeated: (...request) => Promise.all([fetch(...request), delivered(...request)]).then(([reply]) => reply),
  serverError: apiError(500),
  gatewayErrorAfterSaving: (...request) => delivered(...request).then(answer(502, 'Bad gateway')),
  tooMany: apiError(429),
  signedOut: (url, options) =>
    fetch(url, { ...options, headers: { ...options.headers, Authorization: 'Bearer ended' } }),
  captivePortal: answer(200, '<html>Sign in to the site Wi-Fi</html>'),
  proxyRefusal: answer(403, '{"error":"Blocked"}'),
};

/** The app's own outbox and view of entries, on storage in memory and a network that the test controls. It has no signal until `sync`. */
export class SimulatedPhone {
  stored = new Map();
  plan = { entries: [], sentBefore: 0 };
  network = () => 'lostRequest';
  asksOfRestores = false;
  skew = 0;
  taps = [];

  constructor(owner) {
    this.owner = owner;
    this.restart();
  }

  restart() {
    const storage = { read: (key) => this.stored.get(key), write: (key, text) => this.stored.set(key, text) };
    const post = (path, body) =>
      callApi(this.owner.url + path, { method: 'POST', token: this.owner.token, body, send: NETWORK[this.network()] });
    const send = (item) => sendClockItem(item, post, () => toInstant(Date.now() + this.skew * MINUTE));
    const lastRestore = async () => this.asksOfRestores && (await this.owner.get('/server/last-restore')).restored_at;
    this.outbox = createOutbox({ storage, key: 'outbox', send, lastRestore });
  }

  get items() {
    return this.outbox.getSnapshot().items;
  }

  openEntryOf(person) {
    const entries = withLocalTaps(this.plan.entries, this.plan.sentBefore, this.outbox.getSnapshot());
    return entries.find((entry) => entry.user_id === person.id && entry.status === 'open');
  }

  /** Clocks in or out, whichever the screen would offer. With `dies`, the app is killed while it waits for a fix. */
  async tap(person, job, realTime, { moves, breakMinutes, dies }) {
    const at = toInstant(realTime + this.skew * MINUTE);
    const open = this.openEntryOf(person);
    const items = [
      ...(open ? [clockOutItem(open, { out_at: at, break_minutes: breakMinutes })] : []),
      ...(!open || moves ? [clockInItem({ id: randomUUID(), job_id: job.id, in_at: at }, { user_id: person.id })] : []),
    ];
    this.taps.push(...items);
    const stored = this.outbox.add(items, dies && new Promise(() => {}));
    await (dies ? this.restart() : stored);
  }

  /** Each request meets the next of `faults`, and the signal goes when they run out. With none given, the network is sound. */
  async sync(faults) {
    const left = faults && [...faults];
    this.network = () => (left ? (left.shift() ?? 'lostRequest') : 'fine');
    do await this.outbox.retry();
    while (this.items.some((item) => item.state !== 'refused') && left?.length);
    this.network = () => 'lostRequest';
  }

  async refresh() {
    const sentBefore = this.outbox.getSnapshot().sent;
    this.plan = { entries: (await this.owner.get('/clock-plan')).entries, sentBefore };
  }
}
