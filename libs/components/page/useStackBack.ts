import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext } from 'react';

/** The way back, for a screen that has another beneath it in its stack. */
export function useStackBack(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isPushed =
    navigation && navigation.getState().routes[0].key !== route?.key;
  return isPushed ? () => navigation.goBack() : undefined;
}
