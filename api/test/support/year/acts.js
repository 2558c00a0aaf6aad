// What people try. An act is given the firm and today's date, and returns what it would send and how that changes the model:
// { by, send, apply, adds? }, or nothing if it has nothing to do. `adds` marks an extra, a price, a sub or a day off.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { pushingBack } from '../../../../rules/planning/pushBack.js';
import { dateAfter, datesFrom, dayOf, dayOfWeek, isWorkingDay, visitOf } from './model.js';
import { hire, instantOf, RATES } from './world.js';

const here = (firm, date) => firm.people.filter((person) => person.left >= date);
const leaders = (firm) => firm.gangs.map((gang) => gang.leader);
const hands = (firm, date) =>
  here(firm, date).filter((person) => person !== firm.office && !leaders(firm).includes(person));
const anyone = (firm, date) =>
  firm.dice.oneOf([
    firm.owner,
    firm.owner,
    firm.office,
    firm.office,
    ...leaders(firm),
    firm.dice.oneOf(here(firm, date)),
  ]);
const around = (firm, date, back, ahead) =>
  [firm.firstDay, dateAfter(date, firm.dice.below(back + ahead + 1) - back)].sort()[1];
const remove = (list, item) => list.splice(list.indexOf(item), 1);

/** As a dated change does: it takes the place of any that started between its date and today. */
const startOn = (rows, row, date) => {
  const kept = rows.filter((old) => old.from !== row.from && !(old.from > row.from && old.from <= date));
  rows.splice(0, rows.length, ...[...kept, row].sort((a, b) => (a.from < b.from ? -1 : 1)));
};

const joining = (firm, person, date) => {
  const gang = firm.dice.oneOf(firm.gangs);
  const members = here(firm, date).filter((each) => each.gangs.at(-1)?.gang === gang && each !== gang.leader);
  return {
    by: firm.dice.oneOf([firm.owner, firm.office]),
    send: ['patch', `/gangs/${gang.id}`, { member_ids: [...new Set([...members, person])].map(({ id }) => id) }],
    apply: () => person.gangs.push({ from: date, gang }),
  };
};

/** Before work, and before any rain. */
export const EARLY = {
  hire: async (firm, date) => here(firm, date).length < 7 && joining(firm, await hire(firm, 'worker', date), date),
  move: (firm, date) => hands(firm, date).length && joining(firm, firm.dice.oneOf(hands(firm, date)), date),
  promote: async (firm, date) => {
    const person = firm.dice.oneOf(hands(firm, date));
    const gang = person?.gangs.at(-1)?.gang;
    if (!gang) return null;
    await firm.admin.patch(`/users/${person.id}`, { role: 'supervisor' });
    return {
      by: firm.office,
      send: ['patch', `/gangs/${gang.id}`, { supervisor_id: person.id }],
      apply: () => (gang.leader = person),
    };
  },
};

const asVisit = (firm, row) => ({
  ...{
    row,
    from: row.from,
    to: row.to,
    job: row.job_id,
    task: row.task,
    gang: firm.gangs.find(({ id }) => id === row.gang_id),
  },
  start: row.start_time ? 20 * 60 : 450,
  isOneDay: row.from === row.to && !row.part_of_longer,
});

/** Days, nights, Saturdays and the yard, in the gang's next gap. */
export const book = (firm, date, gang) => {
  const { dice } = firm;
  const isFree = (day) => !firm.visits.some((visit) => visit.gang === gang && visit.from <= day && day <= visit.to);
  const from = datesFrom(date, dateAfter(date, 3)).find(
    (day) => isFree(day) && (dayOfWeek(day) <= 5 || (dayOfWeek(day) === 6 && dice.oneIn(2))),
  );
  if (!from || dice.oneIn(8)) return null;
  const longer = dateAfter(from, isWorkingDay(firm, from) ? dice.below(3) : 0);
  const to = datesFrom(from, longer).every(isFree) ? longer : from;
  const place = dice.oneIn(8)
    ? { activity: 'yard' }
    : { job_id: dice.oneOf(firm.jobs), task: dice.oneOf(['erect', 'adapt', 'strike']) };
  const night = dayOfWeek(from) <= 5 && dice.oneIn(5) && { start_time: '20:00' };
  return {
    by: firm.office,
    send: ['post', '/assignments', { gang_id: gang.id, from, to, ...place, ...night }],
    apply: (row) => firm.visits.push(asVisit(firm, row)),
  };
};

const rainOff = (firm, gang, date, by) => ({
  by,
  adds: true,
  mayPayActor: true,
  send: ['post', '/absences', { gang_id: gang.id, kind: 'weather', from: date, to: date }],
  apply: ({ id }) => firm.absences.push({ id, gang, kind: 'weather', from: date, to: date }),
});

const pushBack = (firm, gang, date) => {
  const theirs = firm.visits.filter((visit) => visit.gang === gang && visit.to >= date);
  const days = [date, ...datesFrom(dateAfter(date, 1), dateAfter(date, 14)).filter((day) => isWorkingDay(firm, day))];
  const jobsOn = () => days.map((day) => visitOf(firm, gang, day)?.job);
  const before = jobsOn();
  if (!before[0] || theirs.some((visit) => !visit.job || (visit.isOneDay && !isWorkingDay(firm, visit.from))))
    return null;
  const free = before.indexOf(undefined);
  const { changes } = pushingBack(
    theirs.map((visit) => visit.row),
    date,
    { isWorkingDay: (day) => isWorkingDay(firm, day), isOff: () => false },
    randomUUID,
  );
  const apply = (done) => {
    for (const { before: old, after } of done) {
      if (old)
        remove(
          firm.visits,
          firm.visits.find((visit) => visit.row.id === old.id),
        );
      if (after) firm.visits.push(asVisit(firm, after));
    }
    assert.deepEqual(jobsOn().slice(1), [...before.slice(0, free), ...before.slice(free + 1)], 'pushed back');
  };
  return { by: firm.office, send: ['post', '/rota/changes', { changes }], apply };
};

/** A wet morning, as the acts that it takes in turn. */
export const wetMorning = (firm) => {
  const gang = firm.dice.oneOf(firm.gangs);
  return {
    rain: (_, date) => rainOff(firm, gang, date, gang.leader),
    pushBack: (_, date) => pushBack(firm, gang, date),
  };
};

const onShift = (firm, test) => {
  const isAlone = (shift) =>
    firm.shifts.filter((other) => other.person === shift.person && other.date === shift.date).length === 1;
  return firm.dice.oneOf(firm.shifts.filter((shift) => isAlone(shift) && test(shift)).slice(-20));
};

const deciding = async (firm, shift, action, body) => {
  const { version } = await firm.admin.get(`/clock-entries/${shift.id}`);
  const path = `/clock-entries/${shift.id}`;
  return [action ? 'post' : 'patch', action ? `${path}/${action}` : path, { version, reason: 'Checked', ...body }];
};

/** After work, by anyone. */
export const LATE = {
  lose: (firm, date) => {
    const person = hands(firm, date).length > 2 && firm.dice.oneOf(hands(firm, date));
    if (!person || dayOf(firm, person, date).visit?.start > 720) return null;
    return {
      by: firm.owner,
      send: ['patch', `/users/${person.id}`, { active: false }],
      apply: () => (person.left = date),
    };
  },
  lend: (firm, date) => {
    const [person, gang, from] = [
      firm.dice.oneOf(here(firm, date)),
      firm.dice.oneOf(firm.gangs),
      around(firm, date, 4, 4),
    ];
    const loan = { person, gang, from, to: dateAfter(from, firm.dice.below(2)) };
    return {
      by: anyone(firm, date),
      send: ['post', '/loans', { user_id: person.id, gang_id: gang.id, from, to: loan.to }],
      apply: () => firm.loans.push(loan),
    };
  },
  terms: (firm, date) => {
    const [person, from] = [firm.dice.oneOf(here(firm, date)), around(firm, date, 10, 7)];
    const terms = firm.dice.oneIn(4)
      ? { basis: 'day', rate: firm.dice.oneOf([18_000, 20_000]) }
      : { basis: 'hour', rate: firm.dice.oneOf(RATES) };
    const fields = {
      pay_basis: terms.basis,
      [`${terms.basis === 'day' ? 'day' : 'hourly'}_rate_pence`]: terms.rate,
      rate_from: from,
    };
    return {
      by: anyone(firm, date),
      send: ['patch', `/users/${person.id}`, fields],
      apply: () => startOn(person.terms, { from, ...terms }, date),
    };
  },
  status: (firm, date) => {
    const [person, from] = [firm.dice.oneOf(here(firm, date)), around(firm, date, 10, 5)];
    const isEmployee = !person.statuses.at(-1).isEmployee;
    const change = { cis_status: isEmployee ? 'none' : 'registered', cis_from: from };
    return {
      by: anyone(firm, date),
      send: ['patch', `/users/${person.id}`, change],
      apply: () => startOn(person.statuses, { from, isEmployee }, '9999'),
    };
  },
  partTime: (firm, date) => {
    const [person, from] = [firm.dice.oneOf(here(firm, date)), dateAfter(date, 1)];
    const days = firm.dice.oneOf([
      [1, 2, 3],
      [1, 2, 3, 4, 5],
      [2, 4, 5],
    ]);
    const change = { working_days: days, working_days_from: from };
    return {
      by: firm.owner,
      send: ['patch', `/users/${person.id}`, change],
      apply: () => startOn(person.weeks, { from, days }, '9999'),
    };
  },
  absence: (firm, date) => {
    const { dice } = firm;
    const [person, from] = [dice.oneOf(firm.people), around(firm, date, 8, 8)];
    const half = dice.oneIn(5) ? dice.oneOf(['am', 'pm']) : undefined;
    const absence = {
      kind: dice.oneOf(['holiday', 'holiday', 'sick', 'training']),
      from,
      to: dateAfter(from, half ? 0 : dice.below(5)),
      half,
    };
    return {
      by: anyone(firm, date),
      adds: true,
      send: ['post', '/absences', { user_id: person.id, ...absence }],
      apply: ({ id }) => firm.absences.push({ id, person, ...absence }),
    };
  },
  pastRain: (firm, date) => rainOff(firm, firm.dice.oneOf(firm.gangs), around(firm, date, 6, 0), anyone(firm, date)),
  undoAbsence: (firm, date) => {
    const absence = firm.dice.oneOf(firm.absences);
    return (
      absence && {
        by: anyone(firm, date),
        adds: true,
        mayPayActor: absence.gang,
        send: ['delete', `/absences/${absence.id}`],
        apply: () => remove(firm.absences, absence),
      }
    );
  },
  extra: (firm, date) => {
    const extra = { person: firm.dice.oneOf(firm.people), date: around(firm, date, 8, 0), pence: 4500 };
    const body = { user_id: extra.person.id, date: extra.date, description: 'Fares', amount_pence: extra.pence };
    return {
      by: anyone(firm, date),
      adds: true,
      send: ['post', '/extras?confirmed=true', body],
      apply: () => firm.extras.push(extra),
    };
  },
  price: (firm, date) => {
    const from = around(firm, date, 8, 1);
    const people = new Set([firm.dice.oneOf(firm.people), firm.dice.oneOf(firm.people)]);
    const price = {
      job: firm.dice.oneOf(firm.jobs),
      from,
      to: dateAfter(from, firm.dice.below(4)),
      shares: new Map([...people].map((person) => [person, 40_000])),
    };
    const shares = [...people].map(({ id }) => ({ user_id: id, amount_pence: 40_000 }));
    const body = { job_id: price.job, from, to: price.to, amount_pence: 40_000 * people.size, shares };
    return {
      by: anyone(firm, date),
      adds: true,
      send: ['post', '/prices?confirmed=true', body],
      apply: ({ id }) => firm.prices.push({ id, ...price }),
    };
  },
  undoPrice: (firm, date) => {
    const price = firm.dice.oneOf(firm.prices);
    return (
      price && {
        by: anyone(firm, date),
        adds: true,
        send: ['delete', `/prices/${price.id}`],
        apply: () => remove(firm.prices, price),
      }
    );
  },
  sub: (firm, date) => {
    const person = firm.dice.oneOf(firm.people);
    return {
      by: anyone(firm, date),
      adds: true,
      send: ['post', '/subs', { user_id: person.id, date, amount_pence: 30_000 }],
      apply: () => (person.subs += 30_000),
    };
  },
  edit: async (firm, date) => {
    const shift = onShift(firm, ({ status, minutes }) => status !== 'rejected' && minutes > 180);
    if (!shift) return null;
    const send = await deciding(firm, shift, null, { out_at: instantOf(shift.date, shift.finish - 60) });
    return {
      by: anyone(firm, date),
      send,
      apply: () => Object.assign(shift, { finish: shift.finish - 60, minutes: shift.minutes - 60 }),
    };
  },
  withdraw: async (firm, date) => {
    const shift = onShift(firm, ({ status }) => status === 'approved');
    return (
      shift && {
        by: anyone(firm, date),
        send: await deciding(firm, shift, 'withdraw'),
        apply: () => (shift.status = 'rejected'),
      }
    );
  },
  countDay: async (firm, date) => {
    const shift = onShift(
      firm,
      ({ person, status }) => status !== 'rejected' && person.terms.some(({ basis }) => basis === 'day'),
    );
    const halves = firm.dice.below(5);
    return (
      shift && {
        by: anyone(firm, date),
        send: await deciding(firm, shift, 'day-count', { half_days: halves }),
        apply: () => (shift.counted = halves),
      }
    );
  },
  dismiss: async (firm) => {
    const [missed] = (await firm.admin.get('/rota/tray')).missed;
    const visit = firm.visits.find(({ row }) => row.id === missed?.visit_id);
    return (
      visit && {
        by: firm.office,
        send: ['post', `/assignments/${visit.row.id}/dismiss`],
        apply: () => (visit.isDismissed = true),
      }
    );
  },
};
