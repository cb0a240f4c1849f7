import { Linking } from 'react-native';
import type { Links } from '../../libs/core/ports/Links';

const listeners = new Set<(url: string) => void>();

/** For a link that comes by another way than the system's, as a tapped alert's does. */
export const followLink = (url: string): void =>
  listeners.forEach(listener => listener(url));

export const deviceLinks: Links = {
  // An alert's link is Today's, where a cold start opens anyway.
  initial: () => Linking.getInitialURL(),
  subscribe(listener) {
    const fromSystem = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    listeners.add(listener);
    return () => {
      fromSystem.remove();
      listeners.delete(listener);
    };
  },
  open: url => Linking.openURL(url),
};
