import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { pounds } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { today } from '../../../../rules/basics/time.js';
import { newPayRun } from '../../../../rules/payroll/schemas.js';
import { Banner } from '../../components/Banner';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { PagedList } from '../../components/PagedList';
import { ask } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { useMakePayRun, usePayRunPreview } from '../../queries/payroll';
import { dotted, fullDate } from '../../utils/format';
import { PayRow } from './PayRow';
import { PayTotals } from './PayTotals';

const leftOut = ({ open, submitted, rejected }) =>
  dotted(
    submitted && `${submitted} not approved`,
    open && `${open} still clocked in`,
    rejected && `${rejected} rejected`,
  );

export const NewPayRun = ({ navigation, route }) => {
  const [id] = useState(uuid);
  const [to, setTo] = useState(route.params?.to ?? today());
  const preview = usePayRunPreview(to);
  const make = useMakePayRun();
  const rows = preview.data?.rows ?? [];

  const save = async (values) => {
    if (!preview.data) throw new Error('Wait for the totals to load, so that you can see what is left out.');
    if (!rows.length) throw invalid('Every approved hour up to this date is already in a pay run.', 'to');
    const title = `${pounds(preview.data.pay_pence)} up to ${fullDate(to)}?`;
    if (
      !(await ask({
        title,
        message: 'A run cannot be changed. Late approvals and corrections go in the next one.',
        yes: 'Yes, make it',
      }))
    )
      return;
    navigation.replace('PayRun', { id: (await make(values)).id });
  };

  const header = (
    <InlineForm schema={newPayRun} initial={{ id, to }} onSave={save} submitLabel="Make pay run">
      <Field name="to" label="Hours up to and including" kind="date" onValue={setTo} />
      {preview.data && <PayTotals run={preview.data} />}
      {Boolean(preview.data && leftOut(preview.data.left)) && (
        <Banner title="Left for a later run" message={leftOut(preview.data.left)} />
      )}
    </InlineForm>
  );

  return (
    <Screen list title="New pay run" action={{ label: 'Past runs', onPress: () => navigation.navigate('PayRuns') }}>
      <PagedList
        list={to ? preview : { data: rows }}
        rows={rows}
        keyExtractor={(row) => row.user_id}
        header={header}
        empty={{ title: to ? 'No approved hours are waiting' : 'Choose a date' }}
        renderRow={(row) => <PayRow row={row} />}
      />
    </Screen>
  );
};
