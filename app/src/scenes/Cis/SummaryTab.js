import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Across, Card } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { OutOfDate } from '../../components/OutOfDate';
import { Small, Strong } from '../../components/Type';
import { shareCisCsv, useCisSummary } from '../../queries/cis';
import { PDF_ACTION, sharePdf } from '../../services/device/pdf';
import { counted } from '../../utils/format';
import { Figures } from './Figures';
import { SubcontractorCard } from './SubcontractorCard';
import { summaryPage } from './summaryPage';
import { dueNotice, fileName, NIL_MONTH, ROUNDING } from './wording';

export const SummaryTab = ({ date }) => {
  const query = useCisSummary(date);
  // Fetched again, so that figures left on screen by a lost connection never reach paper.
  const exportPdf = async () => {
    const { data } = await query.refetch({ throwOnError: true });
    await sharePdf({ name: fileName(data), html: summaryPage(data) });
  };
  return (
    <Loaded query={query}>
      {(summary) => (
        <>
          <OutOfDate query={query} />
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
          </Across>
          {summary.rows.map((row) => (
            <SubcontractorCard key={row.user_id} row={row} />
          ))}
          {summary.rows.length > 0 && <Small>{ROUNDING}</Small>}
        </>
      )}
    </Loaded>
  );
};
