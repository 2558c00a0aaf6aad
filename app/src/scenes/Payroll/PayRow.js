import { StyleSheet, View } from 'react-native';
import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { withoutPaidCounts } from '../../../../rules/pay/lines.js';
import { Card } from '../../components/Layout';
import { Body, Heading, Small, Tiny } from '../../components/Type';
import { dotted } from '../../utils/format';
import { describeParts } from '../../utils/payWords';
import { colours } from '../../utils/theme';
import { Amount } from '../Jobs/Amount';
import { unpaidDaysOf, warningsOf } from './runWords';

const less = (pence) => (pence ? pounds(-pence) : '');

const FIGURES = {
  Gross: (row) => pounds(row.pay_pence),
  'CIS deduction': (row) => less(row.deduction_pence),
  Subs: (row) => less(row.subs_pence),
  'Left to pay': (row) => pounds(row.to_pay_pence ?? row.pay_pence),
};

/** A run of format 1 has no parts. Days off that are not paid are listed by their dates instead. */
const amountsOf = (row) => {
  if (row.parts)
    return describeParts(
      withoutPaidCounts(row.parts).filter((part) => part.kind !== 'absence' || !row.unpaid_days?.length),
    );
  const hours = {
    label: `${hoursAndMinutes(row.minutes)} hours`,
    value: row.rates_pence.map(pounds).join(' and ') || 'no rate',
  };
  return [
    hours,
    ...(row.corrections_pence ? [{ label: 'Of which corrections', value: pounds(row.corrections_pence) }] : []),
  ];
};

const Notes = ({ row }) => (
  <>
    {unpaidDaysOf(row).map((words) => (
      <Small key={words}>{words}</Small>
    ))}
    {warningsOf(row).map((words) => (
      <Small key={words} bold tone="warn">
        {words}
      </Small>
    ))}
  </>
);

export const PayCard = ({ row }) => (
  <Card role="group" aria-label={row.name} $gap={4}>
    <Amount bold label={row.name} value={pounds(row.pay_pence)} />
    {amountsOf(row).map((amount) => (
      <Amount key={JSON.stringify(amount)} {...amount} />
    ))}
    {(row.deduction_pence > 0 || row.subs_pence > 0) &&
      Object.entries(FIGURES)
        .slice(1)
        .map(([label, show]) => Boolean(show(row)) && <Amount key={label} label={label} value={show(row)} />)}
    <Notes row={row} />
  </Card>
);

export const TableHeads = ({ name }) => (
  <View style={[styles.row, styles.heads]}>
    <Heading style={styles.parts}>{name}</Heading>
    {Object.keys(FIGURES).map((label) => (
      <Tiny key={label} aria-hidden style={styles.figure}>
        {label}
      </Tiny>
    ))}
  </View>
);

export const TableRow = ({ row }) => (
  <View role="group" aria-label={row.name} style={styles.row}>
    <Body bold style={styles.name}>
      {row.name}
    </Body>
    <View style={styles.parts}>
      <Small tone="text">{dotted(...amountsOf(row).map(({ label, value }) => `${label}: ${value}`))}</Small>
      <Notes row={row} />
    </View>
    {Object.entries(FIGURES).map(([label, show]) => (
      <View key={label} accessible role="group" aria-label={`${label}, ${show(row) || 'none'}`}>
        <Body bold={label === 'Left to pay'} style={styles.figure}>
          {show(row)}
        </Body>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingVertical: 4, borderBottomWidth: 1, borderBottomColor: colours.line },
  heads: { paddingTop: 16, alignItems: 'flex-end' },
  name: { width: 150 },
  parts: { flex: 1, minWidth: 0 },
  figure: { width: 88, textAlign: 'right' },
});
