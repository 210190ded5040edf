import type { WidgetTimeline } from '@weather-prep/core';

import WidgetStore from '../specs/NativeWidgetStore';

/** ios/Shared/Handoff.swift reads this. */
export interface Handoff {
  refreshUrl: string | null;
  timeline: WidgetTimeline;
}

export const publishToWidgetKit = async (handoff: Handoff): Promise<void> =>
  WidgetStore?.publish(JSON.stringify(handoff));
