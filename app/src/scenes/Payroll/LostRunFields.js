import { isAdmin } from '../../../../rules/basics/roles.js';
import { useBinding } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { TickField } from '../../components/form/TickField';
import { useMe } from '../../queries/core';

export const LostRunFields = () => {
  const me = useMe();
  const { value: isLostRun } = useBinding('already_paid');
  if (!isAdmin(me) || !me.company.restored_from) return null;
  return (
    <>
      <TickField name="already_paid" label="Already paid" hint="It replaces a run that the restore lost." />
      {Boolean(isLostRun) && (
        <Field
          name="lost_pence"
          label="What the lost run came to"
          kind="signedMoney"
          hint="Before tax, for employees and subcontractors together. Take it from the run’s file or your payroll. If it took money back, start with a minus."
        />
      )}
    </>
  );
};
