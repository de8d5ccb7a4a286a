import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Users from 'lucide-react-native/icons/users';
import { type ComponentType, createElement, type ReactNode, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { screens, tabScreens } from '../features/screens';
import { usePorts } from '../session/contexts';
import { useColors } from '../ui/theme';
import { size, space, typography } from '../ui/tokens';
import { navigation, TABS } from './navigate';
import { usePreloadedTabCount } from './use-preloaded-tab-count';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TAB_BAR: { name: keyof typeof tabScreens; title: string; icon: LucideIcon }[] = [
  { name: 'Home', title: 'Accueil', icon: House },
  { name: 'Orders', title: 'Courses', icon: CarFront },
  { name: 'Invoices', title: 'Factures', icon: FileText },
  { name: 'Clients', title: 'Clients', icon: Users },
  { name: 'More', title: 'Plus', icon: Menu },
];

function withParamsAsProps(
  screen: ComponentType<never>,
): (props: { route: { params?: object } }) => ReactNode {
  return ({ route }) => createElement(screen as ComponentType<object>, route.params);
}

// Made once, so that a navigation draws again only the screen that it concerns.
const TAB_ROUTES = mapValues(tabScreens, withParamsAsProps);
const STACK_ROUTES = Object.entries(mapValues(screens, withParamsAsProps));

function Tabs(): ReactNode {
  const colors = useColors();
  const preloadedTabCount = usePreloadedTabCount(TAB_BAR.length);
  const height = size.control + space.xs + useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: typography.small,
        // Five labels share the width, so they keep their size.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height },
      }}
    >
      {TAB_BAR.map(({ name, title, icon: Glyph }, index) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            title,
            lazy: index >= preloadedTabCount,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ color }) => <Glyph color={color} size={size.icon} />,
          }}
          component={TAB_ROUTES[name]}
        />
      ))}
    </Tab.Navigator>
  );
}

/** The five tabs, with every other screen stacked above. `children` mount once it can navigate. */
export function Navigator({ children }: { children: ReactNode }): ReactNode {
  const { accent, ground, surface, ink, rule, danger } = useColors();
  const { stackOptions } = usePorts();
  const [isReady, setReady] = useState(false);
  const colors = {
    primary: accent,
    background: ground,
    card: surface,
    text: ink,
    border: rule,
    notification: danger,
  };
  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, ...stackOptions }}>
        <Stack.Screen name={TABS} component={Tabs} />
        {STACK_ROUTES.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
