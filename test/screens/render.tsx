import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { LINK_PREFIX } from '../../libs/common/constants/app';
import { settle, start } from '../support/app';

// Animations and retries wait, so that nothing redraws between a test's steps.
jest.useFakeTimers({
  doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
});

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Draws the whole app on React Native's own components, opened by a link. */
export async function opened({ services }, path = 'today') {
  const links = { ...services.links, initial: async () => LINK_PREFIX + path };
  const app = start({ ...services, links });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={app.services} store={app.store} />
    </SafeAreaProvider>,
  );
  await act(settle);
  return app;
}

export const press = (role, name) =>
  act(async () => fireEvent.press(screen.getAllByRole(role, { name })[0]));

export const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
