import { pounds } from '../../../../rules/basics/money.js';
import { Across, Column } from '../../components/Layout';
import { Body } from '../../components/Type';

/** The four amounts of a payment, a subcontractor's month or the whole month. */
export const Figures = ({ of, rate }) => {
  const lines = [
    ['Gross', of.gross_pence],
    ['Materials', of.materials_pence],
    [rate ? `Deduction at ${rate}` : 'Deduction', of.deduction_pence],
    ['Net', of.net_pence],
  ];
  return (
    <Column $gap={4}>
      {lines.map(([label, pence]) => (
        <Across key={label} $spread $wrap>
          <Body bold={label === 'Net'}>{label}</Body>
          <Body bold={label === 'Net'}>{pounds(pence)}</Body>
        </Across>
      ))}
    </Column>
  );
};
