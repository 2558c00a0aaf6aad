import { pence } from '../../../../rules/basics/fields.js';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { deductionFor } from '../../../../rules/cis/cis.js';
import { Banner } from '../../components/Banner';
import { useFormState } from '../../components/form/context';
import { Card } from '../../components/Layout';
import { Small } from '../../components/Type';
import { Figures } from './Figures';

/** What the payment form will record, worked out by the server's own rule. */
export const DeductionPreview = ({ person, rate }) => {
  const { values } = useFormState();

  const amounts = { gross_pence: values.gross_pence, materials_pence: values.materials_pence ?? 0 };
  if (!person || !pence.safeParse(amounts.gross_pence).success)
    return <Small>Choose who was paid and type the gross to see the deduction.</Small>;

  const refusal = refusalOf(() => deductionFor(person, amounts, rate));
  if (refusal) return <Banner message={refusal.message} />;
  const deduction = deductionFor(person, amounts, rate);
  return (
    <Card role="group" aria-label="To be recorded" aria-live="polite">
      <Figures of={{ ...amounts, ...deduction }} rate={`${deduction.rate_pct}%`} />
      {!person.utr && (
        <Small>{person.name} has no UTR in Workforce, so this payment will be recorded without one.</Small>
      )}
    </Card>
  );
};
