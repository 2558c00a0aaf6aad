import { quoteChange } from '../../../../rules/jobs/quoteSchemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { FormScreen } from '../../components/form/FormScreen';
import { useQuoteActions, useQuotes } from '../../queries/quotes';
import { QuoteLines } from './QuoteLines';

const FIRST_LINE = { id: 'first', qty: 1 };

/** `id` edits a draft. `copyOf` starts a new version from another quote's lines. */
export const QuoteForm = ({ route }) => {
  const { jobId, id, copyOf } = route.params;
  const { save } = useQuoteActions(jobId);
  return (
    <EditOrCreate query={useQuotes(jobId)} id={id ?? copyOf} find>
      {(quote) => (
        <FormScreen
          title={id ? `Quote ${quote.version}` : 'New quote'}
          schema={quoteChange}
          initial={{ lines: quote?.lines ?? [FIRST_LINE] }}
          onSave={(values) => save(id, values)}
        >
          <QuoteLines />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
