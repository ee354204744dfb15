import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { spacing } from '../../theme/tokens';
import { Button, type ButtonAction } from './Button';
import { Headline, type HeadlineProps } from './Headline';
import { Mascot } from './Mascot';

interface EmptyStateProps extends HeadlineProps {
  /** Selects the mascot's headgear. */
  level?: number;
  action?: ButtonAction;
  /** Rendered between `message` and `action`. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when it does not fit. */
export const EmptyState = ({
  level,
  action,
  children,
  ...headlineProps
}: EmptyStateProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        isCompact && styles.compactContent,
      ]}
    >
      <Mascot level={level} scale={isCompact ? 3 : 6} />
      <Headline {...headlineProps} />
      {children}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  compactContent: { gap: spacing.sm, paddingVertical: spacing.xs },
  action: { minWidth: 200, marginTop: spacing.xs },
});
