import {
  findFocusedRoute,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { LINK_PREFIX } from '../../libs/common/constants/app';
import type { Links } from '../../libs/core/ports/Links';
import { linkOfRoute, routesOfLink, type LinkedRoute } from './linkTable';
import { tabName, TABS } from './tabs';

export function buildLinking(links: Links): LinkingOptions<ParamListBase> {
  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: links.initial,
    subscribe: links.subscribe,
    getStateFromPath(path) {
      const routes = routesOfLink(path);
      const stack = { index: routes.length - 1, routes };
      return { routes: [{ name: tabName(routes[0].name), state: stack }] };
    },
    // With no action to take, the navigator resets to the link's state, whatever was open.
    getActionFromState: () => undefined,
    getPathFromState(state) {
      const route = findFocusedRoute(state);
      const unopened = TABS.find(({ root }) => tabName(root) === route?.name);
      return linkOfRoute(
        unopened ? { name: unopened.root } : (route as LinkedRoute),
      );
    },
  };
}
