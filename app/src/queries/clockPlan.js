import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { groupBy, pick, sortBy, unique } from '../../../rules/basics/collections.js';
import { isOffice } from '../../../rules/basics/roles.js';
import { londonDate, MINUTE } from '../../../rules/basics/time.js';
import { ROTA_TOPICS, TOPIC } from '../../../rules/basics/topics.js';
import { flagsAt } from '../../../rules/hours/flags.js';
import { ACTIVITIES } from '../../../rules/hours/shifts.js';
import { presentDayOf } from '../../../rules/hours/workDate.js';
import { NO_RECORDS } from '../../../rules/rota/rota.js';
import { isNightStart, placeIdOf } from '../../../rules/rota/visits.js';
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

    const asPlaces = (visits, day) =>
      visits.map((visit) => ({
        ...visit,
        id: placeIdOf(visit),
        ...siteOf(visit.job_id),
        job_ref: rota.jobs.get(visit.job_id)?.ref,
        night_visit: isNightStart(rota.startTimeOf(visit.start_time ? visit : visits[0], day)),
      }));
    const stopsOfGang = (gangId, day) => asPlaces(rota.visitsOf(gangId, day), day);
    const withStops = (day) => ({ ...day, stops: asPlaces(day.stops, day.date) });
    const activities = me.company.activities_enabled ? Object.keys(ACTIVITIES) : [];
    const placesOf = (gangIds, day) => {
      const stops = unique([day, date]).flatMap((each) => gangIds.flatMap((gangId) => stopsOfGang(gangId, each)));
      const all = [
        ...stops,
        ...activities.map((activity) => ({ id: activity, activity, gang_id: gangIds[0] ?? null })),
      ];
      return all.filter((place) => place === all.find(({ id }) => id === place.id));
    };

    const byPerson = groupBy(entries, (entry) => entry.user_id);
    const entriesOf = (userId) => byPerson.get(userId) ?? [];
    return {
      ...plan,
      date,
      rota,
      entries,
      entriesOf,
      stopsOfGang,
      placesOf,
      people: plan.people.filter((person) => rota.dayOf(person.id, date).employed),
      openEntryOf: (userId) => runningEntry(entriesOf(userId), now),
      dayOf: (userId, day) => withStops(rota.dayOf(userId, day)),
      presentDayOf: (userId) => withStops(presentDayOf(rota, userId, entries, now)),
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

/** Everyone outside the office clocks, and those in it who are in a gang or have hours of their own. */
export const useClocks = () => {
  const me = useMe();
  const select = (plan) => [...plan.memberships, ...plan.entries].some((row) => row.user_id === me.id);
  return useQuery({ ...readOptions(me.id, '/clock-plan', OPTIONS), select }).data || !isOffice(me);
};
