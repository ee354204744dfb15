import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { NoticeHost } from '../components/notices/NoticeHost';
import { ModalHost } from '../components/ui/ModalHost';
import { useAppSelector } from '../hooks/useAppSelector';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { EmailDetailScreen } from '../screens/detail/EmailDetailScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { BlockedSendersScreen } from '../screens/settings/BlockedSendersScreen';
import { ManageAccountsScreen } from '../screens/settings/ManageAccountsScreen';
import { RevokeHelpScreen } from '../screens/settings/RevokeHelpScreen';
import { UnsubscribePageScreen } from '../screens/unsubscribe/UnsubscribePageScreen';
import { selectAccounts } from '../store/selectors/accountSelectors';
import { colors } from '../theme/tokens';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    card: colors.background,
  },
};

export const RootNavigator = (): ReactElement => {
  const hasAccount = useAppSelector(state => selectAccounts(state).length > 0);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <NoticeHost>
        <ModalHost>
          <Stack.Navigator
            screenOptions={{ headerShown: false, animation }}
            screenLayout={renderScreenLayout}
          >
            {hasAccount ? (
              <>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen
                  name="EmailDetail"
                  component={EmailDetailScreen}
                  // On iOS 26 the back gesture would take the cue bar's right swipe.
                  options={{ fullScreenGestureEnabled: false }}
                />
                <Stack.Screen
                  name="ManageAccounts"
                  component={ManageAccountsScreen}
                />
                <Stack.Screen
                  name="BlockedSenders"
                  component={BlockedSendersScreen}
                />
                <Stack.Screen name="RevokeHelp" component={RevokeHelpScreen} />
                <Stack.Screen
                  name="UnsubscribePage"
                  component={UnsubscribePageScreen}
                />
              </>
            ) : (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
          </Stack.Navigator>
        </ModalHost>
      </NoticeHost>
    </NavigationContainer>
  );
};
