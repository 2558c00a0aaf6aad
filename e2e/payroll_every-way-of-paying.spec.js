import { parse } from 'csv-parse/sync';
import { emptyFirm, workShift } from '../api/test/support/firm.js';
import { chunks, pick, sum } from '../rules/basics/collections.js';
import { PAID_DAYS_OFF, TIME_AND_A_THIRD } from '../rules/pay/payRules.js';
import { PAY_PRESETS } from '../rules/pay/presets.js';
import { button, choose, field, tap, text } from './support/app.js';
import { downloaded } from './support/downloads.js';
import { countTaps } from './support/taps.js';
import { expect, test } from './support/workingWeek.js';

const [MON, TUE, WED, THU, FRI] = [0, 1, 2, 3, 4];

const GANG_TERMS = [
  { hourly_rate_pence: 2000 },
  { hourly_rate_pence: 1800 },
  { cis_status: 'registered', pay_basis: 'day', day_rate_pence: 18_000 },
  { cis_status: 'unregistered', pay_basis: 'day', day_rate_pence: 15_000 },
];
const [SICK, APPRENTICE, ON_HOLIDAY, SUBBED] = [1, 2, 3, 22];
const nameOf = (place) => `Worker ${100 + place}`;

// Each loses the 30-minute standard break.
const [DAY, LONG_DAY, SHORT_DAY, NIGHT] = [
  ['07:30', '16:00'],
  ['07:30', '18:00'],
  ['07:30', '15:00'],
  ['20:00', '04:30'],
];
const SHIFTS = [
  { [TUE]: LONG_DAY, [WED]: DAY, [THU]: DAY, [FRI]: SHORT_DAY },
  { [TUE]: NIGHT, [WED]: NIGHT, [FRI]: SHORT_DAY },
  { [TUE]: DAY, [WED]: DAY, [THU]: DAY, [FRI]: DAY },
  { [TUE]: DAY, [WED]: DAY, [THU]: DAY, [FRI]: DAY },
];
const AWAY = { [SICK]: TUE, [APPRENTICE]: WED, [ON_HOLIDAY]: FRI };

/** Four gangs of seven, with Monday a bank holiday. Gang 2 has lodged before, so the rate for a night is known. */
const setUpFirm = async (week) => {
  const { admin, addPerson, addJob } = await emptyFirm(week.server);
  await admin.put('/pay-rules', {
    ...pick(PAY_PRESETS.week39, ['days', 'week', 'normal_minutes']),
    paid_off: Object.keys(PAID_DAYS_OFF),
    nights: { from: '18:00', pct: TIME_AND_A_THIRD },
    standard_break: { after_minutes: 360, minutes: 30 },
  });
  await admin.put('/payroll-package', { payroll_package: 'brightpay' });
  await admin.put('/bank-holidays', { date: week.dateOf(MON), name: 'Trades holiday' });
  const people = [];
  for (let place = 0; place < 28; place += 1)
    people.push(
      await admin.post('/users', {
        name: nameOf(place),
        role: place % 7 ? 'worker' : 'supervisor',
        payroll_number: String(100 + place),
        ...(place === APPRENTICE ? { hourly_rate_pence: 1400 } : GANG_TERMS[Math.floor(place / 7)]),
      }),
    );
  const gangs = [];
  for (const [index, members] of chunks(people, 7).entries()) {
    const gang = await admin.post('/gangs', {
      name: `Gang ${index + 1}`,
      supervisor_id: members[0].id,
      member_ids: members.map(({ id }) => id),
    });
    gangs.push({ ...gang, members, job: await addJob(`Site ${index + 1}`, index !== 1 && gang) });
  }
  const bookNightGang = (from, to, more) =>
    admin.post(`/jobs/${gangs[1].job.id}/assignments`, {
      gang_id: gangs[1].id,
      from: week.dateOf(from),
      to: week.dateOf(to),
      ...more,
    });
  await bookNightGang(TUE, WED, { start_time: NIGHT[0] });
  await bookNightGang(THU, FRI);
  const lodging = { user_id: people[7].id, date: week.monday, description: 'Lodging', nights: 2, amount_pence: 9000 };
  await admin.delete(`/extras/${(await admin.post('/extras', lodging)).id}`);
  const office = await addPerson('Olive Office', 'office');
  return { admin, office, people, gangs, fridayJob: await addJob('Dock Road', gangs[2]) };
};

/** The holiday is booked and the rain recorded as they come. The sick day and the college day are left for Friday. */
const workTheWeek = async (week, { admin, people, gangs, fridayJob }) => {
  const oneDay = (day) => ({ from: week.dateOf(day), to: week.dateOf(day) });
  await admin.post('/absences', { user_id: people[ON_HOLIDAY].id, kind: 'holiday', ...oneDay(FRI) });
  await admin.post('/absences', { gang_id: gangs[1].id, kind: 'weather', ...oneDay(THU) });
  await week.at('16:30', FRI);
  for (const [index, gang] of gangs.entries())
    for (const [key, [start, finish]] of Object.entries(SHIFTS[index])) {
      const day = Number(key);
      const job = index === 2 && day === FRI ? fridayJob : gang.job;
      const times = [week.instantOf(start, day), week.instantOf(finish, finish > start ? day : day + 1)];
      for (const person of gang.members.filter((each) => AWAY[people.indexOf(each)] !== day))
        await workShift(admin, job, ...times, { user_id: person.id });
    }
};

/** In pounds: the bank holiday, Tuesday with two hours of overtime, Wednesday, Thursday and a seven-hour Friday. */
const dayGangWeek = (rate) => 8 * rate + (8 * rate + 2 * 1.5 * rate) + 8 * rate + 8 * rate + 7 * rate;

const owedTo = (place) => {
  // Sickness carries no money. College and holiday are each paid as a normal day.
  if (place === SICK) return dayGangWeek(20) - (8 * 20 + 2 * 30);
  if (place === APPRENTICE) return dayGangWeek(14);
  if (place < 7) return dayGangWeek(20);
  // The bank holiday, two nights at time and a third, the rain day, Friday and three nights' lodging.
  if (place < 14) return 8 * 18 + 2 * 8 * 24 + 8 * 18 + 7 * 18 + 3 * 45;
  // A seventh of the price in place of three days, and Friday at the day rate. Subcontractors get no bank holiday.
  if (place < 21) return 4200 / 7 + 180;
  return 4 * 150;
};
const deductedFrom = (place) => (owedTo(place) * (place < 14 ? 0 : place < 21 ? 20 : 30)) / 100;

const MULTIPLIERS = { normal: 1, 'time and a third': 4 / 3, 'time and a half': 1.5 };

/** BrightPay's columns repeat for each item of a kind, so `row` is a list of [heading, value]. */
const asBrightPayWould = (row) => {
  const all = (heading) => row.filter(([name]) => name.startsWith(heading)).map(([, value]) => Number(value));
  const hourly = all('Rate per hour').map((rate, item) =>
    sum(Object.entries(MULTIPLIERS), ([name, times]) => rate * times * (all(`Number of ${name} hours`)[item] ?? 0)),
  );
  return Math.round(100 * sum([...hourly, ...all('Amount')], (pounds) => pounds));
};

const typeAmount = async (page, label, amount) => {
  await expect(field(page, label)).toBeFocused();
  await page.keyboard.type(amount);
};

test('a firm of 28 is paid a price, days off, nights, lodging and a sub in at most 25 taps', async ({ week }) => {
  const firm = await setUpFirm(week);
  await workTheWeek(week, firm);
  const page = await week.phoneOf(firm.office, { viewport: { width: 1440, height: 900 } });
  const taps = await countTaps(page);

  await tap(page, /timesheet entries pending/);
  await tap(page, new RegExp(`^${nameOf(SICK)} · .*no hours`));
  await tap(page.getByRole('dialog', { name: nameOf(SICK) }), 'Sick');
  await tap(page.getByRole('dialog', { name: nameOf(APPRENTICE) }), 'Training');

  const beforePrice = await taps();
  await tap(page, 'Price or extra for Gang 3');
  await tap(page, /^Add a price at Site 3/);
  await typeAmount(page, 'Price', '4200');
  await tap(page, 'Save price');
  await expect(text(page, /^Gang 3 · price £4,200.00 at Site 3/)).toBeVisible();
  const priceTaps = (await taps()) - beforePrice;

  await tap(page, 'Price or extra for Gang 2');
  await tap(page, 'Add an extra for the gang');
  await choose(page, 'Lodging');
  await tap(page, 'Nights: a night more');
  await tap(page, 'Nights: a night more');
  await tap(page, 'Save');

  await tap(page, new RegExp(`^${nameOf(SUBBED)}, .* paid`));
  await tap(page, 'Add a sub');
  await typeAmount(page, 'Amount', '100');
  await tap(page, 'Save');
  await expect(text(page, /^Sub, already had on Friday/)).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Approve all 102 clean entries');
  await expect(text(page, '102 entries approved')).toBeVisible();
  await tap(page, 'Pay run');
  await expect(text(page, /before tax/)).toBeVisible();
  await tap(page, 'Make pay run');
  await tap(page, 'Yes, make it');
  const [headings, ...file] = parse(await downloaded(page, button(page, 'BrightPay file')), { bom: true });
  await tap(page, 'Record CIS payments');
  await tap(page, 'Save');
  await expect(text(page, '14 CIS payments recorded')).toBeVisible();

  // The price's count allows for the tap that opens the board.
  expect(priceTaps + 1).toBeLessThanOrEqual(5);
  expect(await taps()).toBeLessThanOrEqual(25);

  const places = [...firm.people.keys()];
  const [{ id }] = await firm.admin.get('/pay-runs');
  const { rows, cis_payments: payments } = await firm.admin.get(`/pay-runs/${id}`);
  const of = (list, place) => list.find((each) => each.user_id === firm.people[place].id);
  expect(rows).toHaveLength(28);
  expect(places.map((place) => of(rows, place))).toMatchObject(
    places.map((place) => ({
      name: nameOf(place),
      pay_pence: 100 * owedTo(place),
      to_pay_pence: 100 * (owedTo(place) - deductedFrom(place) - (place === SUBBED ? 100 : 0)),
    })),
  );
  expect(file.map((row) => asBrightPayWould(row.map((value, column) => [headings[column], value])))).toEqual(
    places.slice(0, 14).map((place) => 100 * owedTo(place)),
  );
  expect(places.slice(14).map((place) => of(payments, place))).toMatchObject(
    places.slice(14).map((place) => ({ gross_pence: 100 * owedTo(place), deduction_pence: 100 * deductedFrom(place) })),
  );
});
