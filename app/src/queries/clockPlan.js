import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { byId, groupBy, sortBy } from '../../../rules/basics/collections.js';
import { isOffice } from '../../../rules/basics/roles.js';
import { londonDate, MINUTE } from '../../../rules/basics/time.js';
import { ROTA_TOPICS, TOPIC } from '../../../rules/basics/topics.js';
import { flagsAt } from '../../../rules/hours/flags.js';
import { ACTIVITIES } from '../../../rules/hours/shifts.js';
import { NO_RECORDS } from '../../../rules/rota/rota.js';
import { runningEntry, withLocalTaps } from '../services/outbox/localEntries.js';
import { useNow } from '../utils/useNow';
import { readOptions, useMe, useRead } from './core';
import { useOutbox } from './outbox';
import { useRota } from './rota';

const OPTIONS = { topics: [TOPIC.entries, ...ROTA_TOPICS], keep: true };
const WHOLE_COMPANY = '/clock-plan?whole_company=true';
const NO_PLAN = { ...NO_RECORDS, entries: [], sent_before: 0 };

/** A kept reply's entries with this phone's taps on top. */
export const useWithLocalTaps = (entries, sentBefore) => {
  const { items, receipts } = useOutbox();
  return useMemo(() => withLocalTaps(entries, sentBefore, { items, receipts }), [entries, sentBefore, items, receipts]);
};

/**
 * What clocking works from, with or without signal. A place is somewhere to clock in: { id, gang_id } with a job or an activity.
 * For office, `wholeCompany` covers every gang.
 */
export const useClockPlan = ({ wholeCompany } = {}) => {
  const me = useMe();
  const query = useRead(wholeCompany && isOffice(me) ? WHOLE_COMPANY : '/clock-plan', OPTIONS);
  const plan = query.data ?? NO_PLAN;
  const known = useWithLocalTaps(plan.entries, plan.sent_before);
  const now = useNow(MINUTE);
  const rota = useRota(plan, now);

  const derived = useMemo(() => {
    const date = londonDate(now);
    const jobs = byId(plan.jobs);
    const entries = sortBy(known, (entry) => entry.in_at).map((entry) => ({
      site_address: jobs.get(entry.job_id)?.site_address,
      ...entry,
      job_ref: jobs.get(entry.job_id)?.ref,
      flags: flagsAt(entry, now),
    }));
    const placesOf = (gangIds) => {
      const stops = gangIds
        .flatMap((gangId) => rota.visitsOf(gangId, date))
        .map((stop) => ({ ...stop, ...jobs.get(stop.job_id) }));
      const activities = me.company.activities_enabled ? Object.keys(ACTIVITIES) : [];
      return [...stops, ...activities.map((activity) => ({ id: activity, activity, gang_id: gangIds[0] ?? null }))];
    };
    const entriesOf = groupBy(entries, (entry) => entry.user_id);
    const openEntryOf = (userId) => runningEntry(entriesOf.get(userId) ?? [], now);
    return {
      ...plan,
      people: plan.people.filter((person) => !rota.hasLeft(person.id, date)),
      date,
      entries,
      placesOf,
      openEntryOf,
      rota,
      gangIdsOf: (userId) => rota.gangIdsOf(userId, date),
    };
  }, [plan, rota, known, now, me.company.activities_enabled]);

  return { ...derived, query, now };
};

/** Stores the plan as soon as someone signs in, whichever screen they open, so that it is there when the signal is not. */
export const useClockPlanInHand = () => {
  const client = useQueryClient();
  const me = useMe();
  const office = isOffice(me);
  useEffect(() => {
    for (const url of office ? ['/clock-plan', WHOLE_COMPANY] : ['/clock-plan'])
      client.prefetchQuery(readOptions(me.id, url, OPTIONS));
  }, [client, me.id, office]);
};
