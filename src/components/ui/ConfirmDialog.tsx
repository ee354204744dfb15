import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { IconName } from '../../theme/actionStyles';
import { colors, radii, spacing } from '../../theme/tokens';
import { BodyText } from './BodyText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ModalLayer } from './ModalLayer';
import { Panel } from './Panel';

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
}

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
}: ConfirmDialogProps): ReactElement | null => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(isOpen ? title : null);
  if (!isOpen) {
    return null;
  }
  return (
    <ModalLayer onClose={onCancel}>
      <View
        style={[
          styles.container,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <Panel role="alertdialog" borderColor={color} style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <IconTile icon={icon} color={color} />
              <BodyText
                accessibilityRole="header"
                isBold
                size={18}
                style={styles.title}
              >
                {title}
              </BodyText>
            </View>
            <BodyText color={colors.textMediumEmphasis}>{message}</BodyText>
            {children}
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
          </ScrollView>
        </Panel>
      </View>
    </ModalLayer>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    padding: 0,
    borderRadius: radii.card,
  },
  content: { gap: spacing.lg, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  buttons: { gap: spacing.sm },
});
