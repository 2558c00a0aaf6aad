import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimalHours, pounds } from '../basics/money.js';
import { readMoney, readSignedMoney } from '../basics/typed.js';
import { totalPay } from '../hours/shifts.js';
import { priceOfMinutes } from '../pay/payRules.js';
import { termsOn } from '../pay/terms.js';

test('minutes are priced before any rounding, and half a penny goes up', () => {
  assert.equal(priceOfMinutes(470, 1850), 14492);
  assert.deepEqual([priceOfMinutes(1, 29), priceOfMinutes(1, 30), priceOfMinutes(1, 150)], [0, 1, 3]);
});

test('a cost is always the nearest penny', () => {
  const isNearest = (minutes, rate) => {
    const error = priceOfMinutes(minutes, rate) * 60 - minutes * rate;
    return error > -30 && error <= 30;
  };
  fc.assert(fc.property(fc.nat(1_000_000), fc.nat(1_000_000), isNearest), { seed: 1, numRuns: 2000 });
});

test('150,000 shifts of 8 hours at £20 come to £24,000,000.00', () => {
  const shifts = Array(150_000).fill({ status: 'approved', cost_pence: priceOfMinutes(480, 2000) });
  assert.equal(pounds(totalPay(shifts)), '£24,000,000.00');
});

test('amounts and decimal hours are written with two places', () => {
  assert.deepEqual([0, 5, 125050, -99].map(pounds), ['£0.00', '£0.05', '£1,250.50', '-£0.99']);
  assert.deepEqual([20, 40, 60, -50].map(decimalHours), ['0.33', '0.67', '1.00', '-0.83']);
});

test('any amount as shown reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), (pence) => readMoney(pounds(pence)) === pence),
    { seed: 2, numRuns: 2000 },
  );
});

test('an amount that may be negative reads back as itself, and has only one minus', () => {
  for (const pence of [-125_050, -1, 0, 2000]) assert.equal(readSignedMoney(pounds(pence)), pence);
  assert.deepEqual(['£-20', '− 20', '-0'].map(readSignedMoney), [-2000, -2000, 0]);
  assert.throws(() => readSignedMoney('--20'));
});

test('the first rate covers all earlier dates, and a later one starts on its day', () => {
  const rates = [
    { from: null, rate_pence: 2000 },
    { from: '2026-04-01', rate_pence: 2200 },
  ];
  assert.deepEqual(
    ['2001-01-01', '2026-03-31', '2026-04-01'].map((date) => termsOn(rates, date).rate_pence),
    [2000, 2000, 2200],
  );
  assert.equal(termsOn([], '2026-04-01').rate_pence, null);
});
