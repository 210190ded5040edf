import type { Instant } from '@weather-prep/core';

import type { NotificationContent } from './notificationContent';

const timers = new Map<string, number>();
const taps = new EventTarget();

export const showNotification = async ({
  id,
  title,
  body,
}: NotificationContent): Promise<void> => {
  new Notification(title, { body, tag: id }).onclick = () =>
    taps.dispatchEvent(new Event('tap'));
};

export const cancelScheduledNotification = async (
  id: string
): Promise<void> => {
  window.clearTimeout(timers.get(id));
  timers.delete(id);
};

export const mayBeExact = async (): Promise<boolean> => true;
export const openAlarmSettings = async (): Promise<void> => {};

/** Fires only while the page stays open. */
export const scheduleNotification = async (
  content: NotificationContent,
  at: Instant
): Promise<void> => {
  await cancelScheduledNotification(content.id);
  const fire = (): void => {
    timers.delete(content.id);
    void showNotification(content);
  };
  timers.set(content.id, window.setTimeout(fire, at - Date.now()));
};

export const scheduledNotificationIds = async (): Promise<string[]> => [
  ...timers.keys(),
];

export const onNotificationTap = (handler: () => void): void =>
  taps.addEventListener('tap', handler);
