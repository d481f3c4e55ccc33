import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountParamList } from './accountRoutes.tsx';
import type { InviteParamList } from './inviteRoutes.tsx';
import type { ProfileParamList } from './profileRoutes.tsx';
import type { RelationParamList } from './relationRoutes.tsx';
import type { SyncParamList } from './syncRoutes.tsx';
import type { TrustParamList } from './trustRoutes.tsx';
import type { WelcomeParamList } from './welcomeRoutes.tsx';

export type TabParamList = {
    Relations: undefined;
    Nearby: undefined;
    Cards: undefined;
    Profile: undefined;
};

export type AppParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
    InviteParamList &
    ProfileParamList &
    RelationParamList &
    SyncParamList &
    TrustParamList &
    WelcomeParamList;

export type AppScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<AppParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    AppScreenProps<'Tabs'>
>;
