import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { PixelText } from '../../components/ui/PixelText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../theme/tokens';

interface OnboardingPaneProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export const OnboardingPane = ({
  illustration,
  title,
  message,
  children,
}: OnboardingPaneProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {illustration}
      <PixelText
        accessibilityRole="header"
        size={isCompact ? 12 : 16}
        align="center"
        style={styles.title}
      >
        {title}
      </PixelText>
      <BodyText
        size={isCompact ? 15 : 16}
        color={colors.textMediumEmphasis}
        align="center"
        style={styles.message}
      >
        {message}
      </BodyText>
      <View style={styles.details}>{children}</View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.md, marginBottom: spacing.sm },
  message: { maxWidth: 320 },
  details: { width: '100%', maxWidth: 440, marginTop: spacing.md },
});
