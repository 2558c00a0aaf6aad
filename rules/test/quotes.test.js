import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isExactQuantity, lineTotal } from '../jobs/quotes.js';

test('any quantity of up to four decimal places is accepted, and priced to the nearest penny with halves rounded up', () => {
  const isExact = (whole, fraction, unitPence) => {
    const decimals = String(fraction).padStart(4, '0');
    const qty = Number(`${whole}.${decimals}`);
    assert.ok(isExactQuantity(qty));
    assert.equal(
      BigInt(lineTotal({ qty, unit_pence: unitPence })),
      (BigInt(whole + decimals) * BigInt(unitPence) + BigInt(5000)) / BigInt(10_000),
    );
  };
  fc.assert(fc.property(fc.nat(999_999), fc.nat(9999), fc.nat(2_000_000_000), isExact), { seed: 1, numRuns: 2000 });
});
