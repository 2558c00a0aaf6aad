import { byId, sortBy } from '../../../../rules/basics/collections.js';
import { invalid, notFound } from '../../../../rules/basics/refusal.js';
import { inChargeOf } from '../../../../rules/basics/roles.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { maySee } from '../../../../rules/hours/access.js';
import { changesFrom } from '../../../../rules/hours/changes.js';
import { clockIn, clockOut, setBreak, setNote } from '../../../../rules/hours/clocking.js';
import { approve, reject } from '../../../../rules/hours/decisions.js';
import { edit } from '../../../../rules/hours/edit.js';
import { flagsAt } from '../../../../rules/hours/flags.js';
import * as schemas from '../../../../rules/hours/schemas.js';
import { priceFrom } from '../../../../rules/pay/lines.js';
import { priceExpected } from '../../../../rules/pay/priceWeek.js';
import { NO_RECORDS, readRota } from '../../../../rules/rota/rota.js';

const parse = (schema, body) => {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw invalid(parsed.error.issues[0].message, parsed.error.issues[0].path.join('.'));
  return parsed.data;
};

export const entryRoutes = (data) => {
  const memberships = () =>
    data.gangs.flatMap((gang) =>
      [gang.supervisor_id, ...gang.member_ids].map((userId) => ({
        gang_id: gang.id,
        user_id: userId,
        joined_on: null,
        left_on: null,
      })),
    );
  const records = () => ({
    ...NO_RECORDS,
    calendars: [{ ...NO_RECORDS.calendars[0], working_days: [1, 2, 3, 4, 5] }],
    memberships: memberships(),
    people: data.users.map((user) => ({ ...user, added_on: '2020-01-01' })),
    gangs: data.gangs.map((gang) => ({ ...gang, leads: [{ user_id: gang.supervisor_id, from: null, to: null }] })),
    assignments: data.assignments,
  });
  const present = ({ taps, checked, ...entry }) => ({ ...entry, flags: flagsAt(entry, Date.now()) });
  const visibleTo = (me) => data.entries.filter((entry) => maySee(me, entry)).map(present);

  const change = ({ me, userId, entryId, jobId }, decide) => {
    const user = byId(data.users).get(userId);
    if (!user) throw notFound();
    const rota = readRota(records(), nowInstant());
    const person = {
      ...user,
      terms: [{ basis: 'hour', rate_pence: user.hourly_rate_pence }],
      dayOn: (date) => rota.dayOf(userId, date),
      entries: data.entries.filter((entry) => entry.user_id === userId),
    };
    const steps = decide({
      actor: me,
      person,
      rota,
      company: byId(data.companies).get(me.company_id),
      job: byId(data.jobs).get(jobId),
      now: nowInstant(),
    });
    const changes = changesFrom(person, [steps].flat());
    data.entries = [...byId([...data.entries, ...changes.map(({ after }) => after)]).values()];
    const entry = byId(data.entries).get(entryId);
    return { ...present(entry), ...priceFrom(priceExpected({ entries: [entry], terms: person.terms }).lines) };
  };

  const onEntry =
    (schema, rule) =>
    ({ me, id, body }) => {
      const [values, entry] = [parse(schema, body), byId(data.entries).get(id)];
      return change({ me, userId: entry?.user_id, entryId: id }, (context) => rule(entry, values, context));
    };

  return {
    'POST /clock-entries': ({ me, body }) => {
      const tap = parse(schemas.clockInTap, body);
      return change({ me, userId: tap.user_id ?? me.id, entryId: tap.id, jobId: tap.job_id }, (context) =>
        clockIn(tap, context),
      );
    },
    'POST /clock-entries/:id/clock-out': onEntry(schemas.clockOutTap, clockOut),
    'POST /clock-entries/:id/break': onEntry(schemas.breakTap, setBreak),
    'POST /clock-entries/:id/note': onEntry(schemas.noteTap, setNote),
    'POST /clock-entries/:id/approve': onEntry(schemas.approval, approve),
    'POST /clock-entries/:id/reject': onEntry(schemas.reasoned, reject),
    'PATCH /clock-entries/:id': onEntry(schemas.entryEdit, edit),
    'GET /clock-entries': ({ me }) => sortBy(visibleTo(me), (entry) => entry.in_at).reverse(),
    'GET /clock-plan': ({ me }) => {
      const crew = memberships().filter(
        (membership) =>
          membership.user_id === me.id || (me.role === 'supervisor' && inChargeOf(me, membership.gang_id)),
      );
      const gangs = records().gangs.filter((gang) => crew.some((membership) => membership.gang_id === gang.id));
      const assignments = data.assignments.filter((assignment) => byId(gangs).has(assignment.gang_id));
      return {
        ...records(),
        as_of: nowInstant(),
        memberships: crew,
        people: records().people.filter(
          (user) => user.id === me.id || crew.some((membership) => membership.user_id === user.id),
        ),
        gangs,
        assignments,
        jobs: data.jobs.filter((job) => assignments.some((assignment) => assignment.job_id === job.id)),
        entries: visibleTo(me).filter((entry) => entry.user_id === me.id || entry.status === 'open'),
      };
    },
  };
};
