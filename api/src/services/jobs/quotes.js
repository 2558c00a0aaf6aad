import { groupBy } from '../../../../rules/basics/collections.js';
import { invalid, stale } from '../../../../rules/basics/refusal.js';
import { checkAsSeen } from '../../../../rules/basics/seen.js';
import { nowInstant } from '../../../../rules/basics/time.js';
import { effectOnJob, quoteTotal } from '../../../../rules/jobs/quotes.js';
import { Quote } from '../../models/Quote.js';
import { changeJob, getJob } from './jobs.js';

const withLines = async (store, quotes) => {
  const lines = await store.sql(
    'SELECT id, quote_id, description, qty, unit_pence FROM quote_lines WHERE company_id = $1 AND quote_id = ANY ($2) ORDER BY position',
    [quotes.map((quote) => quote.id)],
  );
  const linesOf = groupBy(lines, (line) => line.quote_id);
  return quotes.map((quote) => ({ ...quote, lines: linesOf.get(quote.id) }));
};

const whole = async (store, quote) => (await withLines(store, [quote]))[0];

const storeLines = (store, quote, lines) =>
  store.sql(
    `INSERT INTO quote_lines (company_id, quote_id, position, description, qty, unit_pence)
     SELECT $1, $2, position, description, qty, unit_pence FROM json_populate_recordset(NULL::quote_lines, $3)`,
    [quote.id, JSON.stringify(lines.map((line, position) => ({ ...line, position })))],
  );

// Every write to a job's quotes holds the job, so they happen one at a time. The quote is read again once it is held.
const takeQuote = async (store, id) => {
  const job = await getJob(store, (await store(Quote).get(id)).job_id, { lock: true });
  return { job, quote: await store(Quote).get(id) };
};

export const listQuotes = async (store, jobId, query) => {
  const job = await getJob(store, jobId);
  const page = await store(Quote).page({ job_id: job.id }, query, { by: ['version'], descending: true });
  return page.withRows(await withLines(store, page.rows));
};

export const addQuote = async (store, jobId, { id, lines }) => {
  const job = await getJob(store, jobId, { lock: true });
  const version = (await store(Quote).count({ job_id: job.id })) + 1;
  const quote = await store(Quote).create({ id, job_id: job.id, version, total_pence: quoteTotal(lines) });
  await storeLines(store, quote, lines);
  return whole(store, quote);
};

export const changeDraft = async (store, id, { lines, seen_line_ids: seenIds }) => {
  const { quote } = await takeQuote(store, id);
  if (quote.status !== 'draft')
    throw invalid(`This quote is ${quote.status}, so it cannot be changed. Revise it to make a new version.`);
  const old = await store.sql('DELETE FROM quote_lines WHERE company_id = $1 AND quote_id = $2 RETURNING id', [id]);
  checkAsSeen(
    seenIds,
    old.map((line) => line.id),
    'this quote’s lines',
  );
  await storeLines(store, quote, lines);
  return whole(store, await store(Quote).update(quote, { total_pence: quoteTotal(lines) }));
};

/** `total_pence` is the total that was on screen, so that nobody agrees a price they did not see. */
export const markQuote = async (store, id, { status, total_pence: seen, replace_value: replaceValue }) => {
  const { job, quote } = await takeQuote(store, id);
  if (seen !== undefined && seen !== quote.total_pence)
    throw stale('Someone else has just changed this quote. Check its total and try again.');
  if (status === quote.status) return whole(store, quote);
  await changeJob(store, job, effectOnJob(job, quote, status, replaceValue), {
    action: `quote_${status}`,
    reason: `Quote ${quote.version} ${status}`,
  });
  return whole(
    store,
    await store(Quote).update(
      quote,
      { status, sent_at: status === 'sent' ? nowInstant() : undefined },
      { action: status },
    ),
  );
};
