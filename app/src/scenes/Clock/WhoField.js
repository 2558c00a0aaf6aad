import { sortBy } from '../../../../rules/basics/collections.js';
import { PickerField } from '../../components/form/PickerField';

/** Picks one of the people that this phone may clock for. Nothing is drawn when that is only its owner. */
export const WhoField = ({ plan }) => {
  const options = sortBy(plan.people, (person) => person.name).map((person) => ({ id: person.id, title: person.name }));
  return options.length > 1 && <PickerField name="user_id" label="Who" list={{ data: plan }} options={options} />;
};
