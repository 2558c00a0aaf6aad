import { Platform } from 'react-native';
import { describeRange } from '../../rules/vehicles/bookings.js';
import { bookingAt, hourAt, placeOn, rangeBetween } from '../src/scenes/Vehicles/calendar';
import { openDocument, pickDocument } from '../src/services/device/documents';
import { blobUtil, files } from './support/blobUtil';

// Ten pixels for an hour and for a day. The clocks go forward on this week's Sunday.
const FRAME = { monday: '2027-03-22', width: 140, height: 70 };

const point = (day, hour) => ({ x: (hour - 6) * 10, y: day * 10 + 5 });

test('a drag snaps to London hours, runs either way, stops at the edges and is never empty', () => {
  expect(rangeBetween(point(6, 16.8), point(5, 9.2), FRAME)).toEqual({
    starts_at: '2027-03-27T09:00:00.000Z',
    ends_at: '2027-03-28T16:00:00.000Z',
  });
  expect(describeRange(rangeBetween(point(0, 9), point(-3, 40), FRAME))).toBe('Mon 22 Mar 09:00 to 20:00');
  expect(describeRange(rangeBetween(point(0, 9.1), point(0, 9.4), FRAME))).toBe('Mon 22 Mar 09:00 to 10:00');
  expect(describeRange(hourAt(point(0, 20), FRAME))).toBe('Mon 22 Mar 19:00 to 20:00');
});

test('a booking is drawn on each day that it touches, even outside the hours shown', () => {
  const booking = { starts_at: '2027-03-22T22:00:00.000Z', ends_at: '2027-03-24T13:00:00.000Z' };
  expect(['22', '23', '24', '25'].map((day) => placeOn(`2027-03-${day}`, booking))).toEqual([
    { left: '96.875%', width: '3.125%' },
    { left: '0%', width: '100%' },
    { left: '0%', width: '50%' },
    null,
  ]);
});

test('a tap opens the booking under the finger, also when two share an hour', () => {
  const monday = (from, to) => ({ starts_at: `2027-03-22T${from}:00.000Z`, ends_at: `2027-03-22T${to}:00.000Z` });
  const bookings = [monday('08:00', '09:15'), monday('09:15', '12:00'), monday('21:00', '23:00')];
  const tapped = (hour) => bookings.indexOf(bookingAt(point(0, hour), FRAME, bookings));
  expect([9.1, 9.5, 13, 19.9].map(tapped)).toEqual([0, 1, -1, 2]);
});

test('a picked document is a copy of our own, with its real size', async () => {
  files.set('/mock/uri/document', Buffer.from('%PDF-'));
  expect(await pickDocument()).toEqual({ uri: 'file:///mock/uri/document', name: 'mockName.pdf', size: 5 });
});

test('a document opens in the phone’s viewer, by its path', async () => {
  await openDocument({ uri: 'file:///my%20cache/mot.pdf', type: 'application/pdf' });
  if (Platform.OS === 'ios') expect(blobUtil.ios.openDocument).toHaveBeenCalledWith('/my cache/mot.pdf');
  else expect(blobUtil.android.actionViewIntent).toHaveBeenCalledWith('/my cache/mot.pdf', 'application/pdf');
});
