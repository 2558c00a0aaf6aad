import { placeOf } from '../../../../rules/hours/shifts.js';
import { placeIdOf } from '../../../../rules/rota/visits.js';
import { dotted } from '../../utils/format';

export const placeOptions = (places) =>
  places.map((place) => ({ value: place.id, label: dotted(placeOf(place), place.start_time) }));

/** The places that someone could move on to, starting with the stop after the one that they are at. */
export const placesAfter = (places, entry) => {
  const here = places.findIndex((place) => place.id === placeIdOf(entry));
  const others = [...places.slice(here + 1), ...places.slice(0, Math.max(here, 0))];
  return [...others.filter((place) => place.job_id), ...others.filter((place) => !place.job_id)];
};
