import { useState } from 'react';
import { sortBy } from '../../../../rules/basics/collections.js';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Heading, Small } from '../../components/Type';
import { useImportPreview } from '../../queries/imports';
import { Columns } from './Columns';
import { Confirm } from './Confirm';
import { OutcomeRow } from './OutcomeRow';
import { OUTCOMES, summaryOf, WORDING } from './wording';

// What needs a look comes first, so that it is not lost among thousands of rows. A row that is answered stays where it was.
const inOrderOfInterest = (rows) =>
  sortBy(
    rows,
    (row) => (row.question ? row.row : Infinity),
    (row) => row.outcome !== 'problem',
    (row) => !row.notes.length,
    (row) => Object.keys(OUTCOMES).indexOf(row.outcome),
  );

export const Preview = ({ kind, source, onStartAgain, onImported }) => {
  const [choices, setChoices] = useState({ answers: {} });
  const query = useImportPreview(kind, source, choices);
  const choose = (more) => setChoices({ ...choices, ...more });

  const header = (preview) => (
    <>
      <Small>{source.name}</Small>
      {!preview.layout.error && <Heading>{summaryOf(preview)}</Heading>}
      <Columns kind={kind} layout={preview.layout} choices={choices} onChoose={choose} />
      {preview.notes.map((note) => (
        <Banner key={note} message={note} />
      ))}
      {!preview.layout.error && (
        <Confirm
          kind={kind}
          source={source}
          query={query}
          choices={choices}
          onChoose={choose}
          onImported={onImported}
        />
      )}
    </>
  );

  const rowsOf = (preview) => (
    <PagedList
      list={query}
      rows={inOrderOfInterest(preview.rows)}
      keyExtractor={(row) => String(row.row)}
      header={header(preview)}
      renderRow={(row) => (
        <OutcomeRow
          {...row}
          kind={kind}
          answer={choices.answers[row.row]}
          onAnswer={(answer) => choose({ answers: { ...choices.answers, [row.row]: answer } })}
        />
      )}
      empty={{ title: 'The rows will appear once the columns are matched' }}
    />
  );

  return (
    <Screen list title={WORDING[kind].title} action={{ label: 'Start again', onPress: onStartAgain }}>
      {[413, 422].includes(query.error?.status) ? (
        <EmptyState
          title="This cannot be imported"
          message={query.error.message}
          action={{ label: 'Choose something else', onPress: onStartAgain }}
        />
      ) : (
        <Loaded query={query}>{rowsOf}</Loaded>
      )}
    </Screen>
  );
};
