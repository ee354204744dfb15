import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { spacing } from '../../theme/tokens';
import type { Attachment } from '../../types/messageContent';
import { formatSize } from '../../utils/formatNumber';

const MAX_NAME_LENGTH = 26;
const NAME_SUFFIX_LENGTH = 8;

interface AttachmentListProps {
  attachments: Attachment[];
}

/** Shortens the middle, so that the extension and the size stay visible. */
const truncateFilename = (filename: string): string => {
  const characters = [...filename];
  if (characters.length <= MAX_NAME_LENGTH) {
    return filename;
  }
  return [
    ...characters.slice(0, MAX_NAME_LENGTH - NAME_SUFFIX_LENGTH - 1),
    '…',
    ...characters.slice(-NAME_SUFFIX_LENGTH),
  ].join('');
};

export const AttachmentList = ({
  attachments,
}: AttachmentListProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {attachments.map(({ filename, sizeBytes }, index) => (
          <Chip
            key={index}
            icon="paperclip"
            label={t('detail.attachment', {
              name: truncateFilename(filename) || t('detail.unnamedAttachment'),
              size: formatSize(sizeBytes),
            })}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  chips: { gap: spacing.sm },
});
