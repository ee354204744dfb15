import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  describeExcludedMail,
  getSenderName,
} from '../../../components/cards/cardText';
import { BodyText } from '../../../components/ui/BodyText';
import { SenderTile } from '../../../components/ui/SenderTile';
import { colors, spacing } from '../../../theme/tokens';
import type { SenderGroup } from '../../../types/deck';

interface SenderHeaderProps {
  group: SenderGroup;
}

export const SenderHeader = ({ group }: SenderHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const facts = [
    t('common.emailCount', { count: group.messageIds.length }),
    describeExcludedMail(group, t),
  ];
  return (
    <View style={styles.header}>
      <SenderTile address={group.fromAddress} />
      <View style={styles.text}>
        <BodyText
          accessibilityRole="header"
          isBold
          size={18}
          align="left"
          numberOfLines={2}
        >
          {getSenderName(group, t)}
        </BodyText>
        <BodyText size={13} color={colors.textLowEmphasis}>
          {facts.filter(Boolean).join(' · ')}
        </BodyText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1 },
});
