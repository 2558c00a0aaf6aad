import { pounds } from '../../../../rules/basics/money.js';
import { daysFrom, londonInstant } from '../../../../rules/basics/time.js';
import { workedMinutes } from '../../../../rules/hours/shifts.js';
import { totalPence } from '../../../../rules/pay/lines.js';
import { priceWeek } from '../../../../rules/pay/priceWeek.js';
import { payRules } from '../../../../rules/pay/schemas.js';
import { partsOf } from '../../../../rules/payroll/run.js';
import { useFormState } from '../../components/form/context';
import { Card } from '../../components/Layout';
import { Small } from '../../components/Type';
import { describePart } from '../../utils/payWords';
import { Amount } from '../Jobs/Amount';

const MONDAY = '2026-02-02';
const FINISHES = ['17:30', '16:00', '16:00', '19:30', '15:00', '13:00'];
const TERMS = [{ from: null, basis: 'hour', rate_pence: 2000, overtime: true }];

const ENTRIES = daysFrom(MONDAY, FINISHES.length).map((date, index) => {
  const entry = {
    id: date,
    work_date: date,
    in_at: londonInstant(date, '07:15'),
    out_at: londonInstant(date, FINISHES[index]),
    break_minutes: 0,
  };
  return { ...entry, minutes: workedMinutes(entry) };
});

const DAYS = ENTRIES.map(({ work_date: date }) => ({ date, start_at: londonInstant(date, '07:30'), absences: [] }));

const priceSample = (values) => {
  const { data: rules } = payRules.safeParse(values);
  return rules && priceWeek({ entries: ENTRIES, terms: TERMS, rules, days: DAYS }).lines;
};

/** The form's rules applied to one week, by the same pricing as real pay. `brief` gives only the total. */
export const SampleWeek = ({ brief }) => {
  const lines = priceSample(useFormState().values);
  if (!lines) return <Small>The sample week is priced once every figure is filled in.</Small>;
  if (brief) return <Amount bold label="The sample week comes to" value={pounds(totalPence(lines))} />;
  return (
    <Card role="group" aria-label="Sample week" $gap={8}>
      <Small>
        A sample week at £20 an hour. Due at 07:30 and in at 07:15, with no break tapped. Out at{' '}
        {FINISHES.slice(0, 5).join(', ')}, and {FINISHES[5]} on Saturday.
      </Small>
      {partsOf(lines).map((part) => (
        <Amount key={part.pct} {...describePart(part)} />
      ))}
      <Amount bold label="Before tax" value={pounds(totalPence(lines))} />
    </Card>
  );
};
