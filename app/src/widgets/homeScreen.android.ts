import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from '@platform/widgetsOnAndroid';
import type { Language, WidgetData } from '@weather-prep/core';

import { drawWidget, WIDGET_NAMES } from './android/drawWidget';
import { readSnapshot, saveSnapshot } from './android/snapshot';
import { widgetTask } from './android/task';

export const registerWidgetTask = (): void =>
  registerWidgetTaskHandler(widgetTask);

export const showOnWidgets = async (
  lang: Language,
  data: WidgetData
): Promise<void> => {
  await saveSnapshot(data);
  await Promise.all(
    Object.values(WIDGET_NAMES).map((widgetName) =>
      requestWidgetUpdate({
        widgetName,
        renderWidget: async (placed) =>
          drawWidget(placed, lang, await readSnapshot()),
      })
    )
  );
};
