import { useState } from 'react';
import { addDays, today } from '../../../../rules/basics/time.js';
import { reportDates } from '../../../../rules/jobs/costSchemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Choices } from '../../components/Choices';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { InlineForm } from '../../components/form/InlineForm';
import { optionsFrom } from '../../utils/format';

const firstOfMonth = (date) => `${date.slice(0, 8)}01`;
const monthOf = (date) => ({
  from: firstOfMonth(date),
  to: addDays(firstOfMonth(addDays(firstOfMonth(date), 31)), -1),
});

const PERIODS = {
  all_time: () => ({}),
  this_month: () => monthOf(today()),
  last_month: () => monthOf(addDays(firstOfMonth(today()), -1)),
};

const OPTIONS = optionsFrom([...Object.keys(PERIODS), 'choose_dates']);

export const ReportDates = ({ dates, onChange }) => {
  const [period, setPeriod] = useState('all_time');
  const [typing, setTyping] = useState(false);
  const show = (chosen, range) => {
    setPeriod(chosen);
    setTyping(false);
    onChange(range);
  };
  return (
    <>
      <Choices
        label="Dates"
        options={OPTIONS}
        value={period}
        onChange={(next) => (PERIODS[next] ? show(next, PERIODS[next]()) : setTyping(true))}
      />
      {typing && (
        <BottomSheet title="Choose dates" onClose={() => setTyping(false)}>
          <InlineForm
            schema={reportDates}
            initial={dates}
            onSave={(range) => show('choose_dates', range)}
            submitLabel="Show jobs"
          >
            <DateRangeFields />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};
