import { isApprover } from '../../../../rules/basics/roles.js';
import { newGang } from '../../../../rules/people/schemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useGangs, useSaveGang } from '../../queries/workforce';
import { PersonField } from './PersonField';

export const GangForm = ({ route }) => {
  const id = route.params?.id;
  const save = useSaveGang(id);
  return (
    <EditOrCreate query={useGangs()} id={id} find>
      {(gang) => (
        <FormScreen
          title={gang ? 'Edit gang' : 'Form a gang'}
          schema={newGang}
          initial={gang ?? { member_ids: [] }}
          onSave={save}
        >
          {({ values }) => (
            <>
              <Field name="name" label="Gang name" kind="name" />
              <PersonField
                name="supervisor_id"
                label="Supervisor"
                hint="They approve the gang’s hours, and count as one of it."
                only={(person) => person.active && isApprover(person)}
              />
              <PersonField
                many
                name="member_ids"
                label="Members"
                hint={gang && 'Joining and leaving count from today.'}
                emptyMessage="Add people first."
                only={(person) => person.active && person.id !== values.supervisor_id}
              />
            </>
          )}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
