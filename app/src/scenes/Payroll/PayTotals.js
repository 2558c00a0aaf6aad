import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Layout';
import { Heading } from '../../components/Type';
import { counted, dotted } from '../../utils/format';
import { Amount } from '../Jobs/Amount';
import { groupsOf } from './groups';
import { warningsOf } from './runWords';

const MOST_NAMED = 8;

export const PayTotals = ({ run }) => {
  const warned = run.rows.filter((row) => warningsOf(row).length);
  return (
    <>
      <Card role="group" aria-label="Totals" $gap={6}>
        <Heading>{pounds(run.pay_pence)} before tax</Heading>
        {groupsOf(run).map((group) => (
          <Amount
            key={group.id}
            label={group.name}
            detail={dotted(
              counted(group.rows.length, 'person', 'people'),
              `${hoursAndMinutes(group.minutes)} hours of work`,
            )}
            value={pounds(group.pay_pence)}
          />
        ))}
      </Card>
      {warned.length > 0 && (
        <Banner
          title={`${counted(warned.length, 'person', 'people')} to check, below`}
          message={warned
            .slice(0, MOST_NAMED)
            .map((row) => row.name)
            .join(', ')}
        />
      )}
    </>
  );
};
