import { screen } from '@testing-library/react-native';
import { ITEMS } from '@weather-prep/core';
import fc from 'fast-check';

import { situations } from '../../core/test/support/arbitraries.ts';
import { json, mockBackend } from './support/backend';
import { resetPhone, setLanguage } from './support/phone';
import { press, renderApp, storePlace } from './support/renderApp';

const BROKEN = /NaN|undefined|Infinity|[−-]0(\.0)?°|\{\{|[a-z]\.[a-zA-Z]/;

/** All text and spoken labels on the screen. */
const wordsOf = (node) =>
  typeof node === 'string'
    ? [node]
    : [
        node.props.accessibilityLabel ?? node.props['aria-label'] ?? '',
        ...(node.children ?? []).flatMap(wordsOf),
      ];

const SAMPLES = fc.sample(situations, { seed: 20270106, numRuns: 12 });

test.each(SAMPLES.map((situation, index) => [index, situation]))(
  'no screen holds NaN, undefined, −0 or a key: generated forecast %i',
  async (index, { bundle, now }) => {
    await resetPhone(now);
    setLanguage(index % 2 ? 'ko' : 'en');
    mockBackend().forecast = () => json(bundle);
    await storePlace();
    await renderApp();
    const item = ITEMS[Math.floor(index / 2)];
    for (const testID of [
      `item-${item}`,
      'evidence-close',
      'tab-hourly',
      'hour-row-1',
      'tab-week',
      `week-row-${index % 7}`,
      `week-item-${item}`,
    ]) {
      await press(testID);
      const words = [screen.toJSON()].flat().flatMap(wordsOf);
      expect(words.filter((text) => BROKEN.test(text))).toEqual([]);
    }
  }
);
