import { askIfNeeded } from '../../components/askIfNeeded';
import { useRef } from 'react';
import { pick } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { EVERYONE, isAdmin, isOffice } from '../../../../rules/basics/roles.js';
import { isSubcontractor } from '../../../../rules/cis/cis.js';
import { switchesCis } from '../../../../rules/cis/statuses.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { WAGE_BANDS } from '../../../../rules/pay/minimumWage.js';
import { overtimeByDefault } from '../../../../rules/pay/terms.js';
import { newPerson, personChange } from '../../../../rules/people/schemas.js';
import { Choices } from '../../components/Choices';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Labelled } from '../../components/form/Labelled';
import { TickField } from '../../components/form/TickField';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { useLeaverClock, usePerson, useSavePerson } from '../../queries/workforce';
import { optionsFrom, recently } from '../../utils/format';
import { LeaversHoliday } from '../Holiday/LeaversHoliday';
import { CIS_OPTIONS } from './cisOptions';
import { FutureBookings } from './FutureBookings';
import { KitHeld } from './KitHeld';
import { OwnWorkingDays } from './OwnWorkingDays';
import { checkRate, TermsFields } from './TermsFields';

const ROLES = optionsFrom([...EVERYONE].reverse());

const BANDS = Object.entries(WAGE_BANDS).map(([value, label]) => ({ value, label }));

const DETAILS = [
  'name',
  'email',
  'phone',
  'role',
  'cis_status',
  'utr',
  'verification_number',
  'payroll_number',
  'active',
  'wage_band',
  'started_on',
  'working_days',
];
const NEWCOMER = { role: 'worker', cis_status: 'none', pay_basis: 'hour', overtime: true };

const checkOfficeRole = async (values, person) => {
  if (!isOffice(values) || values.role === person?.role || !values.email) return;
  const message = `Whoever reads ${values.email} will see everyone’s pay${isAdmin(values) ? ', and can change it' : ''}.`;
  if (!(await ask({ title: `Give ${values.name} the ${values.role} role?`, message, yes: 'Yes, that is their email' })))
    throw invalid('Check the email, or choose another role.', 'role');
};

export const PersonForm = ({ route }) => {
  const id = route.params?.id;
  const admin = isAdmin(useMe());
  const save = useSavePerson(id);
  const { findOpenEntry, clockOutNow } = useLeaverClock(id);

  // The date stays on show once a save whose reply was lost has made the change, so that it can still be corrected.
  const opened = useRef();
  const isSwitchingCis = (values, person) => {
    opened.current ??= person;
    const differsFrom = (stored) => switchesCis(stored, values.cis_status);
    return Boolean(person) && (differsFrom(person) || (Boolean(values.cis_from) && differsFrom(opened.current)));
  };

  const checkClockedOut = async (person) => {
    const open = await findOpenEntry();
    if (!open) return;
    const message = `They have been in at ${placeOf(open)} since ${recently(open.in_at)}. That shift will go for approval.`;
    if (!(await ask({ title: `${person.name} is still clocked in`, message, yes: 'Clock them out now' })))
      throw invalid('Finish their shift first.', 'active');
    await clockOutNow(open);
  };
  const checkAndSave = async (request, values, person) => {
    if (!person) await checkRate(request);
    await checkOfficeRole(values, person);
    if (isSwitchingCis(values, person) && !values.cis_from) throw invalid('Enter their first day.', 'cis_from');
    if (request.active === false) await checkClockedOut(person);
    // Overtime follows their status, unless it was set against it.
    const followsStatus = !person && request.overtime === overtimeByDefault(request);
    return askIfNeeded(save(followsStatus ? { ...request, overtime: undefined } : request));
  };

  const fields = (person, { values, change }) => (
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
      <Labelled label="Paid as">
        <Choices
          label="Paid as"
          options={CIS_OPTIONS}
          value={values.cis_status}
          onChange={(status) => {
            change('cis_status', status);
            if (!person) change('overtime', overtimeByDefault({ cis_status: status }));
          }}
        />
      </Labelled>
      {isSwitchingCis(values, person) && (
        <Field
          name="cis_from"
          label={isSubcontractor(values) ? 'First day under CIS' : 'First day as an employee'}
          kind="date"
          hint="Earlier days are paid the old way. To mend a mistake, enter the day that they started."
        />
      )}
      {!person && <TermsFields />}
      {(values.cis_status !== 'none' || Boolean(person?.utr)) && <Field name="utr" label="UTR" kind="capitals" />}
      {(values.cis_status === 'unregistered' || Boolean(person?.verification_number)) && (
        <Field
          name="verification_number"
          label="Verification number"
          kind="capitals"
          hint="From HMRC. The return needs it for the 30% rate."
        />
      )}
      <Field name="payroll_number" label="Payroll number" kind="capitals" />
      {person && values.cis_status === 'none' && (
        <ChoiceField name="wage_band" label="Minimum wage band" options={BANDS} />
      )}
      <Field name="started_on" label="Start date (optional)" kind="date" />
      <OwnWorkingDays person={person} />
      {admin && person && (
        <TickField name="active" label="Still works here" hint="Leavers stay in timesheets and reports." />
      )}
      {person && values.active === false && <LeaversHoliday userId={person.id} />}
      {person && values.active === false && <FutureBookings driverId={person.id} />}
      {person && values.active === false && <KitHeld userId={person.id} />}
    </>
  );

  return (
    <EditOrCreate query={usePerson(id)} id={id}>
      {(person) => (
        <FormScreen
          title={person ? 'Edit person' : 'Add a person'}
          schema={person ? personChange : newPerson}
          initial={person ? pick(person, DETAILS) : NEWCOMER}
          onSave={(request, values) => checkAndSave(request, values, person)}
        >
          {(form) => fields(person, form)}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
