import * as z from 'zod';
import { id, optional, text, yesOrNo } from '../basics/fields.js';
import { IMPORT_KINDS } from './fields.js';

export const importQuery = z.object({ preview: yesOrNo.default(false) });

const columnsOf = (kind) => {
  const known = Object.keys(IMPORT_KINDS[kind].fields);
  const isOnceOrEmpty = (name, place, names) => !name || (known.includes(name) && names.indexOf(name) === place);
  return z
    .string()
    .transform((list) => list.split(','))
    .refine((names) => names.every(isOnceOrEmpty), `Use each of these at most once: ${known.join(', ')}.`)
    .describe('The field in each column, such as "name,,phone". If left out, the headings decide.');
};

const rowNumbers = z
  .string()
  .regex(/^\d+(,\d+)*$/, 'List row numbers, as in 2,7.')
  .transform((list) => list.split(',').map(Number))
  .describe('Answers to the rows’ questions, such as "2,7".');

const importOf = (kind) =>
  z.object({
    id: optional(id),
    file: z.instanceof(Uint8Array, { error: 'Choose a file.' }).meta({ type: 'string', format: 'binary' }),
    sheet: optional(text(200)),
    columns: optional(columnsOf(kind)),
    has_headings: optional(yesOrNo),
    same_rows: optional(rowNumbers),
    other_rows: optional(rowNumbers),
    leave_out_problems: yesOrNo.default(false),
    expected: optional(text(100)),
  });

export const peopleImport = importOf('people').extend({
  change_roles_and_emails: yesOrNo.default(false),
  unknown_titles_are_workers: yesOrNo.default(false),
  invite: yesOrNo.default(false),
});

export const jobsImport = importOf('jobs');
