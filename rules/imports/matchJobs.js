// Says which of the firm's jobs each row is: by its reference, or else by its client and site.
import { groupBy } from '../basics/collections.js';
import { isClosed } from '../jobs/jobs.js';
import { siteAddressOf, siteKeyOf, siteLinesOf } from './addresses.js';
import { codeFinder, codeKeyOf } from './codes.js';
import { earlierRowFinder, withError } from './outcomes.js';
import { asking } from './questions.js';
import { addsNothingTo, keyOf } from './words.js';

/** Putlog gives these itself, so a sheet that numbers its jobs the same way may mean others by them. */
const isAutomatic = (ref) => /^J-\d{4,}$/i.test(ref);

const placeKeyOf = (client = '', address = '') => `${keyOf(client)} ${siteKeyOf(address)}`;
const placeOfJob = (job) => placeKeyOf(job.client_name, job.site_address);
const placeOfRow = ({ values }) => placeKeyOf(values.client, siteAddressOf(values));

const agree = (one, other) => keyOf(one) === keyOf(other) || addsNothingTo(one, other) || addsNothingTo(other, one);

/** A firm's own reference is believed if the client or the site bears it out. An automatic one needs both. */
const bearsOut = ({ values }, job) => {
  const client = agree(job.client_name, values.client ?? '');
  const site = agree(siteLinesOf(job.site_address), siteLinesOf(siteAddressOf(values, job.site_address)));
  return isAutomatic(job.ref) ? client && site : client || site;
};

const questionAbout = (job) => `${job.ref} is ${job.client_name}’s job at ${job.site_address}. Is this the same job?`;

const byReference = (rows, jobs, choices) => {
  const withRef = codeFinder(jobs, 'ref');
  return rows.map((row) => {
    const [job, rival] = withRef(row.values.ref);
    if (rival) return withError(row, `This could be job ${job.ref} or ${rival.ref}. Give its reference.`);
    if (!job || bearsOut(row, job)) return { ...row, job };
    const withoutRef = { ...row, values: { ...row.values, ref: undefined } };
    return asking(row, questionAbout(job), choices, { ifSame: { ...row, job }, ifOther: withoutRef });
  });
};

const byPlace = (rows, jobs, choices) => {
  const jobsAt = groupBy(jobs, placeOfJob);
  const matched = new Set(rows.map((row) => row.job));
  const unmatchedRowsAt = groupBy(
    rows.filter((row) => !row.job),
    placeOfRow,
  );
  const mayGainRef = (job) => isAutomatic(job.ref) && !matched.has(job);

  return rows.map((row) => {
    if (row.job || row.errors.length) return row;
    const [{ ref }, place] = [row.values, placeOfRow(row)];
    const [job, rival] = (jobsAt.get(place) ?? []).filter((each) => !ref || mayGainRef(each));
    if (rival) {
      const cure = ref ? `Type ${ref} as the reference on that job’s page.` : 'Give its reference.';
      return withError(row, `This could be job ${job.ref} or ${rival.ref}. ${cure}`);
    }
    if (!job || !ref) return { ...row, job };
    const gaining = { ...row, job, gains_ref: true };
    const maybeSecondJob = isClosed(job) || isAutomatic(ref) || unmatchedRowsAt.get(place).length > 1;
    return maybeSecondJob ? asking(row, questionAbout(job), choices, { ifSame: gaining, ifOther: row }) : gaining;
  });
};

const refuseRepeats = (rows) => {
  const [withRef, forJob, atPlace] = [earlierRowFinder(), earlierRowFinder(), earlierRowFinder()];
  return rows.map((row) => {
    if (row.errors.length) return row;
    const { ref } = row.values;
    const earlier = withRef(ref && codeKeyOf(ref), row.row) ?? forJob(row.job, row.row);
    if (earlier) return withError(row, `Row ${earlier} is the same job.`);
    const neighbour = atPlace(placeOfRow(row), row.row);
    if (!neighbour || ref || row.job) return row;
    return withError(row, `Row ${neighbour} has the same client and site. Give each a reference.`);
  });
};

/** The rows, each with its `job` if it has one, or an error if that is unclear. */
export const matchJobs = (rows, jobs, choices) =>
  refuseRepeats(byPlace(byReference(rows, jobs, choices), jobs, choices));
