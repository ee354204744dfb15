import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { BADGE_CATALOG } from './badgeCatalog';
import { BADGE_CATEGORIES } from './badgeDefinition';

test.each(['id', 'icon'] as const)(
  'each of the 88 badges has its own %s',
  field => {
    const values = new Set(BADGE_CATALOG.map(badge => badge[field]));

    expect(values.size).toBe(88);
  },
);

test('every icon exists in the icon font', () => {
  expect(BADGE_CATALOG.filter(({ icon }) => !(icon in glyphMap))).toEqual([]);
});

describe.each(BADGE_CATEGORIES)('the %s category', category => {
  const badges = BADGE_CATALOG.filter(badge => badge.category === category);

  test('has 11 badges', () => {
    expect(badges).toHaveLength(11);
  });

  test('uses at least two metrics', () => {
    const metrics = new Set(badges.map(badge => badge.criterion.metric));

    expect(metrics.size).toBeGreaterThanOrEqual(2);
  });
});
