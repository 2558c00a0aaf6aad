import { byId, pick, unique } from '../../../../rules/basics/collections.js';
import { isApprover } from '../../../../rules/basics/roles.js';
import { gangChange, newGang } from '../../../../rules/people/schemas.js';
import { Banner } from '../../components/Banner';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useDisbandGang, useGangs, usePeople, useSaveGang } from '../../queries/workforce';
import { PersonField } from './PersonField';

const DISBAND = {
  title: 'Disband this gang?',
  message: 'From today its people have no gang, and its visits are cancelled. Earlier days and hours stay as they are.',
};

const movesIn = (values, people, gangs, id) => {
  const leads = (person, gangId) => byId(gangs).get(gangId)?.supervisor_id === person.id;
  const joining = people.filter(
    (person) =>
      [values.supervisor_id, ...values.member_ids].includes(person.id) && !person.gangs.some((gang) => gang.id === id),
  );
  return joining.flatMap((person) =>
    person.gangs
      .filter((gang) => !leads(person, gang.id))
      .map((gang) => `${person.name} moves here from ${gang.name}.`),
  );
};

export const GangForm = ({ route }) => {
  const id = route.params?.id;
  const gangs = useGangs();
  const people = usePeople().rows;
  const save = useSaveGang(id);
  const disband = useDisbandGang(id);

  const fields = (gang, { values, change }) => {
    const moves = movesIn(values, people, gangs.rows, id);
    // A supervisor who is replaced stays in the gang, unless they are then taken out.
    const keepOldSupervisor = (newId) => {
      const old = people.find((person) => person.id === gang?.supervisor_id && person.active && person.id !== newId);
      if (old) change('member_ids', unique([...values.member_ids, old.id]));
    };
    return (
      <>
        <Field name="name" label="Gang name" kind="name" />
        <PersonField
          name="supervisor_id"
          label="Supervisor"
          hint="They approve the gang’s hours, and count as one of it."
          initialTitle={gang && 'Needs a new supervisor'}
          only={(person) => person.active && isApprover(person)}
          onPick={keepOldSupervisor}
        />
        <PersonField
          many
          name="member_ids"
          label="Members"
          hint={gang && 'Joining and leaving count from today.'}
          emptyMessage="Add people first."
          only={(person) => person.active && person.id !== values.supervisor_id}
        />
        {moves.length > 0 && <Banner tone="plain" message={moves.join('\n')} />}
      </>
    );
  };

  return (
    <EditOrCreate query={gangs} id={id} find>
      {(gang) => (
        <FormScreen
          title={gang ? 'Edit gang' : 'Form a gang'}
          schema={gang ? gangChange : newGang}
          initial={gang ? pick(gang, ['name', 'supervisor_id', 'member_ids']) : { member_ids: [] }}
          onSave={(values) =>
            save(gang && values.member_ids ? { ...values, seen_member_ids: gang.member_ids } : values)
          }
          remove={gang && { label: 'Disband the gang', question: { ...DISBAND, yes: 'Disband' }, onRemove: disband }}
        >
          {(form) => fields(gang, form)}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
