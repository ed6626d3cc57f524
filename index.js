// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import React from 'react';
import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {getApiBaseUrl} from './src/config/apiBaseUrl';
import {createNativeServices} from './src/services/native';

const deviceServices = createNativeServices();
const apiBaseUrl = getApiBaseUrl();

function Root() {
  return <App deviceServices={deviceServices} apiBaseUrl={apiBaseUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
