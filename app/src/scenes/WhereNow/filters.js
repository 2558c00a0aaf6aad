export const COUNTS = [
  {
    id: 'in',
    words: 'in',
    test: (person) => person.state === 'in' || person.state === 'elsewhere',
    tone: () => 'good',
  },
  {
    id: 'not_seen',
    words: 'not seen',
    test: (person) => person.state === 'not_seen',
    tone: (people) => (people.some((person) => person.late) ? 'warn' : 'muted'),
  },
  {
    id: 'to_check',
    words: 'to check',
    test: (person) => person.warnings.length > 0,
    tone: (people) => (people.length ? 'warn' : 'muted'),
  },
];

// Without accents, so that "Lukasz" finds "Łukasz".
const plain = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');

/** The people in the chosen gang whose name or site matches the search. */
export const findPeople = (view, { search, gangId }) => {
  const sought = plain(search.trim());
  const sites = new Set(
    sought
      ? view.sites
          .filter(({ job }) => plain(`${job.site_address} ${job.ref}`).includes(sought))
          .map((site) => site.job_id)
      : [],
  );
  const matches = (person) =>
    !sought || sites.has(person.job_id) || plain(`${person.name} ${person.activity ?? ''}`).includes(sought);
  return view.people.filter((person) => (!gangId || person.gang_id === gangId) && matches(person));
};
