import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import type { Instant } from '@weather-prep/core';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type { NotificationContent } from './notificationContent';

// On Android, notifee reads every text as HTML.
const literal = (text: string): string =>
  Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text;

const prepare = async ({
  id,
  title,
  body,
  channel,
}: NotificationContent): Promise<Notification> => {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: literal(title),
    body: literal(body),
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      // Without this action a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: literal(body) },
    },
    ios: { sound: 'default' },
  };
};

export const showNotification = async (
  content: NotificationContent
): Promise<void> => {
  await notifee.displayNotification(await prepare(content));
};

/** Android 14 withholds this until the person allows "Alarms & reminders". Always true on iOS. */
export const mayBeExact = async (): Promise<boolean> =>
  (await notifee.getNotificationSettings()).android.alarm !==
  AndroidNotificationSetting.DISABLED;

export const openAlarmSettings = (): Promise<void> =>
  notifee.openAlarmPermissionSettings();

/** Arms a one-shot trigger, in place of any with the same id. */
export const scheduleNotification = async (
  content: NotificationContent,
  at: Instant
): Promise<void> => {
  // Notifee silently drops an exact alarm that lacks Android's permission.
  const type = (await mayBeExact())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(await prepare(content), {
    type: TriggerType.TIMESTAMP,
    timestamp: at,
    alarmManager: { type },
  });
};

/** The triggers that have not fired yet. */
export const scheduledNotificationIds = (): Promise<string[]> =>
  notifee.getTriggerNotificationIds();

export const cancelScheduledNotification = (id: string): Promise<void> =>
  notifee.cancelTriggerNotification(id);

/** Call once, outside React: Android delivers taps to a headless task. */
export const onNotificationTap = (handler: () => void): void => {
  const observer = async ({ type }: Event): Promise<void> => {
    if (type === EventType.PRESS) handler();
  };
  notifee.onForegroundEvent(observer);
  notifee.onBackgroundEvent(observer);
};
