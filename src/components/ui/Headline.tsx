import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { PixelText } from './PixelText';

export interface HeadlineProps {
  title: string;
  message: string;
  titleColor?: string;
}

/** A centred title and the sentence below it. */
export const Headline = ({
  title,
  message,
  titleColor,
}: HeadlineProps): ReactElement => {
  const isCompact = useIsCompact();
  return (
    <View style={[styles.headline, isCompact && styles.compactHeadline]}>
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
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
  compactHeadline: { gap: spacing.sm },
  message: { maxWidth: 320 },
});
