// Live updates. A change is announced as a topic's name, never its data, so an app learns only that it should refetch.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { chunks, unique } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { openBroadcast } from '../../db/broadcast.js';
import { afterCommit } from '../../db/connection.js';
import { reportFault } from './faults.js';

export const WHOLE_COMPANY = ['*'];

// The more firms are changing at once, the longer changes are gathered, so that refetching does not crowd out taps.
const gatherMs = (firms) => Math.min(40 + 10 * firms, 700);
const WAIT_MS = 25_000;
const REMEMBERED = 5000;
const IDS_PER_MESSAGE = 150;

const arrivals = new EventEmitter().setMaxListeners(0);
const gathered = new Map();
let broadcast;
let timer;
let lastGathered = 0;
let history = [];

const send = (messages) => broadcast.send(messages.map((message) => JSON.stringify({ id: randomUUID(), ...message })));

// Sent after the commit and in batches: a NOTIFY inside each transaction would make all commits queue.
const flush = () => {
  clearTimeout(timer);
  timer = null;
  const messages = [...gathered.values()].flatMap(({ userIds, ...about }) =>
    chunks(['', ...userIds], IDS_PER_MESSAGE).map((users) => ({ ...about, users })),
  );
  lastGathered = unique(messages.map((message) => message.company)).length;
  gathered.clear();
  return send(messages).catch((error) => reportFault(error, 'Announcing a change'));
};

/** Tells the company's office, and `userIds` besides, that `topic` has changed, once the open transaction commits. */
export const announce = (companyId, topic, userIds = []) =>
  afterCommit(() => {
    if (!broadcast) return;
    const key = `${companyId} ${topic}`;
    if (!gathered.has(key)) gathered.set(key, { company: companyId, topic, userIds: new Set() });
    for (const userId of userIds) gathered.get(key).userIds.add(userId);
    timer ??= setTimeout(flush, gatherMs(lastGathered));
  });

const concerns = (me, message) =>
  message.company === me.company_id &&
  (isOffice(me) || message.users.includes(me.id) || message.users.includes(WHOLE_COMPANY[0]));

const receive = (text) => {
  const message = JSON.parse(text);
  if (history.push(message) > 2 * REMEMBERED) history = history.slice(-REMEMBERED);
  arrivals.emit(message.company ?? 'marker', message);
};

// Forgetting the history makes every app refetch everything. The marker gives all processes a cursor that they share.
const startAfresh = async () => {
  history = [{ id: randomUUID() }];
  arrivals.emit('release');
  await send([{}]).catch((error) => reportFault(error, 'Starting live updates'));
};

export const startLiveUpdates = async () => {
  broadcast = await openBroadcast(receive, startAfresh);
  await startAfresh();
  return async () => {
    // Requests that are still finishing may announce more meanwhile.
    while (gathered.size) await flush();
    const closed = broadcast.close();
    broadcast = null;
    arrivals.emit('release');
    await closed;
  };
};

const changesSince = (me, cursor) => {
  const position = history.findLastIndex((message) => message.id === cursor);
  const missed = position < 0 ? [] : history.slice(position + 1).filter((message) => concerns(me, message));
  return {
    cursor: history.at(-1).id,
    everything: position < 0,
    topics: unique(missed.map((message) => message.topic)),
  };
};

const nextChange = (me, response) =>
  new Promise((resolve) => {
    const onMessage = (message) => concerns(me, message) && finish();
    const finish = () => {
      clearTimeout(deadline);
      arrivals.off(me.company_id, onMessage).off('release', finish);
      resolve();
    };
    const deadline = setTimeout(finish, WAIT_MS);
    arrivals.on(me.company_id, onMessage).on('release', finish);
    response.once('close', finish);
  });

/** Answers at once if something changed after `cursor`, and otherwise when something does. `everything` means the cursor is unknown. */
export const waitForChanges = async (me, cursor, response) => {
  const missed = changesSince(me, cursor);
  if (missed.everything || missed.topics.length || !broadcast) return missed;
  await nextChange(me, response);
  const heard = changesSince(me, cursor);
  // While this process cannot hear, apps refetch after each wait instead.
  return broadcast?.isListening() === false ? { ...heard, everything: true } : heard;
};
