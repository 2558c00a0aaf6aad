import { sortByName } from '../../../../rules/basics/collections.js';
import { PickerField } from '../../components/form/PickerField';

/** Picks from the people that this phone may clock for. Nothing is drawn when that is only its owner. */
export const WhoField = ({ plan, people = plan.people, ...props }) => {
  const options = sortByName(people).map((person) => ({ id: person.id, title: person.name, more: person.phone }));
  return (
    options.length > 1 && <PickerField name="user_id" label="Who" list={{ data: plan }} options={options} {...props} />
  );
};
