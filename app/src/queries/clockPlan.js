import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { byId, groupBy, pick, sortBy } from '../../../rules/basics/collections.js';
import { isOffice } from '../../../rules/basics/roles.js';
import { londonDate, MINUTE } from '../../../rules/basics/time.js';
import { ROTA_TOPICS, TOPIC } from '../../../rules/basics/topics.js';
import { flagsAt } from '../../../rules/hours/flags.js';
import { ACTIVITIES } from '../../../rules/hours/shifts.js';
import { nightInProgress } from '../../../rules/rota/gangs.js';
import { NO_RECORDS } from '../../../rules/rota/rota.js';
import { isExpectedAnyDay, isNightStart } from '../../../rules/rota/visits.js';
import { runningEntry, withLocalTaps } from '../services/outbox/localEntries.js';
import { useNow } from '../utils/useNow';
import { readOptions, useMe, useRead } from './core';
import { ownWeekOptions } from './entries';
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
    const siteOf = (jobId) => pick(rota.jobs.get(jobId) ?? {}, ['site_address', 'site_name', 'site_lat', 'site_lng']);
    const entries = sortBy(known, (entry) => entry.in_at).map((entry) => ({
      ...entry,
      ...siteOf(entry.job_id),
      job_ref: rota.jobs.get(entry.job_id)?.ref,
      flags: flagsAt(entry, now),
    }));

    const stopsOf = (gangIds, day = date) =>
      [
        ...byId(
          gangIds
            .flatMap((gangId) => rota.visitsOf(gangId, day))
            .map((visit) => ({ ...visit, id: visit.job_id }))
            .reverse(),
        ).values(),
      ]
        .reverse()
        .map((stop, _, stops) => ({
          ...stop,
          ...siteOf(stop.job_id),
          job_ref: rota.jobs.get(stop.job_id)?.ref,
          night_visit: isNightStart(rota.startTimeOf(stop.start_time ? stop : stops[0], day)),
        }));
    const activities = me.company.activities_enabled ? Object.keys(ACTIVITIES) : [];
    const lastNightsStops = (gangId) =>
      nightInProgress(plan.assignments, gangId, now).flatMap((day) => stopsOf([gangId], day));
    const placesOf = (gangIds) => [
      ...byId([...gangIds.flatMap(lastNightsStops), ...stopsOf(gangIds)]).values(),
      ...activities.map((activity) => ({ id: activity, activity, gang_id: gangIds[0] ?? null })),
    ];

    const byPerson = groupBy(entries, (entry) => entry.user_id);
    const entriesOf = (userId) => byPerson.get(userId) ?? [];
    return {
      ...plan,
      ...{ date, rota, entries, entriesOf, stopsOf, placesOf },
      people: plan.people.filter((person) => !rota.hasLeft(person.id, date)),
      openEntryOf: (userId) => runningEntry(entriesOf(userId), now),
      gangIdsOf: (userId) => rota.gangIdsOf(userId, date),
      dueStopsOf: (userId, day) =>
        stopsOf(rota.gangIdsOf(userId, day), day).filter((stop) => rota.isWorkingDay(day) || isExpectedAnyDay(stop)),
    };
  }, [plan, rota, known, now, me.company.activities_enabled]);

  return { ...derived, query, now };
};

/** Stores the plan and the person's week as soon as they sign in, whichever screen they open, for when there is no signal. */
export const useClockPlanInHand = () => {
  const client = useQueryClient();
  const me = useMe();
  const office = isOffice(me);
  useEffect(() => {
    for (const url of office ? ['/clock-plan', WHOLE_COMPANY] : ['/clock-plan'])
      client.prefetchQuery(readOptions(me.id, url, OPTIONS));
    client.prefetchQuery(ownWeekOptions(me.id));
  }, [client, me.id, office]);
};
