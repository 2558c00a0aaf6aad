import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has the phone run `task` now and then while the app is not in front: every 15 minutes at best. Call it as the bundle loads. */
export const runWhenWoken = (task) => {
  // A phone gives fewer turns to an app that does not say when it has finished.
  const finish = (taskId) => BackgroundFetch.finish(taskId);
  const run = (taskId) => task().finally(() => finish(taskId));
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : run(taskId)));
  // An iPhone refuses when Background App Refresh is off. The outbox is then sent when the app is next opened.
  BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
};
