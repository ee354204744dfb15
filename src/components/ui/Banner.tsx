import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMaxRowFontScale } from '../../hooks/useMaxRowFontScale';
import type { IconName } from '../../theme/actionStyles';
import { colors, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { SmallButton } from './SmallButton';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  color?: string;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

/** Describes a lasting condition, and announces `title` when it appears. */
export const Banner = ({
  icon,
  title,
  message,
  color = colors.warning,
  action,
  style,
}: BannerProps): ReactElement => {
  const maxFontScale = useMaxRowFontScale();
  useAnnouncement(title);
  return (
    <Panel borderColor={color} style={[styles.banner, style]}>
      <Icon name={icon} color={color} />
      <View accessible accessibilityRole="alert" style={styles.text}>
        <BodyText isBold size={13} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </BodyText>
        {message !== undefined && (
          <BodyText
            size={13}
            color={colors.textMediumEmphasis}
            maxFontSizeMultiplier={maxFontScale}
          >
            {message}
          </BodyText>
        )}
      </View>
      {action && <SmallButton {...action} color={color} />}
    </Panel>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
