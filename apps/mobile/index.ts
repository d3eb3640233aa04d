import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { parseApiUrl } from './src/services/apiUrl';
import { createDeviceServices } from './src/services/deviceServices';
import { createExpoPushGateway } from './src/services/expoPushGateway';

void preventAutoHideAsync();

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: __DEV__ });
const services = { ...createDeviceServices(apiUrl), pushGateway: createExpoPushGateway() };

registerRootComponent(() => createElement(App, { services }));
