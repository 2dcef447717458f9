import { registerRootComponent } from 'expo';
import { Root } from './components/Root.js';
import { createPhone } from './utils/device/phone.js';
import { createServices } from './utils/services.js';

const services = createServices(createPhone());

registerRootComponent(() => <Root services={services} />);
