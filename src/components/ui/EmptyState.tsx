import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { Button, type ButtonAction } from './Button';
import { Mascot } from './Mascot';
import { PixelText } from './PixelText';

interface EmptyStateProps {
  title: string;
  message: string;
  titleColor?: string;
  /** Selects the mascot's headgear. */
  level?: number;
  action?: ButtonAction;
  /** Rendered between `message` and `action`. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when it does not fit. */
export const EmptyState = ({
  title,
  message,
  titleColor,
  level,
  action,
  children,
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
      <PixelText
        accessibilityRole="header"
        size={isCompact ? 12 : 16}
        color={titleColor}
        shadowColor={colors.border}
        align="center"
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
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: spacing.xs },
});
