import { registerRootComponent } from 'expo';

import { createApp } from './src/shell/create-app';
import { deviceServices } from './src/shell/device-services';

registerRootComponent(createApp(deviceServices));
