import { BADGE_CATALOG } from '../../game/badgeCatalog';
import { createI18n } from '../createI18n';

const { t } = createI18n();

const listCriterionTexts = (table: 'criteria' | 'descriptions') =>
  BADGE_CATALOG.map(({ criterion }) =>
    t(`badges.${table}.${criterion.metric}`, { count: criterion.threshold }),
  );

describe.each([
  ['title', BADGE_CATALOG.map(({ title }) => t(title))],
  ['criterion', listCriterionTexts('criteria')],
  ['description', listCriterionTexts('descriptions')],
])('the %s of each badge', (_, texts: string[]) => {
  test('is translated', () => {
    expect(texts.filter(text => /^badges\.|{{/.test(text))).toEqual([]);
  });

  test('is unique', () => {
    expect(new Set(texts).size).toBe(BADGE_CATALOG.length);
  });
});
