import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes, londonDate } from '../../../../rules/basics/time.js';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { usePayRuns } from '../../queries/payroll';
import { counted, dateAndTime, dotted, fullDate } from '../../utils/format';

export const PayRuns = ({ navigation }) => (
  <Screen list title="Pay runs" add={{ label: 'New pay run', onPress: () => navigation.navigate('NewPayRun') }}>
    <PagedList
      list={usePayRuns()}
      empty={{ title: 'No pay runs yet', message: 'A pay run takes every approved hour that payroll has not had yet.' }}
      renderRow={(run) => (
        <ListRow
          date={londonDate(run.created_at)}
          title={dotted(`Run ${run.number}`, pounds(run.pay_pence), run.already_paid && 'already paid')}
          detail={dotted(
            `Made ${dateAndTime(run.created_at)}`,
            `up to ${fullDate(run.to)}`,
            counted(run.people, 'person', 'people'),
            `${hoursAndMinutes(run.minutes)} hours`,
          )}
          onPress={() => navigation.navigate('PayRun', { id: run.id })}
        />
      )}
    />
  </Screen>
);
