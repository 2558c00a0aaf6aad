import { addVan, inDays, PDF } from '../../../api/test/support/fleet.js';
import { londonInstant } from '../../../rules/basics/time.js';
import { file, one, picked } from './steps.js';

const DAY = inDays(3);
const HARNESS = { name: 'Harness', category: 'ppe', size: 'M' };
const SERVICE = { date: inDays(0), work: 'Brakes', cost_pence: 25_000 };

const withVan = async ({ admin }) => ({ van: await addVan(admin) });
const withItem = async ({ admin }) => ({ item: await admin.post('/equipment/items', HARNESS) });
const ofVan = (records) => (firm) => firm.admin.get(`/vehicles/${firm.van.id}/${records}`);
const items = ({ admin }) => admin.get('/equipment/items');

/** A van and one of its `records`, as `record`. */
const withRecord = (records, valuesFor) => async (firm) => {
  const { van } = await withVan(firm);
  return { van, record: await firm.admin.post(`/vehicles/${van.id}/${records}`, valuesFor(firm)) };
};

const booking = (driver, until = '17:00') => ({
  driver_id: driver.id,
  starts_at: londonInstant(DAY, '09:00'),
  ends_at: londonInstant(DAY, until),
});
const endingAt = (time) => ({ ends_at: londonInstant(DAY, time) });

const newDocument = {
  form: 'Vehicles/DocumentForm',
  setUp: withVan,
  path: ({ van }) => `menu/document-form?vehicleId=${van.id}`,
  enter: { 'Choose a file': file('mot.pdf', PDF) },
  stored: ofVan('documents'),
  saved: { name: 'MOT' },
};

export default [
  {
    form: 'Vehicles/VehicleForm',
    use: 'add a vehicle',
    path: () => 'menu/vehicle-form',
    enter: { Registration: 'ab12cde', 'Make and model': 'Transit' },
    stored: ({ admin }) => admin.get('/vehicles'),
    saved: { reg: 'AB12 CDE' },
    change: { enter: { Registration: 'ab12cdf' }, saved: { reg: 'AB12 CDF' } },
    upcoming: { 'MOT expiry (optional)': 'mot_expiry', 'Insurance expiry (optional)': 'insurance_expiry' },
  },
  {
    form: 'Vehicles/VehicleForm',
    use: 'edit a vehicle',
    setUp: withVan,
    path: ({ van }) => `menu/vehicle-form?id=${van.id}`,
    enter: { 'Make and model': 'Iveco' },
    stored: ({ admin, van }) => one(admin, `/vehicles/${van.id}`),
    saved: { make_model: 'Iveco' },
    change: { enter: { 'Make and model': 'Iveco Daily' }, saved: { make_model: 'Iveco Daily' } },
    colleague: {
      other: ({ office, van }) => office.patch(`/vehicles/${van.id}`, { insurance_expiry: inDays(300) }),
      kept: { insurance_expiry: inDays(300) },
      same: ({ office, van }) => office.patch(`/vehicles/${van.id}`, { make_model: 'Theirs' }),
    },
  },
  {
    form: 'Vehicles/BookingForm',
    use: 'book a vehicle',
    setUp: withVan,
    path: ({ van }) => `menu/booking-form?vehicleId=${van.id}&date=${DAY}`,
    enter: { Driver: picked('Will Work'), Day: DAY, From: '9', Until: '17', 'Back on (optional)': '' },
    stored: ofVan('bookings'),
    saved: endingAt('17:00'),
    change: { enter: { Until: '18' }, saved: endingAt('18:00') },
    upcoming: { Day: null, 'Back on (optional)': null },
  },
  {
    form: 'Vehicles/BookingForm',
    use: 'move a booking',
    setUp: withRecord('bookings', ({ worker }) => booking(worker)),
    path: ({ van, record }) => `menu/booking-form?vehicleId=${van.id}&id=${record.id}`,
    enter: { Until: '6pm' },
    stored: ofVan('bookings'),
    saved: endingAt('18:00'),
    change: { enter: { Until: '19:00' }, saved: endingAt('19:00') },
    colleague: {
      other: ({ office, record, supervisor }) => office.put(`/bookings/${record.id}`, booking(supervisor)),
      kept: { driver_name: 'Sue Lead' },
      same: ({ office, record, supervisor }) => office.put(`/bookings/${record.id}`, booking(supervisor, '12:00')),
    },
  },
  {
    ...newDocument,
    use: 'add a document',
    change: { enter: { 'Expiry (optional)': inDays(200) }, saved: { expiry: inDays(200) } },
    upcoming: { 'Expiry (optional)': 'expiry' },
  },
  {
    ...newDocument,
    use: 'add a document, with the wrong file at first',
    change: {
      enter: { 'mot.pdf': file('mot.jpg', Buffer.from('ffd8ffe000104a464946', 'hex')) },
      saved: { content_type: 'image/jpeg' },
    },
  },
  {
    form: 'Vehicles/MaintenanceForm',
    use: 'log maintenance',
    setUp: withVan,
    path: ({ van }) => `menu/maintenance-form?vehicleId=${van.id}`,
    enter: { 'Work done': 'Brakes', Cost: '250' },
    stored: ofVan('maintenance'),
    saved: { cost_pence: 25_000 },
    change: { enter: { Cost: '260' }, saved: { cost_pence: 26_000 } },
    dates: { Date: 'date' },
  },
  {
    form: 'Vehicles/MaintenanceForm',
    use: 'correct maintenance',
    setUp: withRecord('maintenance', () => SERVICE),
    path: ({ van, record }) => `menu/maintenance-form?vehicleId=${van.id}&id=${record.id}`,
    enter: { Cost: '260' },
    stored: ofVan('maintenance'),
    saved: { cost_pence: 26_000 },
    change: { enter: { Cost: '270' }, saved: { cost_pence: 27_000 } },
    colleague: {
      other: ({ office, record }) => office.put(`/maintenance/${record.id}`, { ...SERVICE, mileage: 900 }),
      kept: { mileage: 900 },
      same: ({ office, record }) =>
        office.put(`/maintenance/${record.id}`, { ...SERVICE, mileage: 900, cost_pence: 1 }),
    },
  },
  {
    form: 'Equipment/ItemForm',
    use: 'add an item',
    path: () => 'menu/item-form',
    enter: { Name: 'Spanner' },
    stored: items,
    saved: { name: 'Spanner' },
    change: { enter: { Name: 'Podger' }, saved: { name: 'Podger' } },
  },
  {
    form: 'Equipment/ItemForm',
    use: 'edit an item',
    setUp: withItem,
    path: ({ item }) => `menu/item-form?id=${item.id}`,
    enter: { Name: 'Lanyard' },
    stored: items,
    saved: { name: 'Lanyard' },
    change: { enter: { Name: 'Twin lanyard' }, saved: { name: 'Twin lanyard' } },
    colleague: {
      other: ({ office, item }) => office.put(`/equipment/items/${item.id}`, { ...HARNESS, size: 'XL' }),
      kept: { size: 'XL' },
      same: ({ office, item }) => office.put(`/equipment/items/${item.id}`, { ...HARNESS, size: 'XL', name: 'Theirs' }),
    },
  },
  {
    form: 'Equipment/IssueForm',
    use: 'issue an item',
    setUp: withItem,
    path: () => 'menu/issue-form',
    enter: { Item: picked('Harness'), Worker: picked('Will Work') },
    stored: ({ admin }) => admin.get('/equipment/issues'),
    saved: { qty: 1 },
    change: { enter: { Worker: picked('Sue Lead') }, saved: { user_name: 'Sue Lead' } },
    dates: { 'Issued on': 'issued_on' },
  },
  {
    form: 'Equipment/ReturnSheet',
    use: 'record a return',
    setUp: async (firm) => {
      const { item } = await withItem(firm);
      await firm.admin.post('/equipment/issues', {
        item_id: item.id,
        user_id: firm.worker.id,
        qty: 1,
        issued_on: '2020-01-01',
      });
    },
    path: () => 'menu/equipment',
    taps: [/Harness/],
    enter: {},
    save: 'Record return',
    stored: ({ admin }) => admin.get('/equipment/issues?returned=true'),
    saved: { qty: 1 },
    change: { enter: { 'Returned on': 'yesterday' }, saved: { returned_on: inDays(-1) } },
    dates: { 'Returned on': 'returned_on' },
  },
];
