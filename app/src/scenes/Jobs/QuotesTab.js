import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { useQuotes } from '../../queries/quotes';
import { JobStage } from './JobStage';
import { QuoteCard } from './QuoteCard';

export const QuotesTab = ({ job }) => {
  const navigation = useNavigation();
  const quotes = useQuotes(job.id);
  const hasAccepted = quotes.rows.some((quote) => quote.status === 'accepted');
  return (
    <>
      <JobStage job={job} />
      <Loaded query={quotes}>
        {() =>
          quotes.rows.length ? (
            quotes.rows.map((quote) => <QuoteCard key={quote.id} job={job} quote={quote} mayAccept={!hasAccepted} />)
          ) : (
            <EmptyState title="No quotes yet" message="Accepting a quote wins the job and sets its agreed value." />
          )
        }
      </Loaded>
      <Button
        label="Add a quote"
        look={quotes.rows.length ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('QuoteForm', { jobId: job.id })}
      />
    </>
  );
};
