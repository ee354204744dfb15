import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import type { MessageHeaders } from '../../types/messageContent';
import { HeaderTable } from './HeaderTable';
import { SenderRow } from './SenderRow';

interface MessageHeaderProps {
  headers: MessageHeaders;
}

export const MessageHeader = ({
  headers,
}: MessageHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedLineCount = isCompact ? 1 : 2;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.container}
      contentContainerStyle={!isCompact && styles.regularContent}
    >
      <BodyText
        accessibilityRole="header"
        isBold
        size={isCompact ? 18 : 22}
        numberOfLines={isExpanded ? undefined : collapsedLineCount}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {headers.subject || t('common.noSubject')}
      </BodyText>
      <SenderRow
        headers={headers}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <HeaderTable headers={headers} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 0 },
  regularContent: { gap: spacing.sm, paddingTop: spacing.xs },
});
