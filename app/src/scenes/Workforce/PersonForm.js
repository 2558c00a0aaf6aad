import { pick } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { EVERYONE, isAdmin } from '../../../../rules/basics/roles.js';
import { newPerson, personChange } from '../../../../rules/people/schemas.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TickField } from '../../components/form/TickField';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { usePerson, useSavePerson } from '../../queries/workforce';
import { optionsFrom } from '../../utils/format';
import { CIS_OPTIONS } from './cisOptions';

const ROLES = optionsFrom([...EVERYONE].reverse());

const SURPRISING_RATE = 20_000;

const checkRate = async (rate, person) => {
  if (!(rate > SURPRISING_RATE) || rate === person?.hourly_rate_pence) return;
  if (!(await ask({ title: `${pounds(rate)} an hour?`, yes: 'Yes, that is right', no: 'Change it' })))
    throw invalid('Type pounds and pence, as in 18.50.', 'hourly_rate_pence');
};

export const PersonForm = ({ route }) => {
  const id = route.params?.id;
  const admin = isAdmin(useMe());
  const save = useSavePerson(id);
  return (
    <EditOrCreate query={usePerson(id)} id={id}>
      {(person) => (
        <FormScreen
          title={person ? 'Edit person' : 'Add a person'}
          schema={person ? personChange : newPerson}
          initial={person ? pick(person, Object.keys(personChange.shape)) : { role: 'worker', cis_status: 'none' }}
          onSave={(values) => checkRate(values.hourly_rate_pence, person).then(() => save(values))}
        >
          {({ values }) => (
            <>
              <Field name="name" label="Name" kind="name" />
              {admin && (
                <Field
                  name="email"
                  label="Email"
                  kind="email"
                  hint="They are invited by email. Leave it empty if their supervisor clocks for them."
                />
              )}
              <Field name="phone" label="Phone" kind="phone" />
              {admin && <ChoiceField name="role" label="Role" options={ROLES} />}
              {admin && <Field name="hourly_rate_pence" label="Hourly rate" kind="money" />}
              {person?.rates.length > 0 && values.hourly_rate_pence !== person.hourly_rate_pence && (
                <Field
                  name="rate_from"
                  label="New rate starts"
                  kind="date"
                  hint="Today if empty. An earlier date reprices hours from then, approved ones too."
                />
              )}
              <ChoiceField name="cis_status" label="Paid as" options={CIS_OPTIONS} />
              {(values.cis_status !== 'none' || Boolean(person?.utr)) && (
                <Field name="utr" label="UTR" kind="capitals" />
              )}
              <Field name="payroll_number" label="Payroll number" kind="capitals" />
              {admin && person && (
                <TickField name="active" label="Still works here" hint="Leavers stay in timesheets and reports." />
              )}
            </>
          )}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
