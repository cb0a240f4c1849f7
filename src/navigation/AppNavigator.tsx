import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useServices } from '../../libs/core/hooks/useServices';
import { useWording } from '../../libs/localization/WordingScope';
import { usePalette } from '../../libs/styles/PaletteScope';
import type { Palette } from '../../libs/styles/palettes';
import { buildLinking } from './linking';
import { TabStack } from './stacks/TabStack';
import { TabDock } from './TabDock';
import { tabName, TABS } from './tabs';

const Tabs = createBottomTabNavigator();

const renderDock = (props: BottomTabBarProps): ReactNode => (
  <TabDock {...props} />
);

function themeOf({ dark, page, card, text, accent, hairline }: Palette): Theme {
  const colors = {
    background: page,
    card,
    text,
    primary: accent,
    border: hairline,
  };
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, ...colors },
  };
}

const ON_TODAY = { routes: [{ name: tabName('Today') }] };

interface Props {
  /** Whatever link the app was opened by. */
  startOnToday: boolean;
}

export function AppNavigator({ startOnToday }: Props): ReactNode {
  const { t, rtl } = useWording();
  const { links } = useServices();
  const palette = usePalette();
  return (
    <NavigationContainer
      initialState={startOnToday ? ON_TODAY : undefined}
      linking={useMemo(() => buildLinking(links), [links])}
      theme={useMemo(() => themeOf(palette), [palette])}
      direction={rtl ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Tabs.Navigator
        tabBar={renderDock}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ root }) => (
          <Tabs.Screen key={root} name={tabName(root)}>
            {() => <TabStack root={root} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
