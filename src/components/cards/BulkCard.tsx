import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColorFilter } from '../../hooks/useColorFilter';
import { useDependencies } from '../../hooks/useDependencies';
import { colors, spacing } from '../../theme/tokens';
import type { SenderGroup } from '../../types/deck';
import { formatShortRelativeDate } from '../../utils/formatDate';
import { BodyText } from '../ui/BodyText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { BulkCardHero } from './BulkCardHero';
import { CardFooter } from './CardFooter';
import { CardFrame } from './CardFrame';
import {
  fitBulkContent,
  PREVIEW_ROW_HEIGHT,
  type CardLayout,
} from './cardLayout';
import {
  describeDateRange,
  describeExcludedMail,
  getSenderName,
} from './cardText';

const MAX_DATE_RANGE_LENGTH = 21;

interface BulkCardProps {
  group: SenderGroup;
  layout: CardLayout;
}

export const BulkCard = memo(
  ({ group, layout }: BulkCardProps): ReactElement => {
    const { t } = useTranslation();
    const nowMs = useDependencies().clock.now();
    const { previewCount, spriteScale } = fitBulkContent(
      layout,
      group.previews.length,
    );
    const excludedMail = describeExcludedMail(group, t);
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
        <View
          style={[styles.chips, previewCount > 0 && styles.chipsAbovePreviews]}
        >
          <Chip
            icon={layout.isNarrow ? undefined : 'calendar-range'}
            label={describeDateRange(group, nowMs, t, MAX_DATE_RANGE_LENGTH)}
          />
          {group.unsubscribeMethods.length > 0 && (
            <Chip
              icon={layout.isNarrow ? undefined : 'email-off-outline'}
              color={colors.unsubscribe}
              label={t(
                layout.isNarrow
                  ? 'common.action.unsubscribe'
                  : 'swipe.card.canUnsubscribe',
              )}
            />
          )}
        </View>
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
          {excludedMail !== null && (
            <>
              {group.starredCount > 0 ? (
                <Icon name="star" size={18} color={colors.points} />
              ) : (
                <Icon name="check-bold" size={16} color={colors.keep} />
              )}
              <BodyText
                size={13}
                color={colors.textMediumEmphasis}
                numberOfLines={1}
                style={styles.fill}
              >
                {excludedMail}
              </BodyText>
            </>
          )}
        </CardFooter>
      </CardFrame>
    );
  },
);

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
  chipsAbovePreviews: { marginBottom: spacing.sm },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
  },
  fill: { flex: 1 },
});
