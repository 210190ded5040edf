import BackgroundFetch from 'react-native-background-fetch';

type Task = () => Promise<void>;

/** The shortest interval that either system accepts. */
const INTERVAL_MINUTES = 15;

// The system wakes an app less often if it leaves a task unfinished.
const run = async (task: Task, taskId: string): Promise<void> => {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
};

/** Rejects on iOS when Background App Refresh is off. */
export const startWakeUps = async (task: Task): Promise<void> => {
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    (taskId) => run(task, taskId),
    (taskId) => BackgroundFetch.finish(taskId)
  );
};

export const stopWakeUps = async (): Promise<void> => {
  await BackgroundFetch.stop();
};

/** What Android runs once the app has been closed. Call it outside React. */
export const registerHeadlessWakeUp = (task: Task): void =>
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : run(task, taskId)
  );
