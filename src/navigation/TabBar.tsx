import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '../components/ui/BodyText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import type { IconName } from '../theme/actionStyles';
import { BORDER_WIDTH, colors, spacing } from '../theme/tokens';
import type { TabParamList } from './routes';

const MAX_LABEL_FONT_SCALE = 1.15;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Swipe: 'cards',
  History: 'history',
  Stats: 'chart-bar',
  Badges: 'medal',
  Settings: 'cog',
};

export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <View
      accessibilityRole="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList;
        const label = t(`common.tabs.${tabName}`);
        const isSelected = index === state.index;
        const color = isSelected ? colors.points : colors.textLowEmphasis;
        const selectTab = (): void => {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(tabName);
        };
        return (
          <Touchable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={TAB_ICONS[tabName]} size={24} color={color} />
            <BodyText
              isBold
              size={12}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </BodyText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  indicator: {
    position: 'absolute',
    top: -BORDER_WIDTH,
    right: spacing.sm,
    left: spacing.sm,
    height: 3,
    backgroundColor: colors.points,
  },
});
