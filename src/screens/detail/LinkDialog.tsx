import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyText } from '../../components/ui/BodyText';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useDependencies } from '../../hooks/useDependencies';
import type { MailLink } from '../../mail/parseLink';
import type { IconName } from '../../theme/actionStyles';
import { colors } from '../../theme/tokens';

const LINK_ICONS: Record<MailLink['kind'], IconName> = {
  web: 'open-in-new',
  email: 'email-edit-outline',
  phone: 'phone-outline',
};

interface LinkDialogProps {
  link: MailLink;
  onClose: () => void;
}

export const LinkDialog = ({
  link,
  onClose,
}: LinkDialogProps): ReactElement => {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const [hasFailed, setHasFailed] = useState(false);

  const openLink = (): void => {
    links.openUrl(link.url).then(onClose, () => setHasFailed(true));
  };

  return (
    <ConfirmDialog
      isOpen
      icon={LINK_ICONS[link.kind]}
      color={colors.primary}
      title={t(`detail.link.${link.kind}.title`)}
      message={t(`detail.link.${link.kind}.message`)}
      confirmLabel={t(`detail.link.${link.kind}.confirm`)}
      onConfirm={openLink}
      onCancel={onClose}
    >
      <BodyText isBold size={18} color={colors.points}>
        {link.destination}
      </BodyText>
      {hasFailed && (
        <BodyText accessibilityRole="alert" color={colors.delete}>
          {t('detail.link.failed')}
        </BodyText>
      )}
    </ConfirmDialog>
  );
};
