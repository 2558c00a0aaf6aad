import { askIfNeeded } from '../../components/askIfNeeded';
import { today } from '../../../../rules/basics/time.js';
import { newLoan } from '../../../../rules/planning/schemas.js';
import { Detail } from '../../components/Detail';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { useLoanActions, usePlannedWeek } from '../../queries/rota';
import { usePeople } from '../../queries/workforce';
import { dotted } from '../../utils/format';
import { gangsOf } from '../../utils/planWords';

/** Params: `userId`, and the `date` to start from. */
export const LoanForm = ({ route }) => {
  const { userId, date = today() } = route.params;
  const { lend } = useLoanActions();
  const { query } = usePlannedWeek();
  const person = usePeople().rows.find(({ id }) => id === userId);
  const options = (query.data?.live_gangs ?? []).map((gang) => ({ id: gang.id, title: gang.name }));
  return (
    <FormScreen
      title="Lend to a gang"
      schema={newLoan}
      initial={{ user_id: userId, from: date, to: date }}
      onSave={(values) => askIfNeeded(lend(values))}
    >
      <Detail label="Who" value={person && dotted(person.name, gangsOf(person))} />
      <PickerField name="gang_id" label="To" list={query} options={options} />
      <DateRangeFields toHint="They are back in their own gang the day after." />
    </FormScreen>
  );
};
