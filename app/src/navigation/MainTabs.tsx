import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../assets/icons.ts';
import { Icon } from '../components/atoms/Icon.tsx';
import { CardsScreen } from '../screens/CardsScreen.tsx';
import { NearbyScreen } from '../screens/NearbyScreen.tsx';
import { ProfileScreen } from '../screens/ProfileScreen.tsx';
import { RelationsScreen } from '../screens/RelationsScreen.tsx';
import { spacing, typography } from '../theme/tokens.ts';
import { useColors } from '../theme/useColors.ts';
import { headerOptions } from './headerOptions.ts';
import type { TabParamList } from './types.ts';
import { useWaitingRequestCount } from './useWaitingRequestCount.ts';

const TAB_BAR_HEIGHT = 58;

/** React Navigation's badge size, in points. */
const BADGE_HEIGHT = 18;

const Tab = createBottomTabNavigator<TabParamList>();

function getTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
    return {
        title,
        tabBarAccessibilityLabel: title,
        tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'primary' : 'onSurfaceVariant'} size={26} />,
    };
}

export function MainTabs(): ReactElement {
    const { t } = useTranslation();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const count = useWaitingRequestCount();
    const badgeOptions = { tabBarBadge: count, tabBarAccessibilityLabel: t('tabs.relationsWaiting', { count }) };

    return (
        <Tab.Navigator
            screenOptions={{
                ...headerOptions,
                headerStyle: { elevation: 0, shadowOpacity: 0, borderBottomWidth: 1 },
                headerRightContainerStyle: { paddingRight: spacing.xs },
                tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
                tabBarLabelStyle: typography.captionStrong,
                tabBarLabelPosition: 'below-icon',
                tabBarAllowFontScaling: false,
                tabBarInactiveTintColor: colors.onSurfaceVariant,
                tabBarBadgeStyle: {
                    end: -spacing.md,
                    ...typography.captionStrong,
                    lineHeight: BADGE_HEIGHT,
                    color: colors.onPrimary,
                },
            }}
        >
            <Tab.Screen
                name="Relations"
                component={RelationsScreen}
                options={{ ...getTabOptions(t('tabs.relations'), 'relations'), ...(count > 0 && badgeOptions) }}
            />
            <Tab.Screen name="Nearby" component={NearbyScreen} options={getTabOptions(t('tabs.nearby'), 'nearby')} />
            <Tab.Screen name="Cards" component={CardsScreen} options={getTabOptions(t('tabs.cards'), 'cards')} />
            <Tab.Screen
                name="Profile"
                component={ProfileScreen}
                options={getTabOptions(t('tabs.profile'), 'profile')}
            />
        </Tab.Navigator>
    );
}
