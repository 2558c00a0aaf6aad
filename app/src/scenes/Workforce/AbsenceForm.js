import { askIfNeeded } from '../../components/askIfNeeded';
import { today } from '../../../../rules/basics/time.js';
import { newAbsence } from '../../../../rules/planning/schemas.js';
import { Detail } from '../../components/Detail';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { FormScreen } from '../../components/form/FormScreen';
import { toast } from '../../components/prompts';
import { useAbsenceActions } from '../../queries/rota';
import { useGangs, usePeople } from '../../queries/workforce';
import { daysInWords } from '../../utils/payWords';
import { ABSENCE_OPTIONS, PARTS_OF_DAY } from '../../utils/planWords';

/** Params: `userId` or `gangId`, and the `date` to start from. */
export const AbsenceForm = ({ route }) => {
  const { userId, gangId, date = today() } = route.params;
  const { add } = useAbsenceActions();
  const name = [...usePeople().rows, ...useGangs().rows].find(({ id }) => id === (userId ?? gangId))?.name;
  const save = async (values) => toast(`${daysInWords((await askIfNeeded(add(values))).days * 2)} marked off`);
  return (
    <FormScreen
      title="Time off"
      schema={newAbsence}
      initial={{ user_id: userId, gang_id: gangId, kind: 'holiday', from: date, to: date, half: null }}
      onSave={save}
    >
      {({ values }) => (
        <>
          <Detail label="Who" value={name} />
          <ChoiceField name="kind" label="Why" options={ABSENCE_OPTIONS} />
          <DateRangeFields toHint="Only working days are counted." />
          {values.from === values.to && <ChoiceField name="half" label="How much of it" options={PARTS_OF_DAY} />}
        </>
      )}
    </FormScreen>
  );
};
