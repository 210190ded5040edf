import { THEMES } from '@assets/theme';
import { LANGUAGES, WIDGET_SIZES, widgetFrame } from '@weather-prep/core';
import { HomeWidget } from '@widgets/android/HomeWidget';
import fc from 'fast-check';
import { buildWidgetTree } from 'react-native-android-widget/lib/commonjs/api/build-widget-tree';

import { WIDGET_STATES } from '../web/widgets/states';
import { nodesOf, wordsOf } from './support/launcher';

const build = (state, size, { lang = 'en', ...props } = {}) => {
  const { data, now } = WIDGET_STATES[state];
  const height = size === 'large' ? 356 : 170;
  return buildWidgetTree(
    <HomeWidget
      frame={widgetFrame(lang, data, now)}
      size={size}
      scheme="light"
      fontScale={1}
      width={340}
      height={height}
      {...props}
    />
  );
};

test('each size adds to the one before', () => {
  const now = ['Gangnam-gu', '33°', 'Feels like 35°'];
  const three = ['Umbrella', 'Mask', 'Water'];
  expect(wordsOf(build('five needed', 'small'))).toEqual([
    'Gangnam-gu',
    '33°',
    'As of 09:40',
  ]);
  expect(wordsOf(build('five needed', 'medium'))).toEqual([
    ...now,
    'For Mon 12 Oct',
    '+2',
    ...three,
    'As of 09:40',
  ]);
  expect(wordsOf(build('five needed', 'large'))).toEqual([
    ...now,
    '10:00',
    '33° · Rain 60%',
    'For Mon 12 Oct',
    ...three,
    'Sunscreen',
    'Parasol',
    'As of 09:40',
  ]);
});

test('a large widget shows every item, even in its least room at the largest text', () => {
  const words = wordsOf(
    build('five needed', 'large', { width: 250, height: 250, fontScale: 2 })
  );
  expect(words).toContain('Parasol');
});

test('where items do not fit, the last are dropped and counted', () => {
  const words = wordsOf(
    build('five needed', 'medium', { width: 250, height: 90, fontScale: 2 })
  );
  expect(words).toEqual(expect.arrayContaining(['Umbrella', 'Mask', '+3']));
  expect(words).not.toContain('Water');
});

test.each([
  ['nothing needed', 'Nothing to carry'],
  ['dust missing', "Can't tell: Mask"],
  ["can't tell", "Can't tell what to take"],
  ['no region', 'Open the app to choose a region'],
  ['three days closed', 'Open the app to update'],
])('%s reads "%s"', (state, text) => {
  expect(wordsOf(build(state, 'medium'))).toContain(text);
  expect(wordsOf(build(state, 'large'))).toContain(text);
});

test.each(WIDGET_SIZES)(
  'a %s widget marks expired data, speaks, opens Today and has a dark face',
  (size) => {
    const tree = build('expired', size, { scheme: 'dark' });
    expect(wordsOf(tree)).toContain('Expired · 12 Oct 09:40');
    expect(tree.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'weatherprep://today' },
      accessibilityLabel: expect.stringMatching(
        /^Gangnam-gu\. Rain, 9 degrees\. .*Expired/
      ),
      backgroundColor: THEMES.dark.colors.card,
    });
  }
);

test.each(Object.keys(WIDGET_STATES))(
  '"%s" builds in every size, whatever room and text size the phone gives',
  (state) => {
    const settings = fc.record({
      lang: fc.constantFrom(...LANGUAGES),
      scheme: fc.constantFrom('light', 'dark'),
      fontScale: fc.constantFrom(0.8, 1, 1.3, 2),
      width: fc.integer({ min: 0, max: 900 }),
      height: fc.integer({ min: 0, max: 900 }),
    });
    fc.assert(
      fc.property(settings, (given) => {
        for (const { props } of WIDGET_SIZES.flatMap((size) =>
          nodesOf(build(state, size, given))
        )) {
          // Android reads a negative length as "fill" or "wrap", and cannot take NaN.
          const lengths = [props.width, props.height, props.fontSize].filter(
            (length) => length !== undefined
          );
          if (!lengths.every((length) => Number.isFinite(length) && length > 0))
            return false;
        }
        return true;
      }),
      { seed: 6, numRuns: 25 }
    );
  }
);
