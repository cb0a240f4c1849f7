import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { reportCrash } from './libs/redux/actions/crashes';
import { rescheduleAlerts } from './libs/redux/alerts/rescheduleAlerts';
import { buildStore } from './libs/redux/buildStore';
import { onBackgroundEvents } from './src/services/backgroundEvents';
import { deviceServices } from './src/services/deviceServices';
import { onUncaughtError } from './src/services/uncaughtErrors';

const services = deviceServices();
const store = buildStore(services);

onUncaughtError(error => store.dispatch(reportCrash(error)));
onBackgroundEvents(services.clock, () => store.dispatch(rescheduleAlerts()));

const Root = () => <App services={services} store={store} />;

AppRegistry.registerComponent(name, () => Root);
