import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { Small } from '../../components/Type';
import { dotted } from '../../utils/format';
import { OUTCOMES } from './wording';

export const OutcomeRow = ({ row, title, outcome, details, notes }) => {
  const isProblem = outcome === 'problem';
  return (
    <ListRow
      title={title ?? `Row ${row}`}
      detail={dotted(title && `Row ${row}`, ...(isProblem ? [] : details))}
      end={<Chip {...OUTCOMES[outcome]} />}
    >
      {(isProblem ? details : notes).map((sentence) => (
        <Small key={sentence} bold tone={isProblem ? 'danger' : 'text'}>
          {sentence}
        </Small>
      ))}
    </ListRow>
  );
};
