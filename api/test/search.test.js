import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matcherFor } from '../../rules/basics/search.js';
import { startApi } from './support/api.js';
import { emptyFirm } from './support/firm.js';

const server = await startApi();

const IN_ORDER = [
  'Adam',
  'Alex Owner',
  'dave',
  'Éamon',
  'José',
  'Łukasz',
  'Seán O’Brien',
  'Smith-Jones',
  'Zoe',
  'Юрій',
];
const { admin, addJob } = await emptyFirm(server);
for (const name of [...IN_ORDER].reverse())
  if (name !== 'Alex Owner') await admin.post('/users', { name, role: 'worker' });

test('the server and the phone find the same people, whatever the case, accents, punctuation or order', async () => {
  for (const [search, expected] of [
    ['jose', ['José']],
    ['JOSE\u0301', ['José']],
    ['lukasz', ['Łukasz']],
    ['Àdam', ['Adam']],
    ["O'Brien", ['Seán O’Brien']],
    ['obrien, sean', ['Seán O’Brien']],
    ['smith jones', ['Smith-Jones']],
    ['smithjones', ['Smith-Jones']],
    ['юрій', ['Юрій']],
    ['exo', []],
    ['sean smith', []],
    ['z.* $1 \\ [a', []],
    ['% _', IN_ORDER],
  ]) {
    const found = await admin.get(`/users?search=${encodeURIComponent(search)}`);
    assert.deepEqual(
      found.map((person) => person.name),
      expected,
      search,
    );
    const matches = matcherFor(search);
    assert.deepEqual(
      IN_ORDER.filter((name) => matches(name)),
      expected,
      search,
    );
  }
});

test('a job is found by words from its client, site and reference, and by its postcode however spaced', async () => {
  const mill = await addJob('12 Mill Lane, Leeds LS1 4AB');
  const quay = await addJob('Quay Street, York YO17HH', null, { client_name: 'Acme Roofing' });
  for (const [job, searches] of [
    [mill, ['Mill Lane Leeds', 'LS14AB', 'ls1 4ab', 'harbour leeds', 'j0001']],
    [quay, ['YO1 7HH', 'york acme', 'J-0002']],
  ])
    for (const search of searches) {
      const found = await admin.get(`/jobs?search=${encodeURIComponent(search)}`);
      assert.deepEqual(
        found.map((each) => each.id),
        [job.id],
        search,
      );
    }
});

test('names are paged in the order that people expect', async () => {
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await admin.try.get(`/users?limit=3&cursor=${cursor}`);
    names.push(...page.data.map((person) => person.name));
    cursor = page.next_cursor;
  }
  assert.deepEqual(names, IN_ORDER);
});
