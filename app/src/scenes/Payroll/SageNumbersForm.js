import { SAGE_ELEMENTS, USUAL_SAGE_NUMBERS } from '../../../../rules/payroll/sage.js';
import { sageNumbers } from '../../../../rules/payroll/schemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Body } from '../../components/Type';
import { useCompany } from '../../queries/account';
import { useMe } from '../../queries/core';
import { useChoosePackage } from '../../queries/payroll';

export const SageNumbersForm = () => {
  const choose = useChoosePackage();
  return (
    <EditOrCreate query={useCompany()} id={useMe().company_id}>
      {(company) => (
        <FormScreen
          title="Sage payment numbers"
          schema={sageNumbers}
          initial={company.sage_numbers ?? USUAL_SAGE_NUMBERS}
          onSave={(numbers) => choose({ payroll_package: 'sage', sage_numbers: numbers })}
        >
          <Body tone="muted">
            Give the number that each payment has in Sage’s Pay Elements. Each must be assigned to the employees there.
          </Body>
          {Object.entries(SAGE_ELEMENTS).map(([name, label]) => (
            <Field key={name} name={name} label={label} kind="number" />
          ))}
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
