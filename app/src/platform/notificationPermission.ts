import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

/** Prompts if the system still allows a prompt. */
export const requestNotificationPermission = async (): Promise<boolean> =>
  (await requestNotifications(['alert', 'sound'])).status === RESULTS.GRANTED;

/** False is not a refusal: Android reports "never asked" as denied. */
export const hasNotificationPermission = async (): Promise<boolean> =>
  (await checkNotifications()).status === RESULTS.GRANTED;

export const openNotificationSettings = (): Promise<void> =>
  openSettings('notifications');
