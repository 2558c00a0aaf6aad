// How files are read and planned. That needs no database, so the planner's own two steps are called directly.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import iconv from 'iconv-lite';
import { templateOf } from '../../rules/imports/fields.js';
import { planImport } from '../../rules/imports/plan.js';
import { sheetsIn } from '../src/services/imports/sheets.js';
import { csvOf, failedFormula, formatted, JOBS, STAFF, workbookOf } from './support/sheets.js';

const EMPTY_FIRM = {
  people: [],
  gangs: [],
  jobs: [],
  last_job_number: 0,
  actor: { id: 'owner' },
  date: '2027-01-06',
  now: '2027-01-06T09:00:00.000Z',
  newId: randomUUID,
};

const plan = async (kind, file, { firm, ...choices } = {}) =>
  planImport(kind, await sheetsIn(Buffer.from(file)), { ...EMPTY_FIRM, ...firm }, choices);

/** What would be stored, with no problem on the way. */
const storedFrom = async (...args) => {
  const { result, batches } = await plan(...args);
  assert.deepEqual(result.problems, []);
  const steps = batches.flatMap((batch) => batch.steps).sort((a, b) => a.row - b.row);
  return steps.map(({ values, pay, gang }) => ({ ...values, ...pay, ...(gang && { gang: gang.name }) }));
};

const problemsIn = async (...args) => (await plan(...args)).result.problems.map(({ row, error }) => `${row}: ${error}`);

const assertProblems = async (found, ...patterns) => {
  assert.equal((await found).length, patterns.length, String(await found));
  for (const [place, problem] of (await found).entries()) assert.match(problem, patterns[place]);
};

const inWindows1252 = (text) => iconv.encode(text, 'windows-1252');

const WAYS_OF_SAVING = {
  semicolons: (rows) => csvOf(rows, { delimiter: ';' }),
  'tabs, as pasted': (rows) => csvOf(rows, { delimiter: '\t', eof: false }),
  'CSV UTF-8': (rows) => csvOf(rows, { bom: true, record_delimiter: 'windows' }),
  'Unicode text': (rows) => Buffer.from(`\ufeff${csvOf(rows, { delimiter: '\t' })}`, 'utf16le'),
  'accents as separate characters': (rows) => csvOf(rows).normalize('NFD'),
  'mixed line ends': (rows) => csvOf(rows).replace('\n', '\r\n'),
  'a title, with semicolons': (rows) => csvOf([['Ridge Ltd, January'], [], ...rows], { delimiter: ';' }),
  'a title, with tabs': (rows) => csvOf([['Ridge Ltd, January'], [], ...rows], { delimiter: '\t' }),
  'notes with semicolons': ([top, ...rows]) =>
    csvOf([[...top, 'Notes'], ...rows.map((cells) => [...cells, 'front; rear; gable'])]),
  'tabs, and notes of several lines': ([top, ...rows]) =>
    csvOf([['Ridge Ltd'], [...top, 'Notes'], ...rows.map((cells) => [...cells, 'front,\nrear,\ngable, both'])], {
      delimiter: '\t',
    }),
  'empty rows, and the headings again': ([top, ...rows]) => csvOf([top, rows[0], [], top, ...rows.slice(1), ['', '']]),
  'headings in capitals': ([top, ...rows]) => csvOf([top.map((heading) => ` ${heading.toUpperCase()} `), ...rows]),
  'columns reversed, and one more': (rows) => csvOf(rows.map((cells) => ['Notes', ...cells].reverse())),
  'xlsx, after another sheet': (rows) => workbookOf({ Cover: [['Ridge Ltd']], Data: [['List'], [], ...rows] }),
};

test('a clean staff list is read', async () => {
  const [dot, , zoe, , baz, begona] = await storedFrom('people', csvOf(STAFF));
  const hourly = (pence) => ({ pay_basis: 'hour', hourly_rate_pence: pence, day_rate_pence: null });
  assert.equal(dot.role, 'supervisor');
  assert.deepEqual(baz, { name: 'Baz Tull', role: 'worker', payroll_number: '0025', gang: 'South', ...hourly(1500) });
  assert.deepEqual(zoe, {
    name: 'Zoë Marsh',
    role: 'worker',
    email: 'zoe@example.com',
    phone: '07700 900023',
    cis_status: 'registered',
    utr: '2234567890',
    payroll_number: '0023',
    pay_basis: 'day',
    hourly_rate_pence: null,
    day_rate_pence: 17_500,
    gang: 'North',
  });
  assert.deepEqual([begona.pay_basis, begona.cis_status], ['price', 'gross']);
});

test('a clean job list is read', async () =>
  assert.deepEqual((await storedFrom('jobs', csvOf(JOBS))).slice(1), [
    {
      ref: '0311',
      client_name: 'Calder Build',
      site_address: 'Weir House, Block 2, HX7 6AB',
      stage: 'won',
      agreed_value_pence: 890_050,
      start_date: '2026-02-23',
    },
    { ref: '0312', client_name: 'D’Arcy Roofs', site_address: '9 Chapel Row, LS2 7EY', stage: 'quoted' },
  ]));

describe('gives the same as a clean file', () => {
  for (const [way, save] of Object.entries(WAYS_OF_SAVING))
    test(way, async () => {
      assert.deepEqual(await storedFrom('people', save(STAFF)), await storedFrom('people', csvOf(STAFF)));
      assert.deepEqual(await storedFrom('jobs', save(JOBS)), await storedFrom('jobs', csvOf(JOBS)));
    });
});

test('Excel’s plain CSV keeps its amounts', async () => {
  const [{ name, hourly_rate_pence: rate }] = await storedFrom(
    'people',
    inWindows1252('Name,Rate (£)\r\nBaz Tull,£24.50\r\n'),
  );
  assert.deepEqual([name, rate], ['Baz Tull', 2450]);
});

const ACCENTED = [
  ...['Seán Burke', 'Pat O’Neill', 'René Dubois', 'Zoë Marsh', 'Begoña Nowak', 'Róisín Kelly', 'Martín Ruiz'],
  ...['Éamon Byrne', 'João Silva', 'Jürgen Bell', 'Siôn Rhys', 'François Petit', 'Björn Lind', 'Raúl Vega'],
  ...['Anaïs Roy', 'Søren Holm', 'Hélène Gray', 'Ramón Cruz', 'Märta Berg', 'Jo Smith – Labourer', 'Aoife Ní Bhriain'],
];

test('UTF-8 keeps every accent, with or without its mark', async () => {
  for (const bom of [false, true]) {
    const people = await storedFrom('people', csvOf([['Name'], ...ACCENTED.map((name) => [name])], { bom }));
    assert.deepEqual(
      people.map((person) => person.name),
      ACCENTED,
    );
  }
});

for (const encoding of ['windows-1252', 'macintosh'])
  test(`in a plain CSV in ${encoding}, each name with an accent is a problem, and none is stored wrongly`, async () => {
    const file = iconv.encode(csvOf([['Name', 'Rate'], ...ACCENTED.map((name) => [name, '£20'])]), encoding);
    await assertProblems(problemsIn('people', file), ...ACCENTED.map(() => /Save the file as xlsx/));
  });

test('Excel’s numbers are read as Excel shows them', async () => {
  const row = ['Zoë Marsh', formatted(23, '0000'), 7_700_900_023, 19.1 + 0.1, formatted(0.2, '0%'), 2_234_567_890];
  const file = workbookOf({ Staff: [['Name', 'Works No', 'Mobile', 'Rate', 'CIS', 'UTR'], row] });
  const [zoe] = await storedFrom('people', file);
  assert.deepEqual(
    [zoe.payroll_number, zoe.phone, zoe.hourly_rate_pence, zoe.cis_status, zoe.utr],
    ['0023', '07700900023', 1920, 'registered', '2234567890'],
  );
});

const jobsStarting = (...dates) => [['Client', 'Site', 'Start'], ...dates.map((date, n) => ['Cal', `${n} Row`, date])];

test('dates are read day first, and as Excel holds them', async () => {
  const typed = ['5/1/26', '05.01.2026', '5-Jan-26', '2026-01-05', '05/01/2026 00:00', 'Jan 5, 2026', '46027'];
  for (const file of [
    csvOf(jobsStarting(...typed)),
    workbookOf({ Jobs: jobsStarting(formatted(46_027, 'dd/mm/yyyy')) }),
    workbookOf({ Jobs: jobsStarting(formatted(44_565, 'dd/mm/yyyy')) }, { date1904: true }),
  ])
    for (const job of await storedFrom('jobs', file)) assert.equal(job.start_date, '2026-01-05');
});

test('a Sage export and the templates need no matching', async () => {
  const sage = [
    ['Employee Reference', 'Title', 'Forename', 'Surname', 'Telephone Number', 'Mobile Number', 'E-mail Address'],
    ['7', 'Ms', 'Dot', 'Harker', '0113 496 0000', '07700 900021', 'Dot@Example.com'],
  ];
  assert.deepEqual(await storedFrom('people', csvOf(sage)), [
    { name: 'Dot Harker', role: 'worker', email: 'dot@example.com', phone: '07700 900021', payroll_number: '7' },
  ]);
  for (const kind of ['people', 'jobs'])
    assert.ok((await plan(kind, `${templateOf(kind)}x`)).preview.layout.columns.every((column) => column.field));
});

test('a rate may say what it is per, or have a column of its own', async () => {
  const file = 'Name,Rate,Hourly rate,Day rate\nA,£180/day,,\nB,20 p/h,,\nC,,12.5000,0\nD,,0.00,170\nE,Price,,';
  const pay = (each) => [each.pay_basis, each.hourly_rate_pence ?? each.day_rate_pence].join();
  assert.deepEqual((await storedFrom('people', file)).map(pay), [
    'day,18000',
    'hour,2000',
    'hour,1250',
    'day,17000',
    'price,',
  ]);
});

test('the user’s own match is used, with headings or without', async () => {
  await assertProblems(problemsIn('people', 'Who,Wage\nDot,20'), /^1: No column is matched to “Name”/);
  await assertProblems(problemsIn('people', 'Name,Rate,Rate\nDot,20,21'), /^1: Two columns are headed “Rate”/);
  const columns = ['name', '', 'rate'];
  assert.equal((await storedFrom('people', 'Name,Rate,Rate\nDot,20,21', { columns }))[0].hourly_rate_pence, 2100);
  assert.equal((await storedFrom('people', 'Who,x,Wage\nDot,x,20', { columns, has_headings: true })).length, 1);
});

const namesFrom = async (...args) => (await storedFrom('people', ...args)).map((person) => person.name);

test('rows with no headings keep their first person, even beside a word that could be a heading', async () => {
  for (const file of [
    'Dot\tLabourer\nBaz\tLabourer',
    'Dot\tLabourer\nBaz\tOperative\n',
    'Dot,Employee\nBaz,Employee',
  ]) {
    await assertProblems(problemsIn('people', file), /^1: No column is matched/);
    assert.deepEqual(await namesFrom(file, { columns: ['name', 'role'] }), ['Dot', 'Baz']);
    assert.match((await plan('people', file)).preview.notes[0], /row 1 is imported too/);
  }
  assert.deepEqual(await namesFrom('Operative,Day rate\nDot,180'), ['Dot']);
});

test('two columns are two, whatever empty rows or title they have', async () => {
  for (const file of ['Name\tRate\nDot\t20\n\nBaz\t15', 'Staff\nName;Rate\nDot;20\nBaz;15'])
    assert.deepEqual(await namesFrom(file), ['Dot', 'Baz']);
});

test('an amount that a formula gave is taken to the nearest penny', async () => {
  const worth = (...values) => [['Client', 'Site', 'Value'], ...values.map((value, n) => ['Cal', `${n} Row`, value])];
  const pence = async (file) => (await storedFrom('jobs', file)).map((job) => job.agreed_value_pence);
  assert.deepEqual(await pence(workbookOf({ Jobs: worth(7000 / 3, 1.005, 99.999) })), [233_333, 101, 10_000]);
  assert.deepEqual(await pence(csvOf(worth('2333.3333333', '£4,666.6667'))), [233_333, 466_667]);
  await assertProblems(problemsIn('jobs', csvOf(worth('12.400'))), /more than two digits/);
});

test('someone whose leaving date has passed is not added or invited', async () => {
  const file = `Name,Email,Phone,Leaving date
    Old Hand,old@example.com,ask Dot,31/12/2026
    Last Day,last@example.com,,6/1/27
    Back Again,back@example.com,,1/3/25
    Back Again,back@example.com,,  /  /`;
  assert.deepEqual(await namesFrom(file), ['Last Day', 'Back Again']);
  const { preview } = await plan('people', file);
  assert.equal(preview.offers.invites, 2);
  assert.match(preview.rows[0].notes[0], /left on 31 Dec 2026/);
});

test('job titles that are not known can all be taken as workers', async () => {
  const file = 'Name,Job title\nDot,Foreman\nBaz,Erector\nKit,Erector\nJo,Banksman';
  const { result, preview } = await plan('people', file);
  assert.deepEqual([result.problems.length, preview.offers.unknown_titles], [3, ['Erector', 'Banksman']]);
  const people = await storedFrom('people', file, { unknown_titles_are_workers: true });
  assert.deepEqual(
    people.map((person) => person.role),
    ['supervisor', 'worker', 'worker', 'worker'],
  );
});

describe('what is unclear is a problem beside its row', () => {
  const people = [
    ['Rate', '"24,50"', /comma before the pence/],
    ['Rate', '180', /for an hour or a day/],
    ['Rate,Per', '400,week', /Use Hour, Day or Price/],
    ['Rate,Per', '£180/day,hour', /do not agree/],
    ['Hourly rate,Day rate', '20,180', /two rates/],
    ['Role', 'Manager', /Use Worker, Supervisor/],
    ['CIS', 'Yes', /Use None, Gross/],
    ['CIS', '0', /gross, or not CIS/],
    ['UTR', '1234567890', /not a valid UTR/],
    ['Mobile', '4.47701E+11', /rounded number/],
    ['Surname', '?ukasz', /has been lost/],
    ['Gang', 'North,South', /more cells than there are headings/],
  ];
  for (const [headings, cells, cause] of people)
    test(`${headings}: ${cells}`, async () => {
      const found = await problemsIn('people', `Staff\n\nName,${headings}\nDot\nBaz,${cells}`);
      await assertProblems(found, cause);
      assert.match(found[0], /^5: /);
    });

  test('a failed formula, and a total', () => {
    const file = workbookOf({
      Staff: [
        ['Name', 'Rate'],
        ['Dot', failedFormula('#REF!')],
        ['Total', 20],
      ],
    });
    return assertProblems(problemsIn('people', file), /^2: Rate “#REF!”/, /^3: .*totals/);
  });

  test('a date with no year, and any that an American one puts in doubt', () =>
    assertProblems(
      problemsIn('jobs', csvOf(jobsStarting('5 Jan', '01/05/2026', '01/25/2026', '02/02/2026'))),
      /^2: .*Give the year/,
      /^3: .*Row 4 has the month first/,
      /^4: .*no such date/,
    ));

  test('a postcode is not an address', () =>
    assertProblems(problemsIn('jobs', 'Client,Postcode\nCal,LS2 7EY'), /no site address/));

  test('one person, or one job, in two rows', async () => {
    const file = 'Name,Works No,Email\nA,07,\nB,7,\nC,,c@example.com\nD,,C@example.com\nE,,\ne,,';
    await assertProblems(problemsIn('people', file), /^3: Row 2/, /^5: Row 4/, /^6: Row 7/, /^7: Row 6/);
    await assertProblems(problemsIn('jobs', 'Ref,Client,Site\nj1,A,X\nJ1,B,Y\n,C,Z\n,C,Z'), /^3: Row 2/, /^5: Row 4/);
  });
});

/** For a sheet of one row: its outcome unanswered, then answered as the same record and as another. */
const outcomesOf = async (kind, file, firm) => {
  const outcomeWith = async (answer) => {
    const { preview, batches } = await plan(kind, file, { firm, ...answer });
    const [{ outcome, details }] = preview.rows;
    if (outcome === 'changed') return batches[0].steps[0].id;
    return outcome === 'problem' ? details[0] : outcome;
  };
  const outcomes = await Promise.all([{}, { same_rows: [2] }, { other_rows: [2] }].map(outcomeWith));
  return [...new Set(outcomes)].join(' | ');
};

describe('a row is matched to someone in the firm, or asks', () => {
  const person = (id, name, more) => ({ id, name, role: 'worker', active: true, rates: [], gangs: [], ...more });
  const firm = {
    people: [
      person('dot', 'Dot Harker', { payroll_number: '0021', email: 'dot@example.com' }),
      person('ciaran', 'Ciarán O’Dowd', { email: 'ciaran@example.com' }),
      person('smith1', 'John Smith', { payroll_number: '1' }),
      person('smith2', 'John Smith', { payroll_number: '2' }),
      person('jones', 'John Jones', { email: 'jj@example.com', phone: '07700 900001' }),
      person('gone', 'Old Hand', { active: false }),
    ],
  };
  for (const [cells, expected] of [
    ['21,,Dot Harker', /^dot$/],
    ['21,new@example.com,Dot', /^dot$/],
    ['9,ciaran@example.com,Ciaran', /^ciaran$/],
    [',,"O\'DOWD, CIARAN"', /^ciaran$/],
    ['2,,John Smith', /^smith2$/],
    [',jj@example.com,John Jones', /^jones$/],
    ['3,,John Smith', /^added$/],
    [',,Old Hand', /^unchanged$/],
    [',,John Smith', /^More than one person/],
    ['21,ciaran@example.com,Dot Harker', /^The payroll number is Dot Harker’s/],
    [',john@example.com,John Jones', /has another email .* and phone .*same person\? \| jones \| added$/],
    ['21,,Baz Harker', /^Dot Harker has this payroll number.*same person\? \| dot \| .*their own payroll number/],
    ['22,dot@example.com,Dot Harker', /another payroll number \(0021\).* \| dot \| .*their own email/],
  ])
    test(cells, async () =>
      assert.match(await outcomesOf('people', `Works No,Email,Name,Phone\n${cells},07700 900999`, firm), expected),
    );

  test('a mistyped number does not make its owner’s own row someone new', async () => {
    const { preview } = await plan('people', 'Works No,Name\n21,Baz Tull\n,Dot Harker', { firm });
    assert.deepEqual(
      preview.rows.map((row) => row.outcome),
      ['problem', 'unchanged'],
    );
  });
});

describe('a row is matched to a job of the firm’s, or asks', () => {
  const job = (id, ref, client, site, stage = 'won') => ({ id, ref, client_name: client, site_address: site, stage });
  const firm = {
    jobs: [
      job('mill', 'J-0002', 'Cal', '1 Mill Lane, LS1 4AB'),
      job('weir', '310', 'Cal', 'Weir House, HX7 6AB'),
      job('done', 'J-0003', 'Cal', 'Old Hall', 'invoiced'),
    ].map((each) => ({ ...each, agreed_value_pence: null })),
  };
  for (const [cells, expected] of [
    ['J-0002,CAL,1 Mill Lane', /^mill$/],
    ['J-0002,,', /^mill$/],
    ['310,Cal,Lock House', /^weir$/],
    ['J-0002,Cal,9 Chapel Row', /^J-0002 is Cal’s job at 1 Mill Lane.*same job\? \| mill \| added$/],
    ['310,Dale,9 Chapel Row', /same job\? \| weir \| added$/],
    ['J-0002,Cal,Weir House', /same job\? \| mill \| weir$/],
    ['311,Cal,1 Mill Lane', /^mill$/],
    ['311,Cal,Weir House', /^added$/],
    ['311,Cal,Old Hall', /same job\? \| done \| added$/],
    ['J-0009,Cal,1 Mill Lane', /same job\? \| mill \| added$/],
  ])
    test(cells, async () =>
      assert.match(await outcomesOf('jobs', `Ref,Client,Site,Value\n${cells},900`, firm), expected),
    );

  test('a job that gains a reference takes it, unless two rows could be that job', async () => {
    const gains = 'Ref,Client,Site\n311,Cal,1 Mill Lane';
    assert.deepEqual(await storedFrom('jobs', gains, { firm }), [{ ref: '311' }]);
    await assertProblems(problemsIn('jobs', `${gains}\n312,Cal,1 Mill Lane`, { firm }), /same job\?/, /same job\?/);
    assert.equal((await plan('jobs', `${gains}\nJ-0002,Cal,1 Mill Lane`, { firm })).result.added, 1);
  });

  for (const [cells, expected] of [
    ['Lock House,,', 'Lock House'],
    ['Lock House,,LS2 7EY', 'Lock House, LS2 7EY'],
    ['Weir House,Hebden,', 'Weir House, Hebden, HX7 6AB'],
    [',Hebden,', 'Weir House, Hebden, HX7 6AB'],
  ])
    test(`a postcode stays only with its address: ${cells}`, async () =>
      assert.deepEqual(await storedFrom('jobs', `Ref,Client,Site,Town,Postcode\n310,Cal,${cells}`, { firm }), [
        { site_address: expected },
      ]));
});

test('a gang with no supervisor is led by whoever imports it, and has a limit', async () => {
  const crew = Array.from({ length: 201 }, (_, number) => [`Hand ${number}`, number % 2 ? 'RED GANG' : 'Red']);
  const { result, preview, batches } = await plan('people', csvOf([['Name', 'Gang'], ...crew]));
  assert.deepEqual(preview.notes, ['Red has no supervisor in this sheet, so you will lead it until it has one.']);
  assert.equal(batches[0].steps[0].gang.supervisor_id, 'owner');
  assert.deepEqual(result.problems, [{ row: 202, error: 'Red cannot have more than 200 members.' }]);
});
