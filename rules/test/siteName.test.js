import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withSiteNames } from '../basics/siteName.js';

test('sites are named briefly, and never alike', () => {
  const names = {
    'Mill Lane, Stockport': 'Mill Lane',
    '14, Elm Road, Didsbury': '14 Elm Road',
    'Riverside Court, Block A, Eccles': 'Riverside Court, Block A',
    'High Street, Leeds': 'High Street, Leeds',
    'High Street, York': 'High Street, York',
  };
  const addresses = [...Object.keys(names), 'Quayside, Hull', 'Quayside, Hull'];
  const jobs = addresses.map((address, index) => ({ id: index, ref: `J-${index}`, site_address: address }));
  assert.deepEqual(
    withSiteNames(jobs).map((job) => job.site_name),
    [...Object.values(names), 'Quayside (J-5)', 'Quayside (J-6)'],
  );
});
