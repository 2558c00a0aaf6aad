import { groupBy, sortBy, unique } from '../../../../rules/basics/collections.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { dotted } from '../../utils/format';

const isDueAt = (activity) => (person) => ['in', 'not_seen'].includes(person.state) && person.activity === activity;

const OFF_SITE = [
  {
    id: 'yard',
    title: 'Yard',
    scenery: 'shed',
    holds: isDueAt('yard'),
  },
  {
    id: 'travel',
    title: 'Travelling',
    scenery: 'lorry',
    holds: isDueAt('travel'),
  },
  {
    id: 'elsewhere',
    title: 'With another gang',
    scenery: 'ground',
    holds: (person) => ['elsewhere', 'lent'].includes(person.state),
  },
  { id: 'finished', title: 'Finished', scenery: 'ground', holds: (person) => person.state === 'finished' },
  { id: 'off', title: 'Off today', scenery: 'ground', holds: (person) => person.state === 'off' },
  { id: 'unassigned', title: 'No job today', scenery: 'ground', holds: (person) => person.state === 'unassigned' },
];

const isRainedOff = (person) => person.state === 'off' && person.absences.some(({ kind }) => kind === 'weather');

const siteCard = (site, people, gangs) => {
  const gangNames = unique(people.map((person) => gangs.get(person.gang_id)?.name).filter(Boolean)).sort();
  return {
    id: site.job_id,
    jobId: site.job_id,
    title: placeOf(site.job),
    tally: `${site.clocked_in}/${site.expected}`,
    raining: people.some(isRainedOff),
    detail: dotted(
      site.deserted && 'Nobody here',
      people.some(isRainedOff) && 'Rained off',
      gangNames.join(', '),
      site.to_check && `${site.to_check}\u00a0to\u00a0check`,
      site.next.length && `next:\u00a0${site.next.map(placeOf).join(', ')}`,
    ),
    troubled: Boolean(site.late || site.to_check),
    scenery: 'scaffold',
    crews: sortBy(
      [...groupBy(people, (person) => person.gang_id).values()],
      ([first]) => gangs.get(first.gang_id)?.name ?? '',
    ),
  };
};

/** A card for each site and each other place that holds any of `people`. A card's `crews` each get lifts of their own. */
export const cardsFor = (view, people) => {
  // Those who are rained off stay at the site where they were due, so that it stays on the page.
  const siteIdOf = (person) =>
    isRainedOff(person) ? view.gangs.get(person.gang_id)?.stop?.job_id : person.state !== 'finished' && person.job_id;
  const bySite = groupBy(people.filter(siteIdOf), siteIdOf);
  const manned = new Set(view.sites.map((site) => site.job_id));
  const idle = [...bySite.keys()]
    .filter((id) => !manned.has(id))
    .map((id) => ({ job_id: id, job: view.jobs.get(id), clocked_in: 0, expected: 0, next: [] }));
  const offSite = people.filter((person) => !siteIdOf(person));
  return [
    ...[...view.sites, ...idle]
      .filter((site) => bySite.has(site.job_id))
      .map((site) => siteCard(site, bySite.get(site.job_id), view.gangs)),
    ...OFF_SITE.map(({ holds, ...card }) => ({ ...card, crews: [offSite.filter(holds)] }))
      .filter((card) => card.crews[0].length)
      .map((card) => ({ ...card, tally: String(card.crews[0].length) })),
  ];
};
