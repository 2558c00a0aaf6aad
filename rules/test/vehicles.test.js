import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../basics/time.js';
import { expiryState, NOTICE_DAYS, noticeDue, tidyReg } from '../vehicles/vehicles.js';

const DATE = '2027-03-10';

test('a badge is amber from 30 days before, through the expiry day, and red after it', () => {
  assert.deepEqual(
    [31, 30, 20, 0, -1].map((days) => expiryState(addDays(DATE, days), DATE)),
    ['valid', 'expiring', 'expiring', 'expiring', 'expired'],
  );
  assert.equal(expiryState(null, DATE), 'unknown');
});

test('the notice that is due is the latest wanted one whose day has come', () => {
  const due = (wanted) => [31, 30, 8, 7, -3].map((days) => noticeDue(addDays(DATE, days), DATE, wanted));
  assert.deepEqual(due(NOTICE_DAYS), [null, 30, 30, 7, 7]);
  assert.deepEqual(due([7]), [null, null, null, 7, 7]);
  assert.deepEqual(due([]), [null, null, null, null, null]);
});

test('a registration is read however it is typed', () => {
  for (const typed of ['ab12 cde', 'AB12CDE', ' ab 12  cde ', 'ab12-cde']) assert.equal(tidyReg(typed), 'AB12 CDE');
  assert.equal(tidyReg('p123  abc'), 'P123 ABC');
});
