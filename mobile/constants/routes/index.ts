import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './account';
import type { ChatRoutes } from './chat';
import type { DateRoutes } from './dates';
import type { DiscoverRoutes } from './discover';
import type { ProfileRoutes } from './profile';

export type TabRoutes = Record<'Discover' | 'Views' | 'Chats' | 'Me', undefined>;

/** Route names and their parameters. */
export type Routes = AccountRoutes &
  ProfileRoutes &
  DiscoverRoutes &
  ChatRoutes &
  DateRoutes & {
    SessionLoading: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Subscription: undefined;
  };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
