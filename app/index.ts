import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App.tsx';
import { runBackgroundSync } from './src/runtime/backgroundSync.ts';
import { createDeviceServices } from './src/services/deviceServices.ts';

const services = createDeviceServices();

services.push.registerBackgroundTask(() => runBackgroundSync(services));
registerRootComponent(() => createElement(App, { services }));
