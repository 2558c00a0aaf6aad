import { chunks, pick } from '../basics/collections.js';
import { countsOf, problemsAmong } from './outcomes.js';
import { planJobs } from './planJobs.js';
import { planPeople } from './planPeople.js';
import { readJobs } from './readJobs.js';
import { readPeople } from './readPeople.js';
import { findTable } from './table.js';

// Each is about what the embedded database stores in a tenth of a second.
const ROWS_AT_A_TIME = 20;

const KINDS = { people: { read: readPeople, plan: planPeople }, jobs: { read: readJobs, plan: planJobs } };

/** What importing `sheets` into `firm` would do: the `result`, the `preview` to show, and the `batches` to store. */
export const planImport = (kind, sheets, firm, choices) => {
  const { layout, records, notes: layoutNotes } = findTable(sheets, kind, choices);
  const table = KINDS[kind].read(layout.error ? [] : records, choices);
  const { rows, notes, offers, steps, invitees } = KINDS[kind].plan(table, firm, choices);
  const problems = layout.error ? [{ row: layout.heading_row ?? 1, error: layout.error }] : problemsAmong(rows);
  return {
    result: { ...countsOf(rows), problems },
    preview: {
      layout,
      rows: rows.map((row) => pick(row, ['row', 'title', 'outcome', 'details', 'notes', 'question'])),
      notes: [...layoutNotes, ...table.notes, ...notes],
      offers,
    },
    batches: [
      ...chunks(steps, ROWS_AT_A_TIME).map((some) => ({ kind, steps: some })),
      ...chunks(invitees, ROWS_AT_A_TIME).map((ids) => ({ kind: 'invites', steps: ids })),
    ],
  };
};
