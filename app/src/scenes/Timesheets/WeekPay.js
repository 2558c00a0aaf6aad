import { Trash2 } from 'lucide-react-native';
import styled from 'styled-components/native';
import { sortBy } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { londonDate } from '../../../../rules/basics/time.js';
import { isUnpricedLine, isWork } from '../../../../rules/pay/lines.js';
import { partsOf } from '../../../../rules/payroll/run.js';
import { IconButton } from '../../components/IconButton';
import { Across, Card, Grow } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { Small } from '../../components/Type';
import { useAction } from '../../components/useAction';
import { useMe } from '../../queries/core';
import { useExtraActions } from '../../queries/pay';
import { dayName, dotted } from '../../utils/format';
import { describePart } from '../../utils/payWords';
import { colours } from '../../utils/theme';
import { Amount } from '../Jobs/Amount';

const signed = (pence, more, less) => pence !== 0 && { label: pence > 0 ? more : less, value: pounds(pence) };

const runsInWords = (runs) => {
  if (runs.length === 1)
    return `In pay run ${runs[0].number}, made ${dayName(londonDate(runs[0].created_at), 'D MMM')}`;
  return runs.length ? `In pay runs ${runs.map((run) => run.number).join(' and ')}` : 'In a pay run';
};

const whereItStands = ({ pay, runs }) =>
  [
    pay.in_runs_pence !== 0 && { label: runsInWords(runs), value: pounds(pay.in_runs_pence) },
    signed(pay.due_pence, 'Approved, in the next run', 'To come off the next run'),
    signed(pay.waiting_pence, 'Waiting to be checked', 'Waiting to be checked'),
  ].filter(Boolean);

const acrossWeeks = ({ outstanding: { due_pence: due, back_pence: back } }) =>
  dotted(due > 0 && `${pounds(due)} is approved and still to come`, back < 0 && `${pounds(-back)} is to be taken back`);

const Extra = ({ line, removable }) => {
  const { remove } = useExtraActions();
  const message = 'If a pay run has taken it, the next one takes it back.';
  const [confirm] = useAction(
    async () =>
      (await ask({ title: `Remove ${line.description}?`, message, yes: 'Remove', danger: true })) &&
      remove(line.source_id),
  );
  return (
    <Across $gap={0}>
      <Grow>
        <Amount {...describePart(line)} />
      </Grow>
      {removable && <IconButton Icon={Trash2} label={`Remove ${line.description}`} tone="danger" onPress={confirm} />}
    </Across>
  );
};

/** A week's lines in words and, for those who may see the money, where it has got to. */
export const WeekPay = ({ sheet, unsent }) => {
  const office = isOffice(useMe());
  const parts = partsOf(sheet.lines.filter((line) => line.kind !== 'extra'));
  const extras = sortBy(
    sheet.lines.filter((line) => line.kind === 'extra'),
    (line) => line.date,
  );
  const amountOf = (part) => (
    <Amount
      key={JSON.stringify(part)}
      {...describePart(sheet.pay ? part : { ...part, pence: undefined, rate_pence: undefined })}
    />
  );
  const stages = sheet.pay ? whereItStands(sheet) : [];
  const unpriced = sheet.lines.some(isUnpricedLine);
  return (
    <>
      {parts.length + extras.length > 0 && (
        <Card>
          {parts.filter(isWork).map(amountOf)}
          {extras.map((line) => (
            <Extra key={line.source_id} line={line} removable={office} />
          ))}
          {parts.filter((part) => !isWork(part)).map(amountOf)}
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
      {Boolean(sheet.pay && acrossWeeks(sheet)) && <Small centred>Over all weeks: {acrossWeeks(sheet)}.</Small>}
    </>
  );
};

const Total = styled.View`
  padding-top: 10px;
  border-top-width: 1px;
  border-top-color: ${colours.line};
`;
