import { matcherFor } from '../../../../rules/basics/search.js';
import { isDueTonight } from './words';

export const COUNTS = [
  {
    id: 'in',
    words: 'in',
    test: (person) => (person.state === 'in' && !person.left_on) || person.state === 'elsewhere',
    tone: () => 'good',
  },
  {
    id: 'not_seen',
    words: 'not seen',
    test: (person) => person.state === 'not_seen' && !isDueTonight(person),
    tone: (people) => (people.some((person) => person.late) ? 'warn' : 'muted'),
  },
  {
    id: 'to_check',
    words: 'to check',
    test: (person) => person.warnings.length > 0,
    tone: (people) => (people.length ? 'warn' : 'muted'),
  },
];

/** The people in the chosen gang whose name, gang or any of whose sites that day, matches the search. */
export const findPeople = (view, { search, gangId }) => {
  const matches = matcherFor(search);
  const isAt = ({ job_id: jobId, activity }) =>
    matches(view.jobs.get(jobId)?.site_address, view.jobs.get(jobId)?.ref, activity);
  const isFound = (person) => {
    const gang = view.gangs.get(person.gang_id);
    const wasDueAt = person.state === 'off' && gang?.stop ? [gang.stop] : [];
    return matches(person.name) || matches(gang?.name) || [person, ...person.entries, ...wasDueAt].some(isAt);
  };
  return view.people.filter((person) => (!gangId || person.gang_id === gangId) && isFound(person));
};
