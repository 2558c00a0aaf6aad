// Turns a table's records into jobs, as { row, title, values, errors }. Nothing here knows what jobs the firm has.
import { invalid } from '../basics/refusal.js';
import { newJob } from '../jobs/schemas.js';
import { checked, oneLine, readAmount, readCells, readCode, spellings } from './cells.js';
import { dateColumn } from './dates.js';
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

export const readJobs = (records) => {
  const starts = dateColumn(records, 'start_date');
  const readers = {
    ref: (text, cell) => checked(FORM.ref, readCode(text, cell)),
    client: (text) => checked(FORM.client_name, oneLine(text)),
    address: readAddress,
    address_2: readAddress,
    town: readAddress,
    postcode: readPostcode,
    stage: readStage,
    value: (text, cell) => checked(FORM.agreed_value_pence, readAmount(text, cell)),
    start_date: (text) => checked(FORM.start_date, starts.read(text)),
  };
  const readJob = ({ row, cells, fault }) => {
    const { values, errors } = readCells(cells, readers, IMPORT_KINDS.jobs.fields);
    return { row, title: values.address ?? values.client ?? values.ref, values, errors: fault ? [fault] : errors };
  };
  return { rows: records.map(readJob), notes: starts.notes };
};
