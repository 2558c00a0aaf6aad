// A visit is a gang at a job, the Yard or on Travel between two dates. The API and the tables call it an assignment.
import { sortBy } from '../basics/collections.js';

export const TASKS = ['erect', 'adapt', 'inspect', 'strike', 'other'];

const NIGHTS_START = '16:00';

export const NIGHTS_END = '08:00';

/** Where a visit or an entry is: a job, the Yard or Travel. */
export const placeIdOf = (row) => row?.job_id ?? row?.activity;

export const isNightStart = (time) => time >= NIGHTS_START;

/** What is left of a longer visit after a change is still expected on working days only. */
export const isExpectedAnyDay = (visit) => visit.from === visit.to && !visit.part_of_longer;

export const inStopOrder = (visits) =>
  sortBy(
    visits,
    (visit) => visit.stop_order,
    (visit) => visit.start_time ?? '',
    placeIdOf,
    (visit) => visit.id,
  );
