import { Trash2 } from 'lucide-react-native';
import styled from 'styled-components/native';
import { sortBy, sum } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { londonDate } from '../../../../rules/basics/time.js';
import { isUnpricedLine, withoutPaidCounts } from '../../../../rules/pay/lines.js';
import { partsOf } from '../../../../rules/payroll/run.js';
import { IconButton } from '../../components/IconButton';
import { Across, Card, Grow } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { Small } from '../../components/Type';
import { useAction } from '../../components/useAction';
import { useMe } from '../../queries/core';
import { useExtraActions, useSubActions } from '../../queries/pay';
import { dayName, dotted } from '../../utils/format';
import { describePart, describeParts } from '../../utils/payWords';
import { colours } from '../../utils/theme';
import { Amount } from '../Jobs/Amount';

const withoutMoney = (part) => ({ ...part, pence: undefined, rate_pence: undefined });

const signed = (pence, more, less) => pence !== 0 && { label: pence > 0 ? more : less, value: pounds(pence) };

const describeRun = ({ number, created_at: made, pence }) => ({
  label: dotted(`Run ${number}`, dayName(londonDate(made), 'D MMM'), pence < 0 && 'taken back'),
  value: pounds(pence),
});

const whereItStands = ({ pay, runs }) =>
  [
    // A week that this phone kept before 0.3.0 has runs with no sums.
    ...runs.filter((run) => run.pence).map(describeRun),
    signed(pay.due_pence, 'Approved, in the next run', 'To come off the next run'),
    signed(pay.waiting_pence, 'Waiting to be checked', 'Waiting to be checked'),
  ].filter(Boolean);

const acrossWeeks = ({ outstanding: { due_pence: due, back_pence: back, waiting_pence: waiting } }) =>
  dotted(
    due > 0 && `${pounds(due)} is approved and still to come`,
    waiting > 0 && `${pounds(waiting)} is waiting to be checked`,
    back < 0 && `${pounds(-back)} is to be taken back`,
  );

/** An amount with a button that asks, and then calls `onRemove`. */
const Removable = ({ name, message, onRemove, ...amount }) => {
  const [confirm] = useAction(
    async () => (await ask({ title: `Remove ${name}?`, message, yes: 'Remove', danger: true })) && onRemove(),
  );
  return (
    <Across $gap={0}>
      <Grow>
        <Amount {...amount} />
      </Grow>
      {Boolean(onRemove) && <IconButton Icon={Trash2} label={`Remove ${name}`} tone="danger" onPress={confirm} />}
    </Across>
  );
};

/** What comes off the week's gross pay before it is handed over, as far as Putlog knows. */
const Deductions = ({ sheet: { deduction_pence: deduction = 0, subs = [], pay_pence: gross }, office }) => {
  const { remove } = useSubActions();
  const off = sum(subs, (sub) => sub.amount_pence) + deduction;
  return (
    off > 0 && (
      <Card>
        {deduction > 0 && <Amount label="CIS deduction" value={pounds(-deduction)} />}
        {subs.map((sub) => (
          <Removable
            key={sub.id}
            name="this sub"
            label={`Sub, already had on ${dayName(sub.date, 'dddd')}`}
            value={pounds(-sub.amount_pence)}
            onRemove={office && !sub.taken_pence && (() => remove(sub.id))}
          />
        ))}
        <Amount
          bold
          label={gross >= off ? 'Left to pay' : 'To come off later pay'}
          value={pounds(Math.abs(gross - off))}
        />
      </Card>
    )
  );
};

/** A week's lines in words and, for those who may see the money, where it has got to. */
export const WeekPay = ({ sheet, unsent }) => {
  const office = isOffice(useMe());
  const { remove } = useExtraActions();
  const isExtra = (line) => line.kind === 'extra';
  const parts = partsOf(withoutPaidCounts(sheet.lines).filter((line) => !isExtra(line)));
  const extras = sortBy(sheet.lines.filter(isExtra), (line) => line.date);
  const stages = sheet.pay ? whereItStands(sheet) : [];
  const unpriced = sheet.lines.some(isUnpricedLine);
  return (
    <>
      {parts.length + extras.length > 0 && (
        <Card>
          {describeParts(sheet.pay ? parts : parts.map(withoutMoney)).map((amount) => (
            <Amount key={JSON.stringify(amount)} {...amount} />
          ))}
          {extras.map((line) => (
            <Removable
              key={line.source_id}
              name={line.description}
              message="If a pay run has taken it, the next one takes it back."
              onRemove={office && (() => remove(line.source_id))}
              {...describePart(line)}
            />
          ))}
          {sheet.pay && (
            <Total>
              <Amount
                bold
                label="Before tax"
                detail={unpriced && 'Hours with no rate are not in this'}
                value={unpriced && !sheet.pay_pence ? 'unpriced' : pounds(sheet.pay_pence)}
              />
            </Total>
          )}
          {unsent && <Small>Hours still on this phone are priced once they are sent.</Small>}
        </Card>
      )}
      {stages.length > 0 && (
        <Card>
          {stages.map((row) => (
            <Amount key={row.label} {...row} />
          ))}
        </Card>
      )}
      {sheet.pay && <Deductions sheet={sheet} office={office} />}
      {Boolean(sheet.pay && acrossWeeks(sheet)) && <Small centred>Over all weeks: {acrossWeeks(sheet)}.</Small>}
    </>
  );
};

const Total = styled.View`
  padding-top: 10px;
  border-top-width: 1px;
  border-top-color: ${colours.line};
`;
