import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { pounds } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { useMe } from '../../queries/core';
import { dateParam } from '../../utils/dateParam';
import { today } from '../../../../rules/basics/time.js';
import { checkLostRun } from '../../../../rules/payroll/lostRun.js';
import { newPayRun } from '../../../../rules/payroll/schemas.js';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { ask } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { useMakePayRun, usePayRunPreview, usePayRuns } from '../../queries/payroll';
import { fullDate } from '../../utils/format';
import { LeftBehind } from './LeftBehind';
import { LostRunFields } from './LostRunFields';
import { PayRows } from './PayRows';
import { PayTotals } from './PayTotals';

const NO_DATE = { data: { rows: [] } };

const NO_LONGER_UNDER_CIS =
  'It is from their time under CIS, so it cannot come off their wages. Once it is settled, add it as an extra on one of those days.';

export const NewPayRun = ({ navigation, route }) => {
  const [to, setTo] = useState(dateParam(route.params?.to) ?? today());
  const preview = usePayRunPreview(to);
  const admin = isAdmin(useMe());
  const make = useMakePayRun();
  // The run is opened once it is in the list, which holds even if its reply was lost.
  const [id] = useState(uuid);
  const isMade = usePayRuns().rows.some((run) => run.id === id);
  useEffect(() => {
    if (isMade) navigation.replace('PayRun', { id });
  }, [isMade, navigation, id]);

  /** Makes the run for the sum that is confirmed. If that has moved, the new one is shown and confirmed in turn. */
  const confirmAndMake = async (values, shown, preamble = '') => {
    if (!shown.rows.length) throw invalid('Everything approved up to this date is already in a pay run.', 'to');
    if (values.already_paid) checkLostRun(values.lost_pence, shown);
    const title = `${pounds(shown.pay_pence)} up to ${fullDate(values.to)}?`;
    const message = `${preamble}A run cannot be changed. Late approvals and corrections go in the next one.`;
    if (!(await ask({ title, message, yes: 'Yes, make it' }))) return;
    try {
      await make({ ...values, expected_pence: shown.pay_pence });
    } catch (error) {
      if (error.code !== 'stale') throw error;
      const { data } = await preview.refetch({ throwOnError: true });
      await confirmAndMake(
        values,
        data,
        `It was ${pounds(shown.pay_pence)}, but something changed before the run was made. `,
      );
    }
  };
  const save = (values) => {
    if (!preview.data) throw new Error('Wait for the totals to load, so that you can see what is left out.');
    return confirmAndMake(values, preview.data);
  };

  const run = preview.data;
  const panels = {
    form: (
      <InlineForm schema={newPayRun} initial={{ id, to }} onSave={save} submitLabel="Make pay run">
        <Field name="to" label="Hours up to and including" kind="date" onValue={setTo} />
        {run && <LeftBehind preview={run} />}
        <LostRunFields />
      </InlineForm>
    ),
    totals: run && (
      <>
        <PayTotals run={run} />
        {run.held_over.map((row) => (
          <Banner
            key={`${row.user_id} ${row.cis_status}`}
            tone="plain"
            title={`${row.name} owes back ${pounds(-row.pay_pence)}`}
            message={
              row.formerly ? NO_LONGER_UNDER_CIS : 'It comes off the next run in which they have earned that much.'
            }
          />
        ))}
        {run.subs_waiting.length > 0 && (
          <Banner
            tone="plain"
            title="Subs with no pay to come off"
            message={run.subs_waiting.map(({ name, pence }) => `${name}, ${pounds(pence)}`).join('\n')}
          />
        )}
        {Boolean(run.wage_year_to_add) && (
          <Banner
            title={`The minimum wage from April ${run.wage_year_to_add} is not known`}
            message="Until an admin adds it, pay is checked against the year before’s."
            {...(admin && {
              action: 'Add it',
              onPress: () => navigation.navigate('MinimumWageForm', { year: run.wage_year_to_add }),
            })}
          />
        )}
      </>
    ),
  };

  return (
    <Screen
      list
      wide
      title="New pay run"
      action={{ label: 'Past runs', onPress: () => navigation.navigate('PayRuns') }}
    >
      <PayRows
        query={to ? preview : NO_DATE}
        panels={panels}
        empty={{ title: to ? 'No approved hours are waiting' : 'Choose a date' }}
      />
    </Screen>
  );
};
