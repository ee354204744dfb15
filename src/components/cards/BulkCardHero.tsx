import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useColorFilter } from '../../hooks/useColorFilter';
import { selectInboxQuery } from '../../store/selectors/deckSelectors';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import type { SenderGroup } from '../../types/deck';
import { formatNumber } from '../../utils/formatNumber';
import { BodyText } from '../ui/BodyText';
import { Glow } from '../ui/Glow';
import { PixelText } from '../ui/PixelText';
import { SenderSprite } from '../ui/SenderSprite';

const GLOW_SIZE = 300;
const MIN_MEDIUM_SPRITE_SCALE = 5;
const MIN_LARGE_SPRITE_SCALE = 7;
const MAX_LARGE_COUNT_LENGTH = 3;

const getCountSize = (count: string, spriteScale: number): 16 | 24 | 32 => {
  if (
    spriteScale >= MIN_LARGE_SPRITE_SCALE &&
    count.length <= MAX_LARGE_COUNT_LENGTH
  ) {
    return 32;
  }
  return spriteScale >= MIN_MEDIUM_SPRITE_SCALE ? 24 : 16;
};

interface BulkCardHeroProps {
  group: SenderGroup;
  spriteScale: number;
}

export const BulkCardHero = ({
  group,
  spriteScale,
}: BulkCardHeroProps): ReactElement => {
  const { t } = useTranslation();
  const backgroundColor = useColorFilter()(colors.background);
  const isFiltered = useAppSelector(selectInboxQuery) !== 'everything';
  const count = formatNumber(group.messageIds.length);

  return (
    <View
      style={[
        styles.hero,
        { backgroundColor, gap: spriteScale * 2 + spacing.xs },
      ]}
    >
      <View style={styles.sprite}>
        <Glow size={GLOW_SIZE} />
        <View>
          <SenderSprite address={group.fromAddress} scale={spriteScale} />
        </View>
      </View>
      <View style={styles.count}>
        <PixelText
          size={getCountSize(count, spriteScale)}
          allowFontScaling={false}
        >
          {count}
        </PixelText>
        <BodyText
          size={13}
          color={colors.textMediumEmphasis}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(isFiltered ? 'swipe.card.inFilter' : 'swipe.card.inInbox')}
        </BodyText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
  sprite: { alignItems: 'center', justifyContent: 'center' },
  count: { flexShrink: 1 },
});
