import { readShift, shiftAsTyped } from '../src/scenes/Timesheets/shiftTimes';
import { shortener } from '../src/utils/shortNames';

const typed = (date, start, finish) => ({ date, in_at: start, out_at: finish });

test('a finish earlier than the start is the next day, across the clock change too', () => {
  expect(readShift(typed('2025-10-25', '10pm', '6'))).toEqual({
    in_at: '2025-10-25T21:00:00.000Z',
    out_at: '2025-10-26T06:00:00.000Z',
    break_minutes: 0,
  });
});

test('editing the finish leaves a start inside the repeated hour where it was', () => {
  const entry = { in_at: '2025-10-26T00:30:20.000Z', out_at: '2025-10-26T05:00:00.000Z', break_minutes: 0 };
  expect(readShift({ ...shiftAsTyped(entry), out_at: '06:00' }, entry)).toMatchObject({
    in_at: entry.in_at,
    out_at: '2025-10-26T06:00:00.000Z',
  });
});

test('editing the start of a 38-hour entry leaves its finish', () => {
  const entry = { in_at: '2025-10-25T17:00:00.000Z', out_at: '2025-10-27T07:00:09.000Z', break_minutes: 0 };
  expect(readShift({ ...shiftAsTyped(entry), in_at: '19:00' }, entry).out_at).toBe(entry.out_at);
});

test('a time in the skipped hour is refused beside its field, with the cause', () => {
  const refusal = expect.objectContaining({ fields: { out_at: expect.stringContaining('clocks go forward') } });
  expect(() => readShift(typed('2026-03-28', '22:00', '1.30'))).toThrow(refusal);
});

test('names are shortened only as far as they stay distinct', () => {
  const names = ['Tom Barlow', 'Tom Birch', 'Tom Hale', 'Łukasz Wrona'];
  expect(names.map(shortener(names))).toEqual(['Tom Ba', 'Tom Bi', 'Tom H', 'Łukasz']);
});

test('a typed time that has not happened yet is refused', () => {
  const refusal = expect.objectContaining({ fields: { date: expect.stringContaining('has not happened yet') } });
  expect(() => readShift(typed('2098-01-06', '07:30', '16:00'))).toThrow(refusal);
});
