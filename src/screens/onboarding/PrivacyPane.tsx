import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PrivacyToggles } from '../../components/settings/PrivacyToggles';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { Mascot } from '../../components/ui/Mascot';
import { Panel } from '../../components/ui/Panel';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../theme/tokens';
import { OnboardingPane } from './OnboardingPane';

const PROMISES = [
  { id: 'password', icon: 'key-remove' },
  { id: 'server', icon: 'server-off' },
  { id: 'reading', icon: 'robot-off' },
  { id: 'ads', icon: 'advertisements-off' },
  { id: 'sale', icon: 'currency-usd-off' },
] as const;

export const PrivacyPane = (): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <OnboardingPane
      illustration={!isCompact && <Mascot scale={5} isHopping />}
      title={t('onboarding.privacy.title')}
      message={t('onboarding.privacy.message')}
    >
      <Panel isElevated borderColor={colors.primary} style={styles.promises}>
        {PROMISES.map(({ id, icon }) => (
          <View key={id} style={styles.promise}>
            <Icon name={icon} color={colors.keep} />
            <BodyText style={styles.promiseText}>
              {t(`onboarding.privacy.promises.${id}`)}
            </BodyText>
          </View>
        ))}
      </Panel>
      <SectionHeader
        title={t('onboarding.privacy.optionalTitle')}
        detail={t('onboarding.privacy.optionalDetail')}
      />
      <Panel style={styles.toggles}>
        <PrivacyToggles />
      </Panel>
    </OnboardingPane>
  );
};

const styles = StyleSheet.create({
  promises: { gap: spacing.md },
  promise: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  promiseText: { flex: 1 },
  toggles: { paddingVertical: spacing.xs },
});
