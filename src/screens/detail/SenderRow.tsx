import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../../components/ui/BodyText';
import { Icon } from '../../components/ui/Icon';
import { SenderTile } from '../../components/ui/SenderTile';
import { Touchable } from '../../components/ui/Touchable';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDependencies } from '../../hooks/useDependencies';
import { useIsCompact } from '../../hooks/useIsCompact';
import { parseAddressList } from '../../mail/parseAddressList';
import { selectActiveAccount } from '../../store/selectors/accountSelectors';
import { colors, COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
import type { MessageHeaders } from '../../types/messageContent';
import { formatRelativeDate, formatTime } from '../../utils/formatDate';

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

interface SenderRowProps {
  headers: MessageHeaders;
  isExpanded: boolean;
  onPress: () => void;
}

const describeRecipients = (
  toHeader: string,
  ownAddress: string | undefined,
  t: TFunction,
): string => {
  const recipients = parseAddressList(toHeader);
  if (recipients.some(({ address }) => address === ownAddress)) {
    return t('detail.headers.toMe');
  }
  const recipient = recipients[0]?.name || recipients[0]?.address;
  return recipient ? t('detail.headers.toRecipient', { recipient }) : '';
};

export const SenderRow = ({
  headers: { fromName, fromAddress, to, date },
  isExpanded,
  onPress,
}: SenderRowProps): ReactElement => {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const isCompact = useIsCompact();
  const ownAddress = useAppSelector(selectActiveAccount)?.email.toLowerCase();
  const recipients = describeRecipients(to, ownAddress, t);
  const relativeDate = formatRelativeDate(date, clock.now(), t);
  const dateTime = t('detail.headers.dateTime', {
    date: relativeDate,
    time: formatTime(date),
  });
  const captions = [
    fromName && fromAddress,
    !isCompact && [recipients, dateTime].filter(Boolean).join(' · '),
  ].filter(Boolean);

  return (
    <Touchable
      accessibilityHint={t('detail.headers.toggleHint')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <SenderTile address={fromAddress ?? fromName} scale={isCompact ? 2 : 3} />
      <View style={styles.lines}>
        <BodyText isBold {...SINGLE_LINE_PROPS}>
          {fromName || fromAddress || t('common.unknownSender')}
        </BodyText>
        {captions.map((caption, index) => (
          <BodyText
            key={index}
            size={13}
            color={colors.textLowEmphasis}
            {...SINGLE_LINE_PROPS}
          >
            {caption}
          </BodyText>
        ))}
      </View>
      {isCompact && (
        <BodyText
          size={12}
          color={colors.textLowEmphasis}
          {...SINGLE_LINE_PROPS}
        >
          {relativeDate}
        </BodyText>
      )}
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        color={colors.primary}
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactRow: { gap: spacing.sm },
  lines: { flex: 1 },
});
