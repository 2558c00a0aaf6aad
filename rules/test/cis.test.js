import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deductionFor, taxMonthOf } from '../cis/cis.js';
import { daysFrom } from '../basics/time.js';

test('every day of eight years lies in a tax month that runs from a 6th to the next 5th', () => {
  for (const date of daysFrom('2023-01-01', 8 * 365)) {
    const [year, month, day] = date.split('-').map(Number);
    const on = (monthsOn, dayOfMonth) =>
      new Date(Date.UTC(year, month - (day < 6 ? 2 : 1) + monthsOn, dayOfMonth)).toISOString().slice(0, 10);
    assert.deepEqual(taxMonthOf(date), { from: on(0, 6), to: on(1, 5), due_on: on(1, 19) }, date);
  }
});

test('a deduction is rounded to the nearest penny, with a half going up', () => {
  const kept = (gross) =>
    deductionFor({ cis_status: 'unregistered' }, { gross_pence: gross, materials_pence: 0 }).deduction_pence;
  assert.deepEqual([1, 2, 5, 1015, 1_999_999_995].map(kept), [0, 1, 2, 305, 599_999_999]);
});
