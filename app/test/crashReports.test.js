const ITEM = { kind: 'clock_in', label: 'Tom Barlow in at Mill Lane', body: { in_lat: 53.48081 } };
const FAULT = Object.assign(new Error('Something went wrong on the server.'), { code: 'fault' });

const appBuiltWith = (settings) => {
  jest.resetModules();
  Object.assign(require('react-native-config'), settings);
  return { ...require('../src/services/crashReports'), sentry: require('@sentry/react-native') };
};

test('with no DSN nothing is started or sent', async () => {
  const { startCrashReports, reportFailedSync, sentry } = appBuiltWith({ SENTRY_DSN: '' });
  await startCrashReports();
  await reportFailedSync(ITEM, FAULT);
  expect(sentry.init).not.toHaveBeenCalled();
  expect(sentry.captureException).not.toHaveBeenCalled();
});

test('a failed sync is reported by its kind alone, and what the phone adds to an event is dropped', async () => {
  const { startCrashReports, reportFailedSync, sentry } = appBuiltWith({ SENTRY_DSN: 'https://key@sentry.test/1' });
  startCrashReports();
  await reportFailedSync(ITEM, FAULT);
  const tags = { where: 'Syncing clock_in', code: 'fault' };
  expect(sentry.captureException.mock.calls).toEqual([[FAULT, { tags }]]);

  expect(sentry.init).toHaveBeenCalledTimes(1);
  const [[{ beforeSend, enableNative }]] = sentry.init.mock.calls;
  expect(enableNative).toBe(false);
  const frame = { filename: 'app:///index.bundle', lineno: 1, colno: 9 };
  const sent = beforeSend({
    tags,
    user: { id: 'installation' },
    contexts: { device: { name: 'Tom’s iPhone' } },
    exception: { values: [{ type: 'Error', value: ITEM.label, stacktrace: { frames: [{ ...frame, vars: ITEM }] } }] },
  });
  expect(sent).toEqual({
    tags,
    exception: { values: [{ type: 'Error', value: tags.where, stacktrace: { frames: [frame] } }] },
  });
});
