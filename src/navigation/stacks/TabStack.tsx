import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type {
  ScreenName,
  ScreenParams,
} from '../../../libs/common/types/screens';
import { useReducedMotion } from '../../../libs/components';
import { ScreenBoundary } from '../../screens/Trouble/ScreenBoundary';
import { SCREENS } from './screenTable';

const Stack = createNativeStackNavigator<ScreenParams>();

const guarded = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

export function TabStack({ root }: { root: ScreenName }): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      initialRouteName={root}
      screenLayout={guarded}
      // A swipe back from anywhere would compete with the sliders.
      screenOptions={{
        headerShown: false,
        animation,
        fullScreenGestureEnabled: false,
      }}
    >
      {(Object.keys(SCREENS) as ScreenName[]).map(name => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={SCREENS[name] as () => ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
