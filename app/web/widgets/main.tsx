import { phoneLanguage } from '@platform/locale';
import { useTextScale } from '@platform/textScale';
import { WIDGET_SIZES, widgetFrame } from '@weather-prep/core';
import { HomeWidget } from '@widgets/android/HomeWidget';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useColorScheme } from 'react-native';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { WIDGET_STATES } from './states';
import { TreeView } from './TreeView';
import type { NativeTree } from './TreeView';

/** In dp: what a common launcher gives, and the least that each widget accepts. */
const PLACEMENTS = {
  usual: {
    small: { width: 160, height: 170 },
    medium: { width: 340, height: 170 },
    large: { width: 340, height: 356 },
  },
  least: {
    small: { width: 110, height: 110 },
    medium: { width: 250, height: 110 },
    large: { width: 250, height: 250 },
  },
};

const Gallery = (): ReactElement[] => {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { textScale } = useTextScale();
  return Object.entries(WIDGET_STATES).map(([name, { data, now }]) => (
    <section key={name} aria-label={name}>
      <h2>Made-up weather: {name}</h2>
      <div className="sizes">
        {Object.entries(PLACEMENTS).flatMap(([placement, areas]) =>
          WIDGET_SIZES.map((size) => {
            const frame = widgetFrame(phoneLanguage(), data, now);
            const tree = buildWidgetTree(
              <HomeWidget
                frame={frame}
                size={size}
                scheme={scheme}
                fontScale={textScale}
                {...areas[size]}
              />
            );
            return (
              <div
                key={`${placement}-${size}`}
                data-testid={`${placement}-${size}`}>
                <TreeView tree={tree as NativeTree} />
              </div>
            );
          })
        )}
      </div>
    </section>
  ));
};

createRoot(document.getElementById('gallery')!).render(<Gallery />);
