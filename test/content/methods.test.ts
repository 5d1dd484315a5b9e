import { getMethod, METHODS } from '../../src/content/methods';
import { findTopic } from '../../src/content/topics';
import { METHOD_IDS, type MethodId } from '../../src/domain/brew/constants';
import { brewMethodSchema } from '../../src/domain/brew/method-schema';

test('METHODS lists every method id in order', () => {
  expect(METHODS.map((method) => method.id)).toEqual(METHOD_IDS);
});

test.each(METHODS)('$id matches the schema, with no unknown field', (method) => {
  expect(brewMethodSchema.parse(method)).toEqual(method);
});

test.each(METHODS)('$id links only to existing topics', ({ topicIds }) => {
  expect(topicIds.filter((topicId) => !findTopic(topicId))).toEqual([]);
});

test.each<[MethodId, ...unknown[]]>([
  ['pourover', 'Pour over', 16, 14, 18, 'totalWater', 94, 'medium-fine'],
  ['aeropress', 'AeroPress', 15, 12, 17, 'totalWater', 88, 'medium'],
  ['frenchpress', 'French press', 15, 12, 17, 'totalWater', 94, 'coarse'],
  ['espresso', 'Espresso', 2, 1.5, 3, 'beverageOut', 93, 'fine'],
  ['coldbrew', 'Cold brew', 8, 5, 12, 'totalWater', null, 'coarse'],
])(
  '%s has the specified defaults and range',
  (id, name, defaultRatio, ratioMin, ratioMax, ratioBasis, tempC, grind) => {
    const expected = { name, defaultRatio, ratioMin, ratioMax, ratioBasis, tempC, grind };
    expect(getMethod(id)).toMatchObject(expected);
  },
);
