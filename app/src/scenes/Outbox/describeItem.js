import { placeOf } from '../../../../rules/hours/shifts.js';
import { isClockItem } from '../../services/outbox/clockItems.js';
import { dateAndTime, dotted } from '../../utils/format';

/** { title, detail } for a row. */
export const describeItem = (item) => {
  if (!isClockItem(item)) return item.label;
  const { in_at: start, out_at: finish } = item.body;
  const action = (start && finish && 'Missed shift') || (start ? 'Clock in' : 'Clock out');
  return {
    title: dotted(action, item.label.user_name),
    detail: dotted(placeOf(item.label), [start, finish].filter(Boolean).map(dateAndTime).join(' to ')),
  };
};
