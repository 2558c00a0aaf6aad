// Works out what importing jobs would do. `firm` is { jobs, last_job_number, now, newId }.
import { pick } from '../basics/collections.js';
import { pounds } from '../basics/money.js';
import { invalid } from '../basics/refusal.js';
import { toInstant, toMs } from '../basics/time.js';
import { STAGES } from '../jobs/jobs.js';
import { newJob } from '../jobs/schemas.js';
import { directionOf } from '../jobs/stages.js';
import { siteAddressOf } from './addresses.js';
import { checked } from './cells.js';
import { dateInWords } from './dates.js';
import { matchJobs } from './matchJobs.js';
import { inPlaceOf, outcomeOf } from './outcomes.js';
import { keyOf } from './words.js';

const LABELS = {
  ref: 'Reference',
  client_name: 'Client',
  site_address: 'Site',
  stage: 'Stage',
  agreed_value_pence: 'Value',
  start_date: 'Start',
};
const FIELDS = Object.keys(LABELS);

const SHOWN = {
  stage: (stage) => stage.replace('_', ' '),
  agreed_value_pence: pounds,
  start_date: dateInWords,
};

const shown = (field, value) => (value === null ? null : (SHOWN[field] ?? String)(value));

/** The import skips the stages between, since the job has been through them. */
export const stageDirectionOf = (from, to) => {
  const isFurtherOn = from !== 'lost' && to !== 'lost' && STAGES.indexOf(to) > STAGES.indexOf(from);
  return isFurtherOn ? 'forward' : directionOf(from, to);
};

const asJob = ({ values, job, gains_ref: gainsRef }) => {
  const address = siteAddressOf(values, job?.site_address);
  return {
    ref: job && !gainsRef ? job.ref : values.ref,
    client_name: job && keyOf(job.client_name) === keyOf(values.client ?? '') ? job.client_name : values.client,
    site_address: address && checked(newJob.shape.site_address, address),
    stage: values.stage,
    agreed_value_pence: values.value,
    start_date: values.start_date,
  };
};

const refNumbered = (number) => `J-${String(number).padStart(4, '0')}`;

/** Returns a function that gives the next of the firm's own references, as the job form would. */
const refMaker = (rows, { jobs, last_job_number: last }) => {
  const taken = new Set([...jobs, ...rows.map((row) => row.values)].map(({ ref }) => ref?.toUpperCase()));
  let number = last;
  return () => {
    do number += 1;
    while (taken.has(refNumbered(number)));
    return refNumbered(number);
  };
};

const adding = (given, { newId, nextRef }) => {
  if (!given.client_name) throw invalid('This row has no client.');
  if (!given.site_address) throw invalid('This row has no site address.');
  const values = pick({ ...given, ref: given.ref ?? nextRef(), stage: given.stage ?? 'lead' }, FIELDS);
  const facts = Object.keys(values).filter((field) => field !== 'site_address');
  return {
    title: values.site_address,
    outcome: 'added',
    details: facts.map((field) => inPlaceOf(LABELS[field], null, shown(field, values[field]))),
    step: { id: newId(), is_new: true, values },
  };
};

const changing = (given, job) => {
  const title = job.site_address;
  if (job.archived) return { title, outcome: 'unchanged', notes: ['It is archived, so it is not changed.'] };
  const fields = FIELDS.filter((field) => given[field] !== undefined && given[field] !== job[field]);
  if (!fields.length) return { title, outcome: 'unchanged' };
  const movesBack = fields.includes('stage') && stageDirectionOf(job.stage, given.stage) === 'back';
  return {
    title,
    outcome: 'changed',
    details: fields.map((field) => inPlaceOf(LABELS[field], shown(field, job[field]), shown(field, given[field]))),
    notes: movesBack ? ['This moves the job back. Check that the sheet is up to date.'] : [],
    step: { id: job.id, values: pick(given, fields) },
  };
};

export const planJobs = (table, firm, choices) => {
  const nextRef = refMaker(table.rows, firm);
  const planJob = (row) => (row.job ? changing(asJob(row), row.job) : adding(asJob(row), { ...firm, nextRef }));
  const rows = matchJobs(table.rows, firm.jobs, choices).map((row) => outcomeOf(row, () => planJob(row)));
  // Jobs are listed newest first, so a millisecond between them keeps the sheet's order.
  const steps = rows.flatMap(({ row, outcome, step }) =>
    step ? { row, outcome, ...step, created_at: toInstant(toMs(firm.now) - row) } : [],
  );
  return { rows, notes: [], steps, invitees: [], offers: {} };
};
