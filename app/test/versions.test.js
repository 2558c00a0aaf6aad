import { storage } from '../src/services/device/storage';
import { openQueue } from '../src/services/outbox/queue.js';
import { cacheOf } from '../src/services/stored';

test('a reply kept by an app with other rules is not used', () => {
  cacheOf('will').write('/clock-plan', { entries: [] });
  expect(cacheOf('will').read('/clock-plan')).toEqual({ entries: [] });
  storage.write('cache/will/clock-plan', JSON.stringify({ entries: [] }));
  expect(cacheOf('will').read('/clock-plan')).toBeUndefined();
});

test('an outbox in a newer format is neither read nor overwritten', () => {
  const newer = { read: () => JSON.stringify({ format: 99, items: [] }), write: jest.fn() };
  expect(() => openQueue(newer, 'outbox', () => {}).swap([], [{ id: 'tap' }])).toThrow('Update the app');
  expect(newer.write).not.toHaveBeenCalled();
});
