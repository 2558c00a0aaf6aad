import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across, Card } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Small, Strong } from '../../components/Type';
import { shareCisCsv, useCisSummary } from '../../queries/cis';
import { PDF_ACTION, sharePdf } from '../../services/device/pdf';
import { counted } from '../../utils/format';
import { Figures } from './Figures';
import { shareStatements } from './statement';
import { SubcontractorCard } from './SubcontractorCard';
import { summaryPage } from './summaryPage';
import { dueNotice, fileName, NIL_MONTH, ROUNDING } from './wording';

export const SummaryTab = ({ date }) => {
  const { data: summary, error, refetch } = useCisSummary(date);
  const rows = summary?.rows ?? [];
  // Fetched again, so that figures left on screen by a lost connection never reach paper.
  const fresh = async () => (await refetch({ throwOnError: true })).data;
  const exportPdf = () => fresh().then((data) => sharePdf({ name: fileName(data), html: summaryPage(data) }));
  const exportStatements = (userId) =>
    fresh().then((data) =>
      shareStatements(
        data,
        data.rows.filter((row) => !userId || row.user_id === userId),
      ),
    );

  const header = summary && (
    <>
      <Banner tone="plain" message={dueNotice(summary)} />
      {rows.length > 0 && (
        <Card role="group" aria-label="Total" $gap={8}>
          <Strong>Total for {counted(rows.length, 'subcontractor')}</Strong>
          <Figures of={summary.totals} />
        </Card>
      )}
      <Across $wrap>
        <Button grow label={PDF_ACTION} look="secondary" onPress={exportPdf} />
        <Button grow label="Export CSV" look="secondary" onPress={() => shareCisCsv(fileName(summary), date)} />
        {rows.length > 0 && (
          <Button grow label="Statements, a page each" look="secondary" onPress={() => exportStatements()} />
        )}
      </Across>
      {rows.length > 0 && !summary.contractor.employer_reference && (
        <Banner message="Statements need your employer’s tax reference. An admin can add it under Settings, Company details." />
      )}
    </>
  );

  return (
    <PagedList
      key={date}
      list={{ data: summary, rows, error, refetch }}
      header={header}
      keyExtractor={(row) => row.user_id}
      renderRow={(row) => <SubcontractorCard row={row} onStatement={() => exportStatements(row.user_id)} />}
      empty={{ title: NIL_MONTH, message: 'Tap + to record a payment.' }}
      ListFooterComponent={rows.length ? <Small>{ROUNDING}</Small> : null}
    />
  );
};
