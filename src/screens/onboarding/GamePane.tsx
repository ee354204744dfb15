import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BadgeFrame } from '../../components/ui/BadgeFrame';
import { BodyText } from '../../components/ui/BodyText';
import { Confetti } from '../../components/ui/Confetti';
import { Glow } from '../../components/ui/Glow';
import { Mascot } from '../../components/ui/Mascot';
import { Panel } from '../../components/ui/Panel';
import { BADGE_CATALOG } from '../../game/badgeCatalog';
import { LEVELS } from '../../game/levels';
import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../theme/tokens';
import { OnboardingPane } from './OnboardingPane';

const CROWNED_LEVEL = 5;

export const GamePane = (): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const mascotScale = isCompact ? 5 : 9;
  const features = [
    {
      icon: 'crown',
      color: colors.points,
      label: t('onboarding.game.levels', { count: LEVELS.length }),
    },
    {
      icon: 'fire',
      color: colors.warning,
      label: t('onboarding.game.streaks'),
    },
    {
      icon: 'trophy',
      color: colors.archive,
      label: t('onboarding.game.badges', { count: BADGE_CATALOG.length }),
    },
  ] as const;
  return (
    <OnboardingPane
      illustration={
        <View style={[styles.illustration, { height: mascotScale * 26 }]}>
          <Glow size={mascotScale * 28} />
          <Confetti height={mascotScale * 22} />
          <Mascot level={CROWNED_LEVEL} scale={mascotScale} isHopping />
        </View>
      }
      title={t('onboarding.game.title')}
      message={t('onboarding.game.message')}
    >
      <Panel style={[styles.features, !isCompact && styles.spacedFeatures]}>
        {features.map(({ icon, color, label }) => (
          <View key={icon} style={styles.feature}>
            <BadgeFrame icon={icon} color={color} scale={isCompact ? 3 : 4} />
            <BodyText isBold size={13} align="center">
              {label}
            </BodyText>
          </View>
        ))}
      </Panel>
    </OnboardingPane>
  );
};

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  features: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  spacedFeatures: { marginTop: spacing.md },
  feature: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
