import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { hasHoursButNoPay, isUnusual } from '../../../../rules/payroll/run.js';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Layout';
import { Heading } from '../../components/Type';
import { counted, dotted } from '../../utils/format';
import { Amount } from '../Jobs/Amount';
import { groupsOf } from './groups';

export const PayTotals = ({ run }) => {
  const namesOf = (test) =>
    run.rows
      .filter(test)
      .map((row) => row.name)
      .join(', ');
  const [unusual, unpaid] = [isUnusual, hasHoursButNoPay].map(namesOf);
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
      {Boolean(unpaid) && (
        <Banner
          title="Hours but no pay"
          message={`${unpaid}. They need a rate, or their price as an extra, and are in no payroll file.`}
        />
      )}
      {Boolean(unusual) && <Banner title="Far from their usual week" message={unusual} />}
    </>
  );
};
