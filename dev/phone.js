// Runs on a phone with the real device services and the fake catalog. See docs/phone-builds.md.
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createDeviceServices} from '../src/services/device/createDeviceServices';
import {createFakeCatalog} from './fakes/fakeCatalog';

const services = {...createDeviceServices(), catalog: createFakeCatalog({delayMs: 400})};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
