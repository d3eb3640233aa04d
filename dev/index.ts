import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { DevApp } from './src/DevApp';

registerRootComponent(DevApp);
