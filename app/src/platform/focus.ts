import { AccessibilityInfo } from 'react-native';
import type { HostInstance } from 'react-native';

/** Moves a screen reader's focus. */
export const moveFocusTo = (view: HostInstance | null): void => {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
};
