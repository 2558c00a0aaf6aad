import { Download } from 'lucide-react-native';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Small } from '../../components/Type';
import { sharePayRun, usePayRun } from '../../queries/payroll';
import { dateAndTime, fullDate } from '../../utils/format';
import { PayRow } from './PayRow';
import { PayTotals } from './PayTotals';

export const PayRun = ({ route }) => {
  const query = usePayRun(route.params.id);
  const run = query.data;
  const header = run && (
    <>
      <Small>
        Hours up to {fullDate(run.to)}. Made {dateAndTime(run.created_at)}.
      </Small>
      <PayTotals run={run} />
      <Across $wrap>
        <Button grow Icon={Download} label="Summary CSV" onPress={() => sharePayRun(run, {})} />
        <Button
          grow
          Icon={Download}
          look="secondary"
          label="Detail CSV"
          onPress={() => sharePayRun(run, { detail: true })}
        />
      </Across>
    </>
  );
  return (
    <Screen list title="Pay run">
      <PagedList
        list={query}
        rows={run?.rows ?? []}
        keyExtractor={(row) => row.user_id}
        header={header}
        empty={{ title: 'This run took no hours' }}
        renderRow={(row) => <PayRow row={row} />}
      />
    </Screen>
  );
};
