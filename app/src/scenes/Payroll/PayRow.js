import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { ListRow } from '../../components/ListRow';
import { Small, Strong } from '../../components/Type';
import { dotted } from '../../utils/format';

export const PayRow = ({ row }) => (
  <ListRow
    title={row.name}
    detail={dotted(
      `${hoursAndMinutes(row.minutes)} hours`,
      row.rates_pence.map(pounds).join(' and ') || 'no rate',
      row.cis_status !== 'none' && 'CIS',
    )}
    end={<Strong>{pounds(row.pay_pence)}</Strong>}
  >
    {Boolean(row.corrections_pence) && (
      <Small tone="warn">Includes {pounds(row.corrections_pence)} of corrections to earlier runs</Small>
    )}
  </ListRow>
);
