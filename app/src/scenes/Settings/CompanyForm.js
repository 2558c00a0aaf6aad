import { pick } from '../../../../rules/basics/collections.js';
import { companyChange } from '../../../../rules/company/schemas.js';
import { NATIONS } from '../../../../rules/rota/calendar.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TickField } from '../../components/form/TickField';
import { useCompany, useSaveCompany } from '../../queries/account';
import { useMe } from '../../queries/core';
import { WorkingDaysField } from '../../components/form/WorkingDaysField';

const NATION_OPTIONS = Object.entries(NATIONS).map(([value, label]) => ({ value, label }));

export const CompanyForm = () => {
  const save = useSaveCompany();
  return (
    <EditOrCreate query={useCompany()} id={useMe().company_id}>
      {(company) => (
        <FormScreen
          title="Edit company"
          schema={companyChange}
          initial={pick(company, Object.keys(companyChange.shape))}
          onSave={save}
        >
          <Field name="name" label="Company name" kind="name" />
          <Field name="utr" label="Company UTR (optional)" kind="capitals" hint="It is printed on CIS summaries." />
          <Field
            name="employer_reference"
            label="Employer’s tax reference (optional)"
            kind="capitals"
            hint="Such as 123/AB456. CIS statements need it."
          />
          <ChoiceField name="nation" label="Bank holidays of" options={NATION_OPTIONS} />
          <Field
            name="start_time"
            label="Start time"
            kind="time"
            hint="On a working day, Where now warns of anyone not seen by then."
          />
          <TickField
            name="activities_enabled"
            label="Yard and Travel time"
            hint="People can clock paid time that belongs to no job."
          />
          <WorkingDaysField name="working_days" label="Working days" hint="People can still clock in on other days." />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
