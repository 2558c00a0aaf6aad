import { useState } from 'react';
import { today, weekStart } from '../../../../rules/basics/time.js';
import { clientHoursRange } from '../../../../rules/hours/schemas.js';
import { clientHoursName } from '../../../../rules/payroll/fileNames.js';
import { Button } from '../../components/Button';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { InlineForm } from '../../components/form/InlineForm';
import { Across, Card } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMe } from '../../queries/core';
import { shareClientHours, useClientHours } from '../../queries/entries';
import { PDF_ACTION, sharePdf } from '../../services/device/pdf';
import { timesOf } from '../../utils/entryWords';
import { dayName, dotted } from '../../utils/format';
import { Amount } from '../Jobs/Amount';
import { clientHoursPage, daysOf, hoursOf } from './clientHoursPage';

const Day = ({ date, shifts }) => (
  <Card $gap={6}>
    <Amount bold label={dayName(date, 'dddd D MMM')} value={hoursOf(shifts)} />
    {shifts.map((shift) => (
      <Amount
        key={shift.id}
        label={shift.user_name}
        detail={dotted(timesOf(shift), shift.status === 'approved' ? 'approved' : 'not approved yet')}
        value={hoursOf([shift])}
      />
    ))}
  </Card>
);

/** Who was on a job between two dates, to share with its client. Params: `jobId`. */
export const ClientHours = ({ route }) => {
  const { jobId } = route.params;
  const { company } = useMe();
  const [range, setRange] = useState({ from: weekStart(today()), to: today() });
  const query = useClientHours(jobId, range);
  const hours = query.data;
  const header = (
    <>
      <InlineForm
        schema={clientHoursRange}
        initial={range}
        onSave={({ from, to }) => setRange({ from, to })}
        submitLabel="Show these dates"
      >
        <DateRangeFields />
      </InlineForm>
      {hours?.shifts.length > 0 && (
        <>
          <Amount bold label="Hours on site" value={hoursOf(hours.shifts)} />
          <Across $wrap>
            <Button
              grow
              look="secondary"
              label={PDF_ACTION}
              onPress={() => sharePdf({ name: clientHoursName(hours), html: clientHoursPage(hours, company.name) })}
            />
            <Button grow look="secondary" label="CSV" onPress={() => shareClientHours(jobId, hours)} />
          </Across>
        </>
      )}
    </>
  );
  return (
    <Screen list title="Hours for the client">
      <PagedList
        list={query}
        rows={hours ? daysOf(hours).map(([date, shifts]) => ({ id: date, shifts })) : []}
        header={header}
        empty={{ title: 'Nobody worked here in those dates' }}
        renderRow={(day) => <Day date={day.id} shifts={day.shifts} />}
      />
    </Screen>
  );
};
