import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ui/ListRow';
import { Panel } from '../../components/ui/Panel';
import { ACTION_STYLES } from '../../theme/actionStyles';
import { spacing } from '../../theme/tokens';
import { formatMegabytes } from '../../utils/formatNumber';

interface TrashPanelProps {
  sizeBytes: number;
  messageCount: number;
}

export const TrashPanel = ({
  sizeBytes,
  messageCount,
}: TrashPanelProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Panel accessible style={styles.panel}>
      <ListRow
        icon={ACTION_STYLES.delete.icon}
        iconColor={ACTION_STYLES.delete.color}
        title={t('stats.trash.title', { size: formatMegabytes(sizeBytes) })}
        subtitle={t('stats.trash.subtitle', { count: messageCount })}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
});
