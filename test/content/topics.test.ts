import { findTopic, TOPICS } from '../../src/content/topics';
import { topicSchema } from '../../src/domain/topic-schema';
import { toFahrenheit } from '../../src/domain/units';

const ALL_TEXT = TOPICS.flatMap(({ title, tip, body }) => [title, tip, body]).join('\n');

test('there are at least 12 topics', () => {
  expect(TOPICS.length).toBeGreaterThanOrEqual(12);
});

test('each topic has a unique id', () => {
  expect(new Set(TOPICS.map((topic) => topic.id)).size).toBe(TOPICS.length);
});

test.each(['ratios', 'blooming', 'grind-sizes', 'water-temperature', 'caffeine-and-sleep'])(
  'findTopic finds "%s"',
  (id) => {
    expect(findTopic(id)?.id).toBe(id);
  },
);

test('findTopic returns undefined for an unknown id', () => {
  expect(findTopic('unknown')).toBeUndefined();
});

describe.each(TOPICS)('$id', (topic) => {
  test('matches the schema, with no unknown field', () => {
    expect(topicSchema.parse(topic)).toEqual(topic);
  });

  test('has a tip of at most 110 characters', () => {
    expect(topic.tip.length).toBeLessThanOrEqual(110);
  });

  test('has at least 3 paragraphs, separated by one blank line', () => {
    expect(topic.body).toMatch(/^.+(\n\n.+){2,}$/);
  });
});

test('no topic uses the word "safe"', () => {
  expect(ALL_TEXT).not.toMatch(/\bsafe(ly)?\b/i);
});

test('each Celsius value is followed by its Fahrenheit equivalent', () => {
  const matches = [...ALL_TEXT.matchAll(/([\d.]+) °C(?: \((\d+) °F\))?/g)];
  expect(matches).not.toHaveLength(0);
  for (const [, tempC, tempF] of matches) {
    expect(Number(tempF)).toBe(toFahrenheit(Number(tempC)));
  }
});
