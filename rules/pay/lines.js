// A stored line also has what pay runs have taken of it, as `taken_minutes` and so on.
import { groupBy, pick, sum, unique } from '../basics/collections.js';
import { isPaidDayOff, isWork } from './kinds.js';
import { BASIC } from './payRules.js';
import { lacksRate } from './terms.js';

/** What a line measures, and so what a run takes. */
export const AMOUNTS = ['minutes', 'half_days', 'pence', 'premium_pence'];

export const LINE_KEY = ['source_id', 'date', 'kind', 'pct'];
export const LINE_VALUES = [...AMOUNTS, 'job_id', 'rate_pence', 'description', 'live'];

export const amountsFrom = (valueOf) => {
  const amounts = {};
  for (const field of AMOUNTS) amounts[field] = valueOf(field);
  return amounts;
};

export const newLine = (values) => ({
  pct: BASIC,
  job_id: null,
  rate_pence: null,
  description: null,
  minutes: 0,
  half_days: 0,
  pence: 0,
  premium_pence: 0,
  ...values,
});

export const holdsSomething = (line) => AMOUNTS.some((field) => line[field]);

const NOTHING = amountsFrom(() => 0);

export const isUnpricedLine = (line) => isWork(line) && lacksRate({ basis: line.kind, rate_pence: line.rate_pence });

export const totalPence = (lines) => sum(lines, (line) => line.pence);

export const workMinutes = (lines) => sum(lines.filter(isWork), (line) => line.minutes);

/** A day off that is paid has a line of pay, so its count need not be shown as well. */
export const withoutPaidCounts = (lines) =>
  lines.filter(
    (line) =>
      line.kind !== 'absence' || !lines.some((other) => isPaidDayOff(other) && other.description === line.description),
  );

/** Paid time by how it is paid. */
export const hoursIn = (lines) => {
  const minutesOf = (test) => sum(lines.filter(test), (line) => line.minutes);
  return {
    paid_minutes: minutesOf(() => true),
    basic_minutes: minutesOf((line) => line.kind === 'hour' && line.pct === BASIC),
    overtime_minutes: minutesOf((line) => line.pct !== BASIC),
    price_minutes: minutesOf((line) => line.kind === 'price'),
    unpriced_minutes: minutesOf(isUnpricedLine),
    half_days: sum(lines.filter(isWork), (line) => line.half_days),
  };
};

/** Lines that agree in `fields`, each group added up into one. */
export const addUp = (lines, fields) =>
  [...groupBy(lines, (line) => JSON.stringify(pick(line, fields))).values()].map((alike) =>
    Object.assign(
      pick(alike[0], fields),
      amountsFrom((field) => sum(alike, (line) => line[field])),
    ),
  );

/** An entry's rate and cost from its lines. Neither is known while it has no lines, or no rate. */
export const priceFrom = (lines = []) => ({
  rate_pence: lines[0]?.rate_pence ?? null,
  cost_pence: lines.length && !lines.some(isUnpricedLine) ? totalPence(lines) : null,
});

const keyOf = (line) => LINE_KEY.map((field) => line[field]).join(' ');

/**
 * What to write and what to delete, so that `stored` become `priced`.
 * A line that has gone is kept, empty, for as long as a run has something of it to take back.
 */
export const reconcile = (stored, priced) => {
  const storedByKey = new Map(stored.map((line) => [keyOf(line), line]));
  const pricedKeys = new Set(priced.map(keyOf));
  const inRuns = stored.filter((line) => line.corrects && isWork(line));
  // A day's rate is shared among its entries, so a late one corrects the day that a run has taken.
  const corrects = (line) =>
    inRuns.some((taken) => taken.source_id === line.source_id || (line.kind === 'day' && taken.date === line.date));
  const gone = stored.filter((line) => !pricedKeys.has(keyOf(line)));
  const wasTaken = (line) => AMOUNTS.some((field) => line[`taken_${field}`]);

  const wanted = [
    ...priced.map((line) => ({ ...line, live: true, corrects: corrects(line) })),
    ...gone.filter(wasTaken).map((line) => ({ ...line, ...NOTHING, job_id: null, live: false })),
  ];
  const differs = (line) => LINE_VALUES.some((field) => line[field] !== storedByKey.get(keyOf(line))?.[field]);
  return { write: wanted.filter(differs), remove: gone.filter((line) => !wasTaken(line)) };
};

const labourOf = (lines) => ({
  approved_minutes: sum(lines, (line) => line.minutes),
  labour_pence: totalPence(lines),
  premium_pence: sum(lines, (line) => line.premium_pence),
  unpriced_minutes: sum(lines.filter(isUnpricedLine), (line) => line.minutes),
});

export const JOB_TOTALS = Object.keys(labourOf([]));

/** How far each job's totals move when `before` are replaced by `after`. */
export const jobTotalMoves = (before, after) => {
  const [was, is] = [before, after].map((lines) => groupBy(lines, (line) => line.job_id));
  return unique([...was.keys(), ...is.keys()])
    .filter(Boolean)
    .map((jobId) => {
      const [old, fresh] = [labourOf(was.get(jobId) ?? []), labourOf(is.get(jobId) ?? [])];
      return { job_id: jobId, ...Object.fromEntries(JOB_TOTALS.map((total) => [total, fresh[total] - old[total]])) };
    })
    .filter((move) => JOB_TOTALS.some((total) => move[total]));
};
