import { clockInItem } from '../src/services/outbox/clockItems';
import { runningEntry, withLocalTaps } from '../src/services/outbox/localEntries';
import { createOutbox } from '../src/services/outbox/outbox';

const at = (time, day = '08') => `2026-06-${day}T${time}:00.000Z`;
const entry = (id, status, start, finish = null) => ({
  id,
  user_id: 'will',
  status,
  in_at: start,
  out_at: finish,
  break_minutes: 0,
  flags: [],
});
const tapIn = (start) => clockInItem({ id: 'new', job_id: 'job', in_at: start }, { user_id: 'will' });
const runningAfterTap = (entries, start) =>
  runningEntry(withLocalTaps(entries, 0, { items: [tapIn(start)], receipts: [] }), Date.parse(start) + 3_600_000)?.id;

test('last week’s duplicate does not take over today’s clock-in', () => {
  expect(runningAfterTap([entry('old', 'rejected', at('07:32', '05'))], at('07:30'))).toBe('new');
});

test('a clock-in just inside a finish from a fast phone can still be clocked out', () => {
  expect(runningAfterTap([entry('morning', 'submitted', at('07:30'), at('12:03'))], at('12:00'))).toBe('new');
});

test('a second clock-in for a shift that someone else has finished is not running', () => {
  const entries = [entry('gang', 'submitted', at('07:30'), at('12:00')), entry('own', 'rejected', at('07:32'))];
  expect(runningEntry(entries, Date.parse(at('13:00')))).toBeUndefined();
});

test('another tab does not send a tap that is waiting for its fix, but a restart does', async () => {
  const stored = new Map();
  const send = jest.fn(async () => null);
  const open = () =>
    createOutbox({
      storage: { read: (key) => stored.get(key), write: (key, text) => stored.set(key, text) },
      key: 'outbox',
      send,
    });
  const [tapping, other] = [open(), open()];
  tapping.add([tapIn(at('07:30'))], new Promise(() => {}));
  await other.flush();
  expect(send).not.toHaveBeenCalled();
  await open().flush();
  expect(send).toHaveBeenCalledTimes(1);
});
