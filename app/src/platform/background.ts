import notifee from '@notifee/react-native';
import { MINUTE } from '@preflight/core/time';
import BackgroundFetch from 'react-native-background-fetch';
import { reportCrash } from './crashReports';

type Work = () => Promise<void>;

/** The system must always be told that a task is over, or it gives the app fewer of them. */
const runTask = (work: Work, taskId: string) =>
  work()
    .catch(reportCrash)
    .finally(() => BackgroundFetch.finish(taskId));

/** Asks the system to wake the app at intervals. Resolves to whether it agreed. */
export const repeatInBackground = (everyMs: number, work: Work): Promise<boolean> =>
  BackgroundFetch.configure(
    {
      minimumFetchInterval: everyMs / MINUTE,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    (taskId) => runTask(work, taskId),
    (taskId) => BackgroundFetch.finish(taskId)
  ).then(
    (status) => status === BackgroundFetch.STATUS_AVAILABLE,
    () => false
  );

/** Android agrees to wake the app even where its battery setting will prevent it. */
export const isBatteryLimited = (): Promise<boolean> => notifee.isBatteryOptimizationEnabled();

/** What Android runs, with no screen, once the app has been closed. */
export function registerHeadless(work: Work): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(work, taskId)
  );
}
