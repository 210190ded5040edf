import type { TabParams } from '@navigators/types';
import type { StatsEventName } from '@weather-prep/core';
import { useEffect } from 'react';

import { useAppDispatch } from '../hooks';
import { recordEvent } from './index';

const EVENT_OF_SCREEN: Partial<Record<keyof TabParams, StatsEventName>> = {
  Today: 'today_viewed',
  Hourly: 'hourly_viewed',
  Week: 'week_viewed',
  Settings: 'settings_viewed',
};

/** Records each tab as it comes into view. */
export const useScreenStats = (screen?: keyof TabParams): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const name = screen && EVENT_OF_SCREEN[screen];
    if (name) dispatch(recordEvent(name));
  }, [dispatch, screen]);
};
