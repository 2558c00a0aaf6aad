// Turns a table's records into jobs, as { row, title, values, errors }. Nothing here knows what jobs the firm has.
import { invalid } from '../basics/refusal.js';
import { newJob } from '../jobs/schemas.js';
import { checked, oneLine, readAmount, readCells, readCode, spellings, textOf } from './cells.js';
import { hasDayFirst, hasMonthFirst, readsBothWays, readSheetDate } from './dates.js';
import { IMPORT_KINDS } from './fields.js';

const FORM = newJob.shape;

const stageOf = spellings({
  lead: 'lead, enquiry, new enquiry, prospect, to quote',
  quoted: 'quoted, quote, quote sent, tendered, priced',
  won: 'won, accepted, awarded, booked, confirmed',
  in_progress: 'in progress, live, active, started, ongoing, on site, on hire, erected',
  completed: 'completed, complete, finished, done, dismantled, struck',
  invoiced: 'invoiced, paid',
  lost: 'lost, declined',
});

const readStage = (text) => {
  if (!stageOf(text)) throw invalid('Use Lead, Quoted, Won, In progress, Completed, Invoiced or Lost.');
  return stageOf(text);
};

const readAddress = (text) => checked(FORM.site_address, text.replace(/,?\n/g, ', '));

const readPostcode = (text) => readAddress(text.toUpperCase().replace(/^([A-Z]{1,2}\d[A-Z\d]?)(\d[A-Z]{2})$/, '$1 $2'));

const readStart = (text, american) => {
  if (american && readsBothWays(text))
    throw invalid(`Row ${american.row} has the month first, so this date is unclear. Write dates day first.`);
  return checked(FORM.start_date, readSheetDate(text));
};

/** When no date in the sheet shows which way round they are, the preview says how they are read. */
const dateNotes = (dates) => {
  const unclear = dates.find(readsBothWays);
  return unclear && !dates.some(hasDayFirst) ? [`Dates such as ${unclear} are read with the day first.`] : [];
};

export const readJobs = (records) => {
  const american = records.find(({ cells }) => hasMonthFirst(textOf(cells.start_date)));
  const readers = {
    ref: (text, cell) => checked(FORM.ref, readCode(text, cell)),
    client: (text) => checked(FORM.client_name, oneLine(text)),
    address: readAddress,
    address_2: readAddress,
    town: readAddress,
    postcode: readPostcode,
    stage: readStage,
    value: (text) => checked(FORM.agreed_value_pence, readAmount(text)),
    start_date: (text) => readStart(text, american),
  };
  const readJob = ({ row, cells, fault }) => {
    const { values, errors } = readCells(cells, readers, IMPORT_KINDS.jobs.fields);
    return { row, title: values.address ?? values.client ?? values.ref, values, errors: fault ? [fault] : errors };
  };
  const dates = records.map(({ cells }) => textOf(cells.start_date));
  return { rows: records.map(readJob), notes: american ? [] : dateNotes(dates) };
};
