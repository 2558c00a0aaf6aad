import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { isUnusual } from '../../../../rules/payroll/run.js';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Layout';
import { Heading } from '../../components/Type';
import { counted, dotted } from '../../utils/format';
import { Amount } from '../Jobs/Amount';
import { groupsOf } from './groups';

export const PayTotals = ({ run }) => {
  const unusual = run.rows.filter(isUnusual);
  return (
    <>
      <Card role="group" aria-label="Totals" $gap={6}>
        <Heading>{pounds(run.pay_pence)} before tax</Heading>
        {groupsOf(run).map((group) => (
          <Amount
            key={group.id}
            label={group.name}
            detail={dotted(counted(group.rows.length, 'person', 'people'), `${hoursAndMinutes(group.minutes)} hours`)}
            value={pounds(group.pay_pence)}
          />
        ))}
      </Card>
      {unusual.length > 0 && (
        <Banner title="Far from their usual week" message={unusual.map((row) => row.name).join(', ')} />
      )}
    </>
  );
};
