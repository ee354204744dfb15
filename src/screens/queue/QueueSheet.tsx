import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/ui/Sheet';
import { InboxProgress } from './InboxProgress';
import { PendingActions } from './PendingActions';

interface QueueSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export const QueueSheet = ({
  isOpen,
  onClose,
}: QueueSheetProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('queue.title')}>
      <InboxProgress />
      <PendingActions />
    </Sheet>
  );
};
