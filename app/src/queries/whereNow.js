import { useMemo } from 'react';
import { byId, pick } from '../../../rules/basics/collections.js';
import { withSiteNames } from '../../../rules/basics/siteName.js';
import { endOfDay, MINUTE, startOfDay } from '../../../rules/basics/time.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { placeEveryone } from '../../../rules/whereNow/whereNow.js';
import { withLocalTaps } from '../services/outbox/localEntries.js';
import { useOnline } from './connection';
import { useRead } from './core';
import { useOutbox } from './outbox';

const TOPICS = [TOPIC.entries, TOPIC.assignments, TOPIC.gangs, TOPIC.jobs, TOPIC.people, TOPIC.absences, TOPIC.company];

const draw = (roll, asOf, known) => {
  const [start, end] = [startOfDay(roll.date), endOfDay(roll.date)];
  const onRoll = new Set(roll.entries.map((entry) => entry.id));
  // This phone may know of a job that the roll does not.
  const named = known
    .filter((entry) => entry.job_id)
    .map((entry) => ({ id: entry.job_id, site_address: entry.site_address ?? 'Another site' }));
  const jobs = byId(withSiteNames([...byId([...named, ...roll.jobs]).values()]));
  const entries = known
    .filter(
      (entry) => onRoll.has(entry.id) || (!entry.not_accepted && entry.in_at < end && (entry.out_at ?? end) > start),
    )
    .map((entry) => ({ ...entry, ...pick(jobs.get(entry.job_id) ?? {}, ['site_address', 'site_name']) }));
  return {
    ...placeEveryone({ ...roll, jobs: [...jobs.values()], entries }, asOf),
    jobs,
    date: roll.date,
    asOf,
  };
};

// Home's strip and Where now show the same reply, and a large firm's takes a while to work out.
const drawn = new WeakMap();

const viewOf = (data, items, receipts) => {
  const last = drawn.get(data);
  if (last?.items === items && last.receipts === receipts) return last.view;
  const { roll } = data;
  const view = draw(roll, data.as_of, withLocalTaps(roll.entries, data.sent_before ?? Infinity, { items, receipts }));
  drawn.set(data, { items, receipts, view });
  return view;
};

/** Who is where on `date`, or now. `view` includes this phone's unsent taps; `stale` means that the server cannot be heard. */
export const useWhereNow = (date) => {
  // Time alone makes people late, so it is also refetched each minute.
  const query = useRead('/where-now', {
    query: { date },
    topics: TOPICS,
    keep: !date,
    refetchInterval: !date && MINUTE,
  });
  const { data } = query;
  const { items, receipts } = useOutbox();
  const view = useMemo(() => data && viewOf(data, items, receipts), [data, items, receipts]);
  return { query, view, stale: !useOnline() || Boolean(query.error) };
};
