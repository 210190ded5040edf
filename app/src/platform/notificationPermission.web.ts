// A headless browser refuses every prompt, so the address stands in for the
// system's setting: `?notifications=denied`.
const address = (): URL => new URL(window.location.href);

export const hasNotificationPermission = async (): Promise<boolean> =>
  address().searchParams.get('notifications') !== 'denied';

export const requestNotificationPermission = (): Promise<boolean> => {
  void Notification.requestPermission();
  return hasNotificationPermission();
};

export const openNotificationSettings = async (): Promise<void> => {
  const allowed = address();
  allowed.searchParams.delete('notifications');
  window.location.assign(allowed);
};
