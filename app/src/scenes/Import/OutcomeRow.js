import { Chip } from '../../components/Chip';
import { Choices } from '../../components/Choices';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Small } from '../../components/Type';
import { dotted } from '../../utils/format';
import { OUTCOMES, WORDING } from './wording';

/** A row with a `question` has its answers beneath it. */
export const OutcomeRow = ({ kind, row, title, outcome, details, notes, question, answer, onAnswer }) => {
  const isProblem = outcome === 'problem';
  const sentences = new Set([...(question ? [question] : []), ...(isProblem ? details : notes)]);
  return (
    <Column $gap={6}>
      <ListRow
        title={title ?? `Row ${row}`}
        detail={dotted(title && `Row ${row}`, ...(isProblem ? [] : details))}
        end={<Chip {...OUTCOMES[outcome]} />}
      >
        {[...sentences].map((sentence) => (
          <Small key={sentence} bold tone={isProblem ? 'danger' : 'text'}>
            {sentence}
          </Small>
        ))}
      </ListRow>
      {Boolean(question) && (
        <Choices label={question} options={WORDING[kind].answers} value={answer} onChange={onAnswer} />
      )}
    </Column>
  );
};
