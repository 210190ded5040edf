import { resources } from '@i18n/index';

/** Each sentence's key and the values that it takes, plural forms as one. */
const shapeOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${path}${key.replace(/_(one|other)$/, '')} ${[...new Set(value.match(/{{\w+}}/g))].sort()}`
      : shapeOf(value, `${path}${key}.`)
  );

test('Korean and English have the same sentences, with the same blanks', () => {
  expect(new Set(shapeOf(resources.ko))).toEqual(
    new Set(shapeOf(resources.en))
  );
});
