import { placeOf } from '../../../../rules/hours/shifts.js';
import { isClockItem } from '../../services/outbox/clockItems.js';
import { dateAndTime, dotted } from '../../utils/format';

/** { title, detail } for a row. */
export const describeItem = (item) => {
  if (!isClockItem(item)) return item.label;
  const { in_at: start, out_at: finish } = item.body;
  const actions = {
    clock_in: finish ? 'Missed shift' : 'Clock in',
    clock_out: 'Clock out',
    break: `${item.body.break_minutes} min break`,
    note: 'Note',
  };
  return {
    title: dotted(actions[item.kind], item.label.user_name),
    detail: dotted(placeOf(item.label), [start, finish].filter(Boolean).map(dateAndTime).join(' to ')),
  };
};
