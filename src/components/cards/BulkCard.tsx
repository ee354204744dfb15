import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { useDependencies } from '../../hooks/useDependencies';
import { colors, spacing } from '../../theme/tokens';
import type { SenderGroup } from '../../types/deck';
import { formatShortRelativeDate } from '../../utils/formatDate';
import { BodyText } from '../ui/BodyText';
import { BulkCardChips } from './BulkCardChips';
import { BulkCardHero } from './BulkCardHero';
import { BulkCardNote } from './BulkCardNote';
import { CardFooter } from './CardFooter';
import { CardFrame } from './CardFrame';
import {
  fitBulkContent,
  PREVIEW_ROW_HEIGHT,
  type CardLayout,
} from './cardLayout';
import { getSenderName } from './cardText';

interface BulkCardProps {
  group: SenderGroup;
  layout: CardLayout;
}

export const BulkCard = memo(
  ({ group, layout }: BulkCardProps): ReactElement => {
    const { t } = useTranslation();
    const nowMs = useDependencies().clock.now();
    const { previewCount, spriteScale, hasChips } = fitBulkContent(
      layout,
      group.previews.length,
    );
    const previewStyle = {
      height: PREVIEW_ROW_HEIGHT * layout.fontScale,
      borderTopColor: useColorFilter()(colors.border),
    };
    return (
      <CardFrame padding={layout.padding}>
        <BulkCardHero group={group} spriteScale={spriteScale} />
        <BodyText
          isBold
          size={layout.isShort ? 18 : 22}
          align="left"
          numberOfLines={1}
          style={styles.name}
        >
          {getSenderName(group, t)}
        </BodyText>
        <BodyText
          size={13}
          color={colors.textLowEmphasis}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {group.fromAddress}
        </BodyText>
        {hasChips && <BulkCardChips group={group} isNarrow={layout.isNarrow} />}
        {previewCount > 0 && <View style={styles.spacer} />}
        {group.previews.slice(0, previewCount).map(({ id, subject, date }) => (
          <View key={id} style={[styles.preview, previewStyle]}>
            <BodyText align="left" numberOfLines={1} style={styles.fill}>
              {subject || t('common.noSubject')}
            </BodyText>
            <BodyText size={13} color={colors.textLowEmphasis}>
              {formatShortRelativeDate(date, nowMs, t)}
            </BodyText>
          </View>
        ))}
        <CardFooter layout={layout}>
          <BulkCardNote group={group} />
        </CardFooter>
      </CardFrame>
    );
  },
);

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm },
  spacer: { height: spacing.sm },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
  },
  fill: { flex: 1 },
});
