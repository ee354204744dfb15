import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Headline, type HeadlineProps } from '../../components/ui/Headline';
import { spacing } from '../../theme/tokens';

interface OnboardingPaneProps extends HeadlineProps {
  illustration: ReactNode;
  children?: ReactNode;
}

export const OnboardingPane = ({
  illustration,
  children,
  ...headlineProps
}: OnboardingPaneProps): ReactElement => (
  <ScrollView
    alwaysBounceVertical={false}
    contentContainerStyle={styles.content}
  >
    <View style={styles.illustration}>{illustration}</View>
    <Headline {...headlineProps} />
    <View style={styles.details}>{children}</View>
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  illustration: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  details: { flexGrow: 2, width: '100%', maxWidth: 440 },
});
