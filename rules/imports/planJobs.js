// Works out what importing jobs would do. `firm` is { jobs, last_job_number, now, newId }.
import dayjs from 'dayjs';
import { groupBy, pick } from '../basics/collections.js';
import { pounds } from '../basics/money.js';
import { invalid } from '../basics/refusal.js';
import { toInstant, toMs } from '../basics/time.js';
import { STAGES } from '../jobs/jobs.js';
import { newJob } from '../jobs/schemas.js';
import { directionOf } from '../jobs/stages.js';
import { siteAddressOf, siteKeyOf } from './addresses.js';
import { checked } from './cells.js';
import { codeFinder, codeKeyOf } from './codes.js';
import { earlierRowFinder, inPlaceOf, outcomeOf } from './outcomes.js';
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
  start_date: (date) => dayjs(`${date}T12:00`).format('D MMM YYYY'),
};

const shown = (field, value) => (value === null ? null : (SHOWN[field] ?? String)(value));

/** The import skips the stages between, since the job has been through them. */
export const stageDirectionOf = (from, to) => {
  const isFurtherOn = from !== 'lost' && to !== 'lost' && STAGES.indexOf(to) > STAGES.indexOf(from);
  return isFurtherOn ? 'forward' : directionOf(from, to);
};

const asJob = (values, job) => {
  const address = siteAddressOf(values, job?.site_address);
  return {
    ref: job?.ref ?? values.ref,
    client_name: job && keyOf(job.client_name) === keyOf(values.client ?? '') ? job.client_name : values.client,
    site_address: address && checked(newJob.shape.site_address, address),
    stage: values.stage,
    agreed_value_pence: values.value,
    start_date: values.start_date,
  };
};

const clientAndSiteOf = (job) => `${keyOf(job.client_name ?? '')} ${siteKeyOf(job.site_address ?? '')}`;

/** Returns a function that finds a row's job: by its reference or, if it has none, by its client and site. */
const jobFinder = (jobs) => {
  const withRef = codeFinder(jobs, 'ref');
  const atSite = groupBy(jobs, clientAndSiteOf);
  const [refSeen, siteSeen, jobSeen] = [earlierRowFinder(), earlierRowFinder(), earlierRowFinder()];
  return ({ row, values }) => {
    const site = clientAndSiteOf(asJob(values));
    const found = values.ref ? withRef(values.ref) : (atSite.get(site) ?? []);
    if (found.length > 1) throw invalid(`This could be job ${found[0].ref} or ${found[1].ref}. Give its reference.`);
    const earlier = refSeen(values.ref && codeKeyOf(values.ref), row) ?? jobSeen(found[0], row);
    if (earlier) throw invalid(`Row ${earlier} is the same job.`);
    return { job: found[0], neighbour: siteSeen(site, row) };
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

export const planJobs = (table, firm) => {
  const [findJob, nextRef] = [jobFinder(firm.jobs), refMaker(table.rows, firm)];
  const planJob = (row) => {
    const { job, neighbour } = findJob(row);
    const given = asJob(row.values, job);
    if (!given.ref && neighbour) throw invalid(`Row ${neighbour} has the same client and site. Give each a reference.`);
    return job ? changing(given, job) : adding(given, { ...firm, nextRef });
  };
  const rows = table.rows.map((row) => outcomeOf(row, () => planJob(row)));
  // Jobs are listed newest first, so a millisecond between them keeps the sheet's order.
  const steps = rows.flatMap(({ row, outcome, step }) =>
    step ? { row, outcome, ...step, created_at: toInstant(toMs(firm.now) - row) } : [],
  );
  return { rows, notes: [], steps, invitees: [], offers: {} };
};
