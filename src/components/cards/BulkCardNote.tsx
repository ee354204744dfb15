import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculatePoints } from '../../game/points';
import { ACTION_STYLES, type IconName } from '../../theme/actionStyles';
import { colors } from '../../theme/tokens';
import type { SenderGroup } from '../../types/deck';
import { BodyText } from '../ui/BodyText';
import { Icon } from '../ui/Icon';
import { describeExcludedMail } from './cardText';

const getNote = (
  group: SenderGroup,
  t: TFunction,
): { icon: IconName; color: string; text: string } => {
  const text = describeExcludedMail(group, t);
  if (text === null) {
    const points = calculatePoints('archive', group.messageIds.length);
    return {
      icon: 'circle-multiple',
      color: colors.points,
      text: t('swipe.card.worth', { points }),
    };
  }
  return group.starredCount > 0
    ? { icon: 'star', color: colors.points, text }
    : { ...ACTION_STYLES.keep, text };
};

interface BulkCardNoteProps {
  group: SenderGroup;
}

/** The mail that a bulk action leaves alone, or else the points that it earns. */
export const BulkCardNote = ({ group }: BulkCardNoteProps): ReactElement => {
  const { t } = useTranslation();
  const { icon, color, text } = getNote(group, t);
  return (
    <>
      <Icon name={icon} size={18} color={color} />
      <BodyText
        size={13}
        color={colors.textMediumEmphasis}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </BodyText>
    </>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});
