import { useEffect, useState } from 'react';
import { Small } from '../Type';
import { CalendarPicker } from './CalendarPicker';
import { useFormState } from './context';
import { Field } from './Field';

/** The form's `from` and `to`: typed, or tapped one after the other in a calendar. */
export const DateRangeFields = ({ fromLabel = 'First day', toLabel = 'Last day', toHint, kind = 'date', onChange }) => {
  const { values, change } = useFormState();
  const { from, to } = values;
  useEffect(() => {
    onChange?.({ from, to });
    // Only for new dates: `onChange` is new each time.
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [from, to]);
  // { end, month }: which end the next tap sets, and the month that the calendar opened at.
  const [picking, setPicking] = useState(null);
  const toggle = (end) => () => setPicking(picking?.end === end ? null : { end, month: values[end] ?? from });

  const pick = (date) => {
    if (picking.end === 'to' && !(date < from)) {
      change('to', date);
      return setPicking(null);
    }
    change('from', date);
    if (to < date) change('to', date);
    return setPicking({ ...picking, end: 'to' });
  };

  return (
    <>
      <Field name="from" label={fromLabel} kind={kind} onCalendar={toggle('from')} />
      <Field name="to" label={toLabel} kind={kind} hint={toHint} onCalendar={toggle('to')} />
      {picking && <Small bold>{picking.end === 'from' ? 'Tap the first day.' : 'Tap the last day.'}</Small>}
      {picking && <CalendarPicker month={picking.month} from={from} to={to} onPick={pick} />}
    </>
  );
};
