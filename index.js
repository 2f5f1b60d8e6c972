import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {parseCatalogConfig} from './src/services/catalog/catalogConfig';
import {createHttpCatalog} from './src/services/catalog/httpCatalog';
import {createDeviceServices} from './src/services/device/createDeviceServices';

const deviceServices = createDeviceServices();
// Babel replaces these two expressions with their values at build time.
const catalogConfig = parseCatalogConfig(process.env.CATALOG_BASE_URL, process.env.CATALOG_API_KEY);
const services = {
  ...deviceServices,
  catalog: catalogConfig && createHttpCatalog(catalogConfig, deviceServices.clock),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
