import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Panel } from '../../components/ui/Panel';
import { useIsSingleColumn } from '../../hooks/useIsNarrow';
import { parseAddressList, type Mailbox } from '../../mail/parseAddressList';
import { colors, spacing } from '../../theme/tokens';
import type { MessageHeaders } from '../../types/messageContent';
import { formatFullDate, formatTime } from '../../utils/formatDate';
import { formatSize } from '../../utils/formatNumber';

interface HeaderTableProps {
  headers: MessageHeaders;
}

const formatMailbox = ({ name, address }: Mailbox): string =>
  name && address ? `${name} <${address}>` : address ?? name;

const formatAddressList = (headerValue: string): string =>
  parseAddressList(headerValue).map(formatMailbox).join('\n');

export const HeaderTable = ({ headers }: HeaderTableProps): ReactElement => {
  const { t } = useTranslation();
  const hasTwoColumns = !useIsSingleColumn();
  const sender = { name: headers.fromName, address: headers.fromAddress };
  const dateTime = t('detail.headers.dateTime', {
    date: formatFullDate(headers.date),
    time: formatTime(headers.date),
  });
  const rows = [
    ['from', formatMailbox(sender)],
    ['replyTo', formatAddressList(headers.replyTo)],
    ['to', formatAddressList(headers.to)],
    ['cc', formatAddressList(headers.cc)],
    ['date', dateTime],
    ['size', formatSize(headers.sizeBytes)],
  ] as const;

  return (
    <Panel style={styles.table}>
      {rows
        .filter(([, value]) => value !== '')
        .map(([field, value]) => (
          <View key={field} accessible style={hasTwoColumns && styles.row}>
            <BodyText
              size={13}
              color={colors.textLowEmphasis}
              style={hasTwoColumns && styles.label}
            >
              {t(`detail.headers.${field}`)}
            </BodyText>
            <BodyText
              selectable
              size={13}
              style={hasTwoColumns && styles.value}
            >
              {value}
            </BodyText>
          </View>
        ))}
    </Panel>
  );
};

const styles = StyleSheet.create({
  table: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 2 },
  value: { flex: 7 },
});
