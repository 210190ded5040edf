import { createNavigationContainerRef } from '@react-navigation/native';

import type { TabParams } from './types';

export const navigationRef = createNavigationContainerRef<TabParams>();

/** For a tap on an alert. An app that is still starting opens on Today anyway. */
export const openToday = (): void => {
  if (navigationRef.isReady()) navigationRef.navigate('Today');
};
