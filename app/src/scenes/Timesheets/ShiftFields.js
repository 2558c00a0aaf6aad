import { useState } from 'react';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { hoursAndMinutes, toMs } from '../../../../rules/basics/time.js';
import { readTime } from '../../../../rules/basics/typed.js';
import { LONG_SHIFT } from '../../../../rules/hours/flags.js';
import { workedMinutes } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFormState } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { KINDS } from '../../components/form/kinds';
import { timesOf } from '../../utils/entryWords';
import { readShift } from './shiftTimes';

const QUARTER = 15;
const MINUTES_IN_A_DAY = 1440;

const nextQuarter = (minutes, direction) =>
  (direction > 0 ? Math.floor(minutes / QUARTER) + 1 : Math.ceil(minutes / QUARTER) - 1) * QUARTER;

const timeKind = (usual) => ({
  input: { ...KINDS.time.input, selectTextOnFocus: true },
  step: {
    unit: 'quarter of an hour',
    by: (text, direction) => {
      let time = null;
      if (!text || refusalOf(() => (time = readTime(text.replace(/bst|gmt/i, ''))))) return usual;
      const minutes = nextQuarter(time.slice(0, 2) * 60 + Number(time.slice(3)), direction);
      return hoursAndMinutes((minutes + MINUTES_IN_A_DAY) % MINUTES_IN_A_DAY).padStart(5, '0');
    },
  },
});

const START = timeKind('07:30');
const FINISH = timeKind('16:00');
const BREAK = {
  ...KINDS.number,
  step: {
    unit: 'quarter of an hour',
    words: ['less', 'more'],
    by: (minutes, direction) => Math.max(0, nextQuarter(minutes ?? 0, direction)),
  },
};

/** Date, start, finish and break, with what they come to. A finish earlier than the start is the next day. */
export const ShiftFields = ({ entry, finishOnly, onDate }) => {
  const { values } = useFormState();
  const [spansDays, setSpansDays] = useState(Boolean(values.finish_date));
  let shift = null;
  refusalOf(() => (shift = readShift(values, entry)));
  const isLong = Boolean(shift) && toMs(shift.out_at) - toMs(shift.in_at) > LONG_SHIFT;

  const breakField = <Field name="break_minutes" label="Unpaid break, in minutes" kind={BREAK} />;
  if (values.finishing_now) return breakField;

  return (
    <>
      {!finishOnly && <Field name="date" label="Date" kind="date" onValue={onDate} />}
      {!finishOnly && <Field name="in_at" label="Start" kind={START} />}
      <Field name="out_at" label="Finish" kind={FINISH} />
      {spansDays && <Field name="finish_date" label="Finish date" kind="date" />}
      {breakField}
      {shift && (
        <Banner
          tone={isLong ? 'warn' : 'good'}
          title={`${timesOf(shift)} · ${hoursAndMinutes(workedMinutes(shift))} worked`}
          message={isLong && 'That is over 16 hours. For an afternoon finish, type it as 16:30 or 4.30pm.'}
        />
      )}
      {!spansDays && <Button look="quiet" label="It lasted more than a day" onPress={() => setSpansDays(true)} />}
    </>
  );
};
