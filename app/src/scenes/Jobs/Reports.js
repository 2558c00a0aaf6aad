import { useState } from 'react';
import { pounds } from '../../../../rules/basics/money.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Body, Heading, Small } from '../../components/Type';
import { useProfitReport } from '../../queries/costs';
import { dotted, fullDate, inWords } from '../../utils/format';
import { useWide } from '../../utils/useWide';
import { ifWonText, marginText, poundsOrDash, profitTone } from './profitText';
import { ReportDates } from './ReportDates';
import { ReportLine } from './ReportLine';

const RESULTS = [
  { label: 'Profit', width: 84, text: (job) => poundsOrDash(job.profit_pence) },
  { label: 'Margin', width: 52, text: marginText, tone: profitTone },
];

const WORKINGS = [
  { label: 'Agreed value', width: 110, text: (job) => poundsOrDash(job.agreed_value_pence) },
  { label: 'Labour', width: 110, text: (job) => pounds(job.labour_pence) },
  { label: 'Other costs', width: 110, text: (job) => pounds(job.cost_pence - job.labour_pence) },
];

const WIDE_COLUMNS = [...WORKINGS, ...RESULTS.map((column) => ({ ...column, width: column.width + 26 }))];

const APART = {
  unpriced: 'Some hours have no rate',
  not_won: 'Not won',
  not_started: 'No approved hours or costs yet',
};

const scopeOf = ({ from, to }) =>
  ['Jobs with hours or costs', from && `from ${fullDate(from)}`, to && `to ${fullDate(to)}`].filter(Boolean).join(' ');

export const Reports = ({ navigation }) => {
  const [dates, setDates] = useState({});
  const report = useProfitReport(dates);
  const columns = useWide() ? WIDE_COLUMNS : RESULTS;
  const isFiltered = Boolean(dates.from || dates.to);

  const header = (
    <>
      <ReportDates dates={dates} onChange={setDates} />
      {isFiltered && <Small>{scopeOf(dates)}. Figures are for the whole job.</Small>}
      <ReportLine
        title={<Small bold>Job</Small>}
        columns={columns}
        renderCell={(column) => <Small bold>{column.label}</Small>}
      />
    </>
  );

  const headingOver = (job) =>
    report.rows.find((other) => other.standing === job.standing) === job && APART[job.standing];

  const renderRow = (job) => (
    <>
      {Boolean(headingOver(job)) && <Heading>{headingOver(job)}</Heading>}
      <ReportLine
        title={<Body bold>{siteName(job.site_address)}</Body>}
        columns={columns}
        onPress={() => navigation.navigate('Job', { id: job.id, tab: 'costs' })}
        renderCell={({ text, tone }) => (
          <Small bold={Boolean(tone)} tone={tone?.(job) ?? 'text'}>
            {text(job)}
          </Small>
        )}
      >
        <Small>{dotted(job.ref, inWords(job.stage), job.archived && 'archived')}</Small>
        {Boolean(ifWonText(job)) && <Small>{ifWonText(job)}</Small>}
        {job.unpriced_minutes > 0 && (
          <Small tone="warn">{hoursAndMinutes(job.unpriced_minutes)} hours unpriced, so profit is too high</Small>
        )}
        {job.unapproved_minutes > 0 && (
          <Small tone="warn">{hoursAndMinutes(job.unapproved_minutes)} hours unapproved</Small>
        )}
      </ReportLine>
    </>
  );

  return (
    <Screen list wide title="Reports">
      <PagedList
        list={report}
        header={header}
        renderRow={renderRow}
        empty={
          isFiltered
            ? { title: 'No job had hours or costs on those dates' }
            : { title: 'No jobs yet', message: 'Add one in Jobs.' }
        }
      />
    </Screen>
  );
};
