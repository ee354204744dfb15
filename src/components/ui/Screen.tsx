import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme/tokens';
import { Backdrop, type BackdropProps } from './Backdrop';

interface ScreenProps extends BackdropProps {
  children: ReactNode;
}

/** Draws the backdrop and keeps `children` inside the safe area. */
export const Screen = ({
  children,
  ...backdropProps
}: ScreenProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <Backdrop {...backdropProps} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
