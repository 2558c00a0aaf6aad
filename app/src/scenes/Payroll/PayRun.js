import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { sum } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { rowsIn } from '../../../../rules/payroll/run.js';
import { asRecorded, stillToRecord } from '../../../../rules/payroll/toPay.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across, Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Small, Strong } from '../../components/Type';
import { sharePayRun, usePayRun } from '../../queries/payroll';
import { counted, dateAndTime, fullDate } from '../../utils/format';
import { colours, sizes } from '../../utils/theme';
import { groupsOf } from './groups';
import { PackageFile } from './PackageFile';
import { PayRows } from './PayRows';
import { PayTotals } from './PayTotals';

const OwnFiles = ({ run, group }) => (
  <Across $wrap>
    <Button grow look="secondary" label="Summary CSV" onPress={() => sharePayRun(run, { group })} />
    <Button
      grow

      look="secondary"
      label="Detail CSV"
      onPress={() => sharePayRun(run, { group, detail: true })}
    />
  </Across>
);

const CisOfRun = ({ run }) => {
  const navigation = useNavigation();
  const standing = run.cis_payments.filter((payment) => !payment.void_reason);
  const waiting = stillToRecord(run.rows, run.cis_payments);
  const paid = rowsIn(run.rows, 'cis')
    .filter((row) => !waiting.includes(row))
    .map((row) => asRecorded(row, standing));
  return (
    <>
      {standing.length > 0 && (
        <Banner
          tone="good"
          title={`${counted(standing.length, 'CIS payment')} recorded`}
          message={`${pounds(sum(paid, (row) => row.to_pay_pence))} to pay, after ${pounds(sum(standing, (payment) => payment.deduction_pence))} deducted`}
          onPress={() => navigation.navigate('Cis', { date: standing[0].paid_on })}
        />
      )}
      {waiting.length > 0 && (
        <>
          <Small>{counted(waiting.length, 'person', 'people')} still to record.</Small>
          <Button label="Record CIS payments" onPress={() => navigation.navigate('RunCisForm', { id: run.id })} />
        </>
      )}
    </>
  );
};

const filesOf = (run) => {
  const groups = groupsOf(run);
  const draw = (group) => (
    <Frame role="group" aria-label={`Paying ${group.name}`}>
      <Strong>Paying {group.id === 'cis' ? group.name : group.name.toLowerCase()}</Strong>
      {group.id === 'cis' ? <CisOfRun run={run} /> : !run.already_paid && <PackageFile run={run} />}
      <OwnFiles run={run} group={groups.length > 1 ? group.id : undefined} />
    </Frame>
  );
  return Object.fromEntries(groups.map((group) => [group.id, draw(group)]));
};

export const PayRun = ({ route }) => {
  const query = usePayRun(route.params.id);
  const run = query.data;
  const about = run && (
    <>
      <Small>
        Hours up to {fullDate(run.to)}. Made {dateAndTime(run.created_at)}.
      </Small>
      {run.already_paid && (
        <Banner
          tone="danger"
          title="Already paid"
          message="It replaces a run that a restore lost. Do not pay it again."
        />
      )}
      <PayTotals run={run} />
    </>
  );
  return (
    <Screen list wide title={run ? `Pay run ${run.number}` : 'Pay run'}>
      <PayRows
        query={query}
        panels={run ? { about, ...filesOf(run) } : {}}
        empty={{ title: 'This run took no hours' }}
      />
    </Screen>
  );
};

const Frame = styled(Column)`
  padding: 14px;
  border-radius: ${sizes.radius}px;
  border: 1px solid ${colours.line};
`;
