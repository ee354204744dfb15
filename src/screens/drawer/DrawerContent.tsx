import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AccountSwitcher } from '../../components/accounts/AccountSwitcher';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Wordmark } from '../../components/ui/Wordmark';
import { colors, spacing } from '../../theme/tokens';
import { InboxQueryPicker } from './InboxQueryPicker';
import { ModePicker } from './ModePicker';

interface DrawerContentProps {
  onClose: () => void;
}

export const DrawerContent = ({
  onClose,
}: DrawerContentProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Wordmark />
      <SectionHeader title={t('drawer.selectMode')} />
      <ModePicker onSelect={onClose} />
      <SectionHeader title={t('drawer.filter')} style={styles.tightHeader} />
      <InboxQueryPicker onSelect={onClose} />
      <SectionHeader title={t('accounts.title')} style={styles.tightHeader} />
      <AccountSwitcher onSwitch={onClose} />
      <ListRow
        icon="account-remove-outline"
        iconColor={colors.textMediumEmphasis}
        title={t('accounts.remove')}
        trailing={null}
        onPress={() => {
          onClose();
          navigation.navigate('ManageAccounts');
        }}
      />
      <View style={styles.footer}>
        <Icon name="shield-lock-outline" color={colors.keep} />
        <BodyText
          size={13}
          color={colors.textLowEmphasis}
          style={styles.footerText}
        >
          {t('drawer.privacy')}
        </BodyText>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  tightHeader: { paddingTop: spacing.md, paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingTop: spacing.lg,
  },
  footerText: { flex: 1 },
});
