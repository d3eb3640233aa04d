import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';
import { createExpoPushGateway } from './src/services/expoPushGateway';

void preventAutoHideAsync();

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the slot service');
const services = { ...createDeviceServices(apiUrl), pushGateway: createExpoPushGateway() };

registerRootComponent(() => createElement(App, { services }));
