import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { UnsubscribePrompt } from '../store/slices/unsubscribeSlice';

export type TabParamList = {
  Swipe: undefined;
  History: undefined;
  Stats: undefined;
  Badges: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EmailDetail: { cardKey: string };
  ManageAccounts: undefined;
  BlockedSenders: undefined;
  RevokeHelp: undefined;
  UnsubscribePage: { prompt: UnsubscribePrompt; url: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
