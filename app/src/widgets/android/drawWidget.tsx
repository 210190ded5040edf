import { WIDGET_SIZES, widgetFrame } from '@weather-prep/core';
import type { Language, WidgetData, WidgetSize } from '@weather-prep/core';
import { PixelRatio } from 'react-native';
import type {
  WidgetInfo,
  WidgetRepresentation,
} from 'react-native-android-widget';

import { HomeWidget } from './HomeWidget';

/** The Kotlin classes, whose names Android reports. */
export const WIDGET_NAMES: Record<WidgetSize, string> = {
  small: 'SmallWidget',
  medium: 'MediumWidget',
  large: 'LargeWidget',
};

/** Judges at this moment, and draws for both of the system's themes. */
export const drawWidget = (
  { widgetName, width, height }: WidgetInfo,
  lang: Language,
  data: WidgetData
): WidgetRepresentation => {
  const props = {
    frame: widgetFrame(lang, data, Date.now()),
    size:
      WIDGET_SIZES.find((size) => WIDGET_NAMES[size] === widgetName) ?? 'small',
    fontScale: PixelRatio.getFontScale(),
    width,
    height,
  };
  return {
    light: <HomeWidget {...props} scheme="light" />,
    dark: <HomeWidget {...props} scheme="dark" />,
  };
};
