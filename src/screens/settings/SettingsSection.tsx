import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../components/ui/Panel';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { spacing } from '../../theme/tokens';

interface SettingsSectionProps {
  title?: string;
  children: ReactNode;
}

export const SettingsSection = ({
  title,
  children,
}: SettingsSectionProps): ReactElement => (
  <>
    {title !== undefined && <SectionHeader title={title} />}
    <Panel style={[styles.panel, title === undefined && styles.untitled]}>
      {children}
    </Panel>
  </>
);

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs },
  untitled: { marginTop: spacing.md },
});
