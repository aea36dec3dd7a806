import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { defineBackgroundSync } from './src/services/device/createPushService';
import { runBackgroundSync } from './src/store/dataRuntime';

const services = createDeviceServices();

defineBackgroundSync(() => runBackgroundSync(services));
registerRootComponent(() => createElement(App, { services }));
