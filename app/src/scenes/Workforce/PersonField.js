import { PickerField } from '../../components/form/PickerField';
import { usePeople } from '../../queries/workforce';
import { dotted, inWords } from '../../utils/format';
import { gangsOf } from '../../utils/planWords';

/** Picks from the people that the user may see. `only` narrows them; by default, to those who have not left. */
export const PersonField = ({ only = (person) => person.active, ...props }) => {
  const people = usePeople();
  const options = people.rows.filter(only).map((person) => ({
    id: person.id,
    title: person.name,
    detail: dotted(inWords(person.role), gangsOf(person)),
    more: person.payroll_number ?? person.phone,
  }));
  return <PickerField list={people} options={options} {...props} />;
};
