import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { Card } from '../../components/Layout';
import { Heading, Small } from '../../components/Type';
import { counted, dotted } from '../../utils/format';

export const PayTotals = ({ run }) => (
  <Card $gap={2}>
    <Heading>{pounds(run.pay_pence)} at basic rate</Heading>
    <Small>
      {dotted(counted(run.rows.length, 'person', 'people'), `${hoursAndMinutes(run.minutes)} approved hours`)}
    </Small>
  </Card>
);
