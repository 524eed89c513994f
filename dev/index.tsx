import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createFirebaseBackend } from '@/api/createFirebaseBackend';
import { initializeFirebase } from '@/api/initializeFirebase';
import { App } from '@/App';
import { phoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/types';

import { getFunctionUrl, PROJECT_ID } from './backend/settings';
import { connectEmulators } from './connectEmulators';
import { browserStandIns, initializeBrowserFirebase } from './stand-ins';

const isBrowser = Platform.OS === 'web';
const firebaseOptions = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
// The emulators run on the machine that serves this bundle.
const host = isBrowser
  ? location.hostname
  : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;

const app = isBrowser
  ? initializeBrowserFirebase(firebaseOptions)
  : initializeFirebase(firebaseOptions, AsyncStorage);
connectEmulators(app, host);

const services: Services = {
  ...phoneServices,
  ...(isBrowser && browserStandIns),
  backend: createFirebaseBackend(app),
  linkOrigin: getFunctionUrl('web', host),
};

registerRootComponent(() => <App services={services} />);
