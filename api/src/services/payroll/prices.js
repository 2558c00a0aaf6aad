import { byId, groupBy, sortBy, sortByName } from '../../../../rules/basics/collections.js';
import { dayName } from '../../../../rules/basics/dayNames.js';
import { pounds } from '../../../../rules/basics/money.js';
import { notFound, unconfirmed } from '../../../../rules/basics/refusal.js';
import { datesBetween, dateWithin, nowInstant, rangesOverlap, today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { isWork } from '../../../../rules/pay/kinds.js';
import { totalPence, workMinutes } from '../../../../rules/pay/lines.js';
import { shareOf } from '../../../../rules/pay/prices.js';
import { priceExpected } from '../../../../rules/pay/priceWeek.js';
import { readRota } from '../../../../rules/rota/rota.js';
import { Gang } from '../../models/Gang.js';
import { Job } from '../../models/Job.js';
import { Price } from '../../models/Price.js';
import { User } from '../../models/User.js';
import { findEntries, NAMED } from '../hours/entries.js';
import { distinctWeeks, loadWeeks, weekOfEntry } from '../pay/weeks.js';
import { announce } from '../plumbing/live.js';
import { loadRotaRecords } from '../rota/records.js';

const entriesIn = (store, { job_id: jobId, from, to }) =>
  findEntries(store, { job_id: jobId, from, to, where: () => `e.status <> 'rejected'` }, { columns: NAMED });

/** By person, what their hours on the job in those dates come to as things stand. */
const linesIn = async (store, scope, entries) => {
  const weeks = await loadWeeks(store, distinctWeeks(entries.map(weekOfEntry)));
  const isIn = (line) => isWork(line) && line.job_id === scope.job_id && dateWithin(line.date, scope.from, scope.to);
  const lines = weeks.flatMap((week) =>
    priceExpected(week)
      .lines.filter(isIn)
      .map((line) => ({ ...line, user_id: week.user_id })),
  );
  return groupBy(lines, (line) => line.user_id);
};

const pricesOfJob = (store, jobId) => store(Price).all({ job_id: jobId }, { order: [['to'], ['created_at']] });

/** What the price form offers: who worked there or is in the gang, with their hours and present pay, and earlier prices. */
export const draftPrice = async (store, scope) => {
  const { gang_id: gangId, from, to } = scope;
  const job = await store(Job).get(scope.job_id);
  const gang = gangId && (await store(Gang).get(gangId));
  const entries = await entriesIn(store, scope);
  const linesOf = await linesIn(store, scope, entries);
  const rota = readRota(await loadRotaRecords(store, { from, to, gangIds: gangId ? [gangId] : [] }), nowInstant());
  const isIn = (field) => (person) =>
    datesBetween(from, to).some((date) => rota.dayOf(person.id, date)[field] === gangId);
  const isOwn = (person) => !gang || isIn('own_gang_id')(person);
  const worked = entries.map((entry) => ({ id: entry.user_id, name: entry.user_name }));
  const people = [...byId([...worked, ...[...rota.people.values()].filter(isIn('gang_id'))]).values()];
  const [last] = gang ? await store(Price).all({ gang_id: gangId }, { order: [['created_at', 'DESC']], limit: 1 }) : [];
  return {
    from,
    to,
    site_address: job.site_address,
    gang_name: gang?.name ?? null,
    earlier: await pricesOfJob(store, job.id),
    last_shares: last?.shares ?? [],
    people: sortBy(sortByName(people), (person) => !isOwn(person)).map((person) => ({
      user_id: person.id,
      name: person.name,
      in_gang: isOwn(person),
      minutes: workMinutes(linesOf.get(person.id) ?? []),
      pay_pence: totalPence(linesOf.get(person.id) ?? []),
    })),
  };
};

const describeIdle = async (store, price, people) => {
  const entries = await entriesIn(store, price);
  const idle = price.to < today() ? people.filter(({ id }) => !entries.some((entry) => entry.user_id === id)) : [];
  return idle.map((person) => `${person.name} has no hours on that job in those dates.`);
};

const describeRepeats = async (store, price, people) =>
  (await pricesOfJob(store, price.job_id))
    .filter((other) => rangesOverlap(other, price) && people.some(({ id }) => shareOf(other, id)))
    .map(
      (other) =>
        `${pounds(other.amount_pence)} is already booked there for some of them, from ${dayName(other.from)} to ${dayName(other.to)}. Both would be paid.`,
    );

const gangIdOf = async (store, { shares: [{ user_id: userId }], to }) =>
  readRota(await loadRotaRecords(store, { from: to, to, userIds: [userId] }), nowInstant()).dayOf(userId, to).gang_id;

const affectPrice = (store, { shares, from, to }) => {
  announce(store.actor.company_id, TOPIC.pay, []);
  return store.affects({ userIds: shares.map((share) => share.user_id), from, to, isAddition: true });
};

/** A second price over the same work needs confirming. With `confirmed` false, so does one for someone who was not there. */
export const addPrice = async (store, values, { confirmed } = {}) => {
  await store(Job).get(values.job_id);
  if (values.gang_id) await store(Gang).get(values.gang_id);
  const people = await store(User).all({ id: values.shares.map((share) => share.user_id) });
  if (people.length < values.shares.length) throw notFound('person');
  const doubts = [
    ...(confirmed ? [] : await describeRepeats(store, values, people)),
    ...(confirmed === false ? await describeIdle(store, values, people) : []),
  ];
  if (doubts.length) throw unconfirmed(doubts.join(' '));
  await affectPrice(store, values);
  return store(Price).create({ ...values, gang_id: values.gang_id ?? (await gangIdOf(store, values)) });
};

export const removePrice = async (store, id) => {
  const price = await store(Price).get(id);
  await affectPrice(store, price);
  await store(Price).remove(price);
};

/** The same form, saved again with other values. */
export const amendPrice = async (store, values) => {
  await removePrice(store, values.id);
  return addPrice(store, values, { confirmed: true });
};
