import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColorFilter } from '../../hooks/useColorFilter';
import { useDependencies } from '../../hooks/useDependencies';
import { BORDER_WIDTH, colors, spacing } from '../../theme/tokens';
import type { MessageCard } from '../../types/deck';
import { formatWeekdayDate } from '../../utils/formatDate';
import { BodyText } from '../ui/BodyText';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { SenderTile } from '../ui/SenderTile';
import { CardFooter } from './CardFooter';
import { CardFrame } from './CardFrame';
import type { CardLayout } from './cardLayout';
import { getSenderName } from './cardText';
import { Snippet } from './Snippet';

interface SoloCardProps {
  card: MessageCard;
  layout: CardLayout;
}

export const SoloCard = memo(
  ({ card, layout }: SoloCardProps): ReactElement => {
    const { t } = useTranslation();
    const nowMs = useDependencies().clock.now();
    const dividerColor = useColorFilter()(colors.border);
    const { isShort, isNarrow } = layout;
    return (
      <CardFrame padding={layout.padding}>
        <View style={[styles.body, isShort && styles.shortBody]}>
          <View style={styles.header}>
            <SenderTile
              address={card.fromAddress ?? card.fromName}
              scale={isShort ? 3 : 4}
            />
            <View style={styles.fill}>
              <BodyText isBold size={18} align="left" numberOfLines={1}>
                {getSenderName(card, t)}
              </BodyText>
              {card.fromAddress !== null && (
                <BodyText
                  size={13}
                  color={colors.textLowEmphasis}
                  numberOfLines={1}
                  ellipsizeMode="middle"
                >
                  {card.fromAddress}
                </BodyText>
              )}
            </View>
            {card.isStarred && <Icon name="star" color={colors.points} />}
          </View>
          {!isShort && (
            <View>
              <Svg width="100%" height={BORDER_WIDTH}>
                <Line
                  x2="100%"
                  y1="50%"
                  y2="50%"
                  stroke={dividerColor}
                  strokeWidth={BORDER_WIDTH}
                  strokeDasharray="6 4"
                />
              </Svg>
            </View>
          )}
          <BodyText
            isBold
            size={isShort ? 18 : 24}
            numberOfLines={isShort ? 2 : 3}
          >
            {card.subject || t('common.noSubject')}
          </BodyText>
          <Snippet text={card.snippet} layout={layout} />
          {card.threadSiblingCount > 0 && (
            <View style={styles.thread}>
              <Icon name="forum-outline" size={16} color={colors.primary} />
              <BodyText
                size={13}
                color={colors.primary}
                numberOfLines={1}
                style={styles.fill}
              >
                {t('swipe.card.threadSiblings', {
                  count: card.threadSiblingCount,
                })}
              </BodyText>
            </View>
          )}
        </View>
        <CardFooter layout={layout}>
          <Chip
            icon={isNarrow ? undefined : 'clock-outline'}
            label={formatWeekdayDate(card.date, nowMs)}
          />
          {card.hasAttachment && (
            <Chip
              icon={isNarrow ? undefined : 'paperclip'}
              label={t('swipe.card.attachment')}
            />
          )}
        </CardFooter>
      </CardFrame>
    );
  },
);

const styles = StyleSheet.create({
  body: { flex: 1, gap: spacing.md, overflow: 'hidden' },
  shortBody: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thread: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
