import { counted, dotted } from '../../utils/format';

export const WORDING = {
  people: {
    title: 'Import people',
    nouns: ['person', 'people'],
    columns: 'Name (or Forename and Surname), Phone, Email, Role, Gang, Rate, Per, CIS status, UTR and Payroll number',
    again: 'Someone who is already in Putlog is found by payroll number, email or name, and updated.',
    answers: [
      { value: 'same', label: 'Same person' },
      { value: 'other', label: 'Someone else' },
    ],
  },
  jobs: {
    title: 'Import jobs',
    nouns: ['job', 'jobs'],
    columns: 'Reference, Client, Site address, Postcode, Stage, Value and Start date',
    again: 'A job that is already in Putlog is found by its reference, and updated.',
    answers: [
      { value: 'same', label: 'Same job' },
      { value: 'other', label: 'Another job' },
    ],
  },
};

export const OUTCOMES = {
  problem: { label: 'Problem', tone: 'danger' },
  added: { label: 'Add', tone: 'good' },
  changed: { label: 'Change', tone: 'warn' },
  unchanged: { label: 'No change', tone: 'plain' },
};

export const summaryOf = ({ added, changed, unchanged, problems }) =>
  dotted(
    added > 0 && `${added} to add`,
    changed > 0 && `${changed} to change`,
    unchanged > 0 && `${unchanged} left alone`,
    problems.length > 0 && `${problems.length} with ${problems.length === 1 ? 'a problem' : 'problems'}`,
  );

export const adviceOn = ({ rows }) =>
  rows.some((row) => row.details.includes(row.question))
    ? 'Answer the questions below, or leave those rows out.'
    : 'Mend the problems and start again, or leave those rows out.';

export const resultOf = (kind, { added, changed, unchanged }) =>
  `${counted(added, ...WORDING[kind].nouns)} added, ${changed} changed and ${unchanged} left alone.`;

const MOST_TITLES = 8;

export const titlesInWords = (titles) =>
  titles.slice(0, MOST_TITLES).join(', ') +
  (titles.length > MOST_TITLES ? ` and ${titles.length - MOST_TITLES} more` : '');

export const invitesInWords = ({ invites, invites_for_later: later }) =>
  dotted(
    `To ${counted(invites, 'person', 'people')} not yet invited`,
    later > 0 && `import again tomorrow for the other ${later}`,
  );
