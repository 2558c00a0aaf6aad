import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../../rules/basics/money.js';
import { londonDate } from '../../../../rules/basics/time.js';
import { lineTotal, QUOTE_MOVES } from '../../../../rules/jobs/quotes.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Across, Card, Grow } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { Heading, Small } from '../../components/Type';
import { useQuoteActions } from '../../queries/quotes';
import { fullDate, inWords } from '../../utils/format';
import { Amount } from './Amount';

const TONES = { sent: 'warn', accepted: 'good', rejected: 'danger' };

const questionsAbout = (job, quote) => {
  const agreed = job.agreed_value_pence;
  const valueStays = agreed !== null && `The agreed value stays at ${pounds(agreed)}.`;
  return {
    accepted: {
      title: `Accept quote ${quote.version}?`,
      message: agreed === null && `The agreed value becomes ${pounds(quote.total_pence)}.`,
      yes: 'Accept',
    },
    rejected: {
      title: `Reject quote ${quote.version}?`,
      message: (quote.status === 'accepted' && valueStays) || 'You can still revise it as a new version.',
      yes: 'Reject',
      danger: true,
    },
  };
};

const offerNewValue = ({ agreed_value_pence: agreed }, { total_pence: total }) =>
  agreed !== null &&
  agreed !== total &&
  ask({
    title: 'Update the agreed value?',
    message: 'Profit is worked out from the agreed value.',
    yes: `Change it to ${pounds(total)}`,
    no: `Keep ${pounds(agreed)}`,
  });

export const QuoteCard = ({ job, quote, mayAccept }) => {
  const navigation = useNavigation();
  const { mark } = useQuoteActions(job.id);
  const moves = QUOTE_MOVES[quote.status].filter((status) => mayAccept || status !== 'accepted');
  const isDraft = quote.status === 'draft';
  const confirmMark = async (status) => {
    const question = questionsAbout(job, quote)[status];
    if (question && !(await ask(question))) return;
    const replaceValue = status === 'accepted' && (await offerNewValue(job, quote));
    if (replaceValue !== null) await mark(quote, status, replaceValue);
  };

  return (
    <Card role="group" aria-label={`Quote ${quote.version}`}>
      <Across>
        <Grow>
          <Heading>Quote {quote.version}</Heading>
          {Boolean(quote.sent_at) && <Small>Sent {fullDate(londonDate(quote.sent_at))}</Small>}
        </Grow>
        <Chip label={inWords(quote.status)} tone={TONES[quote.status]} />
      </Across>
      {quote.lines.map((line) => (
        <Amount
          key={line.id}
          label={line.description}
          detail={`${line.qty} × ${pounds(line.unit_pence)}`}
          value={pounds(lineTotal(line))}
        />
      ))}
      <Amount bold label="Total" value={pounds(quote.total_pence)} />
      {quote.status === 'accepted' && quote.total_pence !== job.agreed_value_pence && (
        <Banner message="The agreed value is not this total. Profit is worked out from the agreed value." />
      )}
      <Across $wrap $gap={8}>
        {moves.map((status) => (
          <Button
            key={status}
            grow
            label={`Mark ${status}`}
            look={status === 'accepted' ? 'primary' : 'secondary'}
            onPress={() => confirmMark(status)}
          />
        ))}
        <Button
          grow
          look="secondary"
          label={isDraft ? 'Edit draft' : 'Revise'}
          onPress={() => navigation.navigate('QuoteForm', { jobId: job.id, [isDraft ? 'id' : 'copyOf']: quote.id })}
        />
      </Across>
    </Card>
  );
};
