// The form holds a booking's ends as days and typed times; the API takes instants.
import { invalid } from '../../../../rules/basics/refusal.js';
import { londonDate } from '../../../../rules/basics/time.js';
import { readInstant, timeAsTyped } from '../../../../rules/basics/typed.js';

export const timesAsTyped = ({ starts_at: start, ends_at: end }) => ({
  first_day: londonDate(start),
  starts_at: timeAsTyped(start),
  last_day: londonDate(end) === londonDate(start) ? null : londonDate(end),
  ends_at: timeAsTyped(end),
});

export const withInstants = (values) => {
  if (!values.first_day) throw invalid('Fill this in.', 'first_day');
  const read = (date, field) => {
    try {
      return values[field] && readInstant(date, values[field]);
    } catch (error) {
      throw invalid(error.message, field);
    }
  };
  return {
    ...values,
    starts_at: read(values.first_day, 'starts_at'),
    ends_at: read(values.last_day ?? values.first_day, 'ends_at'),
  };
};
