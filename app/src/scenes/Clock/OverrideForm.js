import { useState } from 'react';
import * as z from 'zod';
import { id, name, note } from '../../../../rules/basics/fields.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { FormScreen } from '../../components/form/FormScreen';
import { ReasonField } from '../../components/form/ReasonField';
import { Body } from '../../components/Type';
import { useClocking } from '../../queries/clocking';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { PlaceField } from './PlaceField';
import { tellOutcome } from './tellOutcome';
import { WhoField } from './WhoField';

const schema = z.object({ user_id: id, job_id: name, reason: note });
const REASONS = ['Covering for someone', 'Call-out', 'Site visit'];

export const OverrideForm = ({ route }) => {
  const me = useMe();
  const plan = useClockPlan({ wholeCompany: true });
  const { clockIn } = useClocking();
  const [place, setPlace] = useState(null);

  const save = ({ user_id: userId, reason }) => {
    const person = plan.people.find((each) => each.id === userId) ?? { id: userId };
    if (plan.openEntryOf(userId))
      throw invalid(`${person.name} is already clocked in. Clock them out first.`, 'user_id');
    tellOutcome(clockIn([person], place, { reason }));
  };

  return (
    <FormScreen
      title="Clock in on any job"
      schema={schema}
      initial={{ user_id: route.params?.userId ?? me.id }}
      onSave={save}
      submitLabel="Clock in now"
    >
      <Body tone="muted">
        The office can clock someone in on a job that their gang is not assigned to. The reason goes in the entry’s
        history.
      </Body>
      <WhoField plan={plan} />
      <PlaceField plan={plan} onPlace={setPlace} />
      <ReasonField label="Reason" common={REASONS} />
    </FormScreen>
  );
};
