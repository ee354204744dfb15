import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { colors, spacing } from '../../theme/tokens';

interface SettingsPageProps {
  title: string;
  footnote: string;
  onBack?: () => void;
  children: ReactNode;
}

export const SettingsPage = ({
  title,
  footnote,
  onBack,
  children,
}: SettingsPageProps): ReactElement => (
  <Screen>
    <ScreenHeader title={title} onBack={onBack} />
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      <BodyText
        align="center"
        size={13}
        color={colors.textLowEmphasis}
        style={styles.footnote}
      >
        {footnote}
      </BodyText>
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  footnote: { padding: spacing.lg },
});
