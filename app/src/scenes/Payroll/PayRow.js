import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { isUnusual } from '../../../../rules/payroll/run.js';
import { Across, Card } from '../../components/Layout';
import { Small, Strong } from '../../components/Type';
import { dotted } from '../../utils/format';
import { describePart } from '../../utils/payWords';
import { Amount } from '../Jobs/Amount';

export const PayRow = ({ row }) => (
  <Card role="group" aria-label={row.name} $gap={4}>
    <Across $spread>
      <Strong>{row.name}</Strong>
      <Strong>{pounds(row.pay_pence)}</Strong>
    </Across>
    {row.parts ? (
      row.parts.map((part) => <Amount key={JSON.stringify(part)} {...describePart(part)} />)
    ) : (
      <Small>
        {dotted(`${hoursAndMinutes(row.minutes)} hours`, row.rates_pence.map(pounds).join(' and ') || 'no rate')}
      </Small>
    )}
    {!row.parts && Boolean(row.corrections_pence) && (
      <Small tone="warn">Includes {pounds(row.corrections_pence)} of corrections to earlier runs</Small>
    )}
    {isUnusual(row) && (
      <Small bold tone="warn">
        Far from their usual {pounds(row.usual_pence)} a week
      </Small>
    )}
  </Card>
);
