export interface NotificationContent {
  /** A second notification with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Android lists each channel by name in the system's settings. */
  channel: { id: string; name: string };
}
