import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLevel } from '../../store/selectors/gameSelectors';
import { LoadedMessage } from './LoadedMessage';
import { MessageSkeleton } from './MessageSkeleton';
import { UnavailableMessage } from './UnavailableMessage';
import type { MessageState } from './useMessageContent';

interface MessagePaneProps {
  message: MessageState;
  onDismissMissing: () => void;
}

export const MessagePane = ({
  message,
  onDismissMissing,
}: MessagePaneProps): ReactElement => {
  const { t } = useTranslation();
  const level = useAppSelector(selectLevel).number;
  switch (message.status) {
    case 'loading':
      return <MessageSkeleton />;
    case 'unavailable':
      return <UnavailableMessage problem={message.problem} />;
    case 'failed':
      return message.failure === 'not_found' ? (
        <EmptyState
          level={level}
          title={t('detail.missing.title')}
          message={t('detail.missing.message')}
          action={{
            label: t('detail.missing.dismiss'),
            onPress: onDismissMissing,
          }}
        />
      ) : (
        <EmptyState
          level={level}
          title={t('detail.failedTitle')}
          message={t(`common.failure.${message.failure}`)}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: message.retryLoad,
          }}
        />
      );
    case 'loaded':
      return (
        <LoadedMessage
          key={message.content.headers.id}
          content={message.content}
        />
      );
  }
};
