import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { wake } from '../libs/redux/actions/lifecycle';
import { rescheduleAlerts } from '../libs/redux/alerts/rescheduleAlerts';
import { buildStore } from '../libs/redux/buildStore';
import { Tools } from './panel/Tools';
import { pretendPhone } from './pretendPhone';
import { setPhoneScene, setStoreScene } from './scene';
import { deliverAlerts } from './services/alerts';
import { browserServices } from './services/browserServices';

const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);

async function start(): Promise<void> {
  const scene = new URLSearchParams(window.location.search);
  setPhoneScene(scene);
  const services = await browserServices();
  const store = buildStore(services);
  await setStoreScene(scene, services, store);

  deliverAlerts(services, () => store.dispatch(rescheduleAlerts()));
  // For the console and the browser tests.
  Object.assign(window, { ibkar: { services, store, pretendPhone } });

  rootAt('app').render(<App services={services} store={store} />);
  rootAt('tools').render(
    <Tools services={services} onReturn={() => store.dispatch(wake())} />,
  );
}

start();
