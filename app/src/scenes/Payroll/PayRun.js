import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { sum } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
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
  const unvoided = run.cis_payments.filter((payment) => !payment.void_reason);
  if (!run.cis_payments.length)
    return <Button label="Record CIS payments" onPress={() => navigation.navigate('RunCisForm', { id: run.id })} />;
  return (
    <Banner
      tone="good"
      title={`${counted(unvoided.length, 'CIS payment')} recorded`}
      message={`${pounds(sum(unvoided, (payment) => payment.net_pence))} to pay, after ${pounds(sum(unvoided, (payment) => payment.deduction_pence))} deducted`}
      onPress={() => navigation.navigate('Cis', { date: run.cis_payments[0].paid_on })}
    />
  );
};

const Files = ({ run }) => {
  const groups = groupsOf(run);
  return groups.map((group) => (
    <Frame key={group.id} role="group" aria-label={`Paying ${group.name}`}>
      <Strong>Paying {group.id === 'cis' ? group.name : group.name.toLowerCase()}</Strong>
      {group.id === 'cis' ? <CisOfRun run={run} /> : !run.already_paid && <PackageFile run={run} />}
      <OwnFiles run={run} group={groups.length > 1 ? group.id : undefined} />
    </Frame>
  ));
};

export const PayRun = ({ route }) => {
  const query = usePayRun(route.params.id);
  const run = query.data;
  const header = run && (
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
      <Files run={run} />
    </>
  );
  return (
    <Screen list title={run ? `Pay run ${run.number}` : 'Pay run'}>
      <PayRows query={query} header={header} empty={{ title: 'This run took no hours' }} />
    </Screen>
  );
};

const Frame = styled(Column)`
  padding: 14px;
  border-radius: ${sizes.radius}px;
  border: 1px solid ${colours.line};
`;
