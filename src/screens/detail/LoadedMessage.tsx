import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { Panel } from '../../components/ui/Panel';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectLevel } from '../../store/selectors/gameSelectors';
import { spacing } from '../../theme/tokens';
import type { MessageContent } from '../../types/messageContent';
import { MAX_BODY_BYTES } from '../../usecases/loadMessageContent';
import { formatSize } from '../../utils/formatNumber';
import { AttachmentList } from './AttachmentList';
import { HtmlBody } from './HtmlBody';
import { MessageHeader } from './MessageHeader';

interface LoadedMessageProps {
  content: MessageContent;
}

export const LoadedMessage = ({
  content: { headers, body, attachments },
}: LoadedMessageProps): ReactElement => {
  const { t } = useTranslation();
  const level = useAppSelector(selectLevel).number;
  const isCompact = useIsCompact();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <MessageHeader headers={headers} />
      {body.kind === 'html' ? (
        <HtmlBody html={body.html} />
      ) : (
        <Panel style={styles.emptyBody}>
          <EmptyState
            level={level}
            title={t(`detail.${body.kind}.title`)}
            message={t(`detail.${body.kind}.message`, {
              limit: formatSize(MAX_BODY_BYTES),
            })}
          />
        </Panel>
      )}
      {attachments.length > 0 && <AttachmentList attachments={attachments} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.md },
  compactContainer: { gap: spacing.xs },
  emptyBody: { flex: 1, padding: 0 },
});
