import { pounds } from '../../../../rules/basics/money.js';
import { needsVerificationNumber } from '../../../../rules/cis/cis.js';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Across, Card } from '../../components/Layout';
import { Small, Strong } from '../../components/Type';
import { Figures } from './Figures';
import { ratesOf, wholePounds } from './wording';

export const SubcontractorCard = ({ row, onStatement }) => (
  <Card role="group" aria-label={row.name} $gap={8}>
    <Across $spread $wrap $gap={4}>
      <Strong>{row.name}</Strong>
      {row.utr ? <Small selectable>UTR {row.utr}</Small> : <Chip label="No UTR" tone="warn" />}
    </Across>
    {needsVerificationNumber(row) && (
      <Small selectable tone={row.verification_number ? 'muted' : 'warn'}>
        Verification number: {row.verification_number ?? 'none in Workforce'}
      </Small>
    )}
    <Figures of={row} rate={ratesOf(row)} />
    <Small>
      For the return: {wholePounds(row.return_gross_pence)} gross, {wholePounds(row.return_materials_pence)} materials,{' '}
      {pounds(row.deduction_pence)} deducted
    </Small>
    <Button look="quiet" label="Their statement" onPress={onStatement} />
  </Card>
);
