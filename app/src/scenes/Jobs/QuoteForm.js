import { pick } from '../../../../rules/basics/collections.js';
import { newQuote, quoteChange } from '../../../../rules/jobs/quoteSchemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { FormScreen } from '../../components/form/FormScreen';
import { useDraft } from '../../queries/drafts';
import { useQuoteActions, useQuotes } from '../../queries/quotes';
import { QuoteLines } from './QuoteLines';

const FIRST_LINE = { id: 'first', qty: 1 };

const linesOf = (quote) => quote.lines.map((line) => pick(line, ['id', 'description', 'qty', 'unit_pence']));

/** `id` edits a draft. `copyOf` starts a new version from another quote's lines. */
export const QuoteForm = ({ route }) => {
  const { jobId, id, copyOf } = route.params;
  const { save } = useQuoteActions(jobId);
  const draft = useDraft(`quote/${id ?? copyOf ?? jobId}`);
  const quotes = useQuotes(jobId);
  if (!draft) return null;
  return (
    <EditOrCreate query={quotes} id={id ?? copyOf} find>
      {(quote) => (
        <FormScreen
          title={id ? `Quote ${quote.version}` : 'New quote'}
          schema={id ? quoteChange : newQuote}
          initial={{ lines: quote ? linesOf(quote) : [FIRST_LINE] }}
          draft={draft}
          onSave={(values) => save(id && quote, values)}
        >
          <QuoteLines />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
