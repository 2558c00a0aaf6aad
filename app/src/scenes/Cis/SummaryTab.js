import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Across, Card } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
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
  const query = useCisSummary(date);
  // Fetched again, so that figures left on screen by a lost connection never reach paper.
  const fresh = async () => (await query.refetch({ throwOnError: true })).data;
  const exportPdf = () => fresh().then((data) => sharePdf({ name: fileName(data), html: summaryPage(data) }));
  const exportStatements = (userId) =>
    fresh().then((data) =>
      shareStatements(
        data,
        data.rows.filter((row) => !userId || row.user_id === userId),
      ),
    );

  return (
    <Loaded query={query}>
      {(summary) => (
        <>
          <Banner tone="plain" message={dueNotice(summary)} />
          {summary.rows.length ? (
            <Card role="group" aria-label="Total" $gap={8}>
              <Strong>Total for {counted(summary.rows.length, 'subcontractor')}</Strong>
              <Figures of={summary.totals} />
            </Card>
          ) : (
            <EmptyState title={NIL_MONTH} message="Tap + to record a payment." />
          )}
          <Across $wrap>
            <Button grow label={PDF_ACTION} look="secondary" onPress={exportPdf} />
            <Button grow label="Export CSV" look="secondary" onPress={() => shareCisCsv(fileName(summary), date)} />
            {summary.rows.length > 0 && (
              <Button grow label="Statements, a page each" look="secondary" onPress={() => exportStatements()} />
            )}
          </Across>
          {summary.rows.length > 0 && !summary.contractor.employer_reference && (
            <Banner message="Statements need your employer’s tax reference. An admin can add it under Settings, Company details." />
          )}
          {summary.rows.map((row) => (
            <SubcontractorCard key={row.user_id} row={row} onStatement={() => exportStatements(row.user_id)} />
          ))}
          {summary.rows.length > 0 && <Small>{ROUNDING}</Small>}
        </>
      )}
    </Loaded>
  );
};
