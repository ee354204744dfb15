import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName } from '../../theme/actionStyles';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { BodyText, MaxFontScaleContext } from './BodyText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';
import { Panel } from './Panel';

const MAX_WIDTH = 400;

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Colours the border, the icon and the confirm button. */
  color?: string;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Rendered between `message` and the buttons. */
  children?: ReactNode;
  /** Rendered below the dialog, above the scrim. */
  footer?: ReactNode;
}

/** Ignores taps outside it, which may be meant for the screen that it just covered. */
export const ConfirmDialog = ({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  color = colors.points,
  isBusy,
  onConfirm,
  onCancel,
  children,
  footer,
}: ConfirmDialogProps): ReactElement | null => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(isOpen ? title : null);
  if (!isOpen) {
    return null;
  }
  return (
    <ModalLayer hasScrim={false} onClose={onCancel}>
      <View
        style={[
          styles.container,
          {
            paddingTop: insets.top + spacing.sm,
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        <Panel role="alertdialog" borderColor={color} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <IconTile icon={icon} color={color} />
              <BodyText
                accessibilityRole="header"
                isBold
                size={18}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.title}
              >
                {title}
              </BodyText>
            </View>
            <BodyText color={colors.textMediumEmphasis}>{message}</BodyText>
            {children}
          </ScrollView>
          <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
            <View style={styles.buttons}>
              <Button
                label={confirmLabel}
                color={color}
                isBusy={isBusy}
                onPress={onConfirm}
              />
              <Button
                variant="outline"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onCancel}
              />
            </View>
          </MaxFontScaleContext>
        </Panel>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    padding: 0,
    borderRadius: radii.card,
  },
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1, minWidth: 0 },
  buttons: { gap: spacing.sm, padding: spacing.lg },
  footer: { width: '100%', maxWidth: MAX_WIDTH },
});
