import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createFirebaseBackend } from '@/api/createFirebaseBackend';
import { initializeFirebase } from '@/api/initializeFirebase';
import { App } from '@/App';
import { MissingSettingsScreen } from '@/screens/startup/missing-settings';
import { phoneServices } from '@/services/phoneServices';
import type { Services } from '@/services/types';

import { getFunctionUrl, PROJECT_ID } from './backend/settings';
import { connectEmulators } from './connectEmulators';
import { browserStandIns, initializeBrowserFirebase } from './stand-ins';
import { STAND_INS_BY_SCENARIO } from './stand-ins/scenarios';

const isBrowser = Platform.OS === 'web';
const firebaseOptions = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
// The emulators run on the machine that serves this bundle.
const host = isBrowser
  ? location.hostname
  : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const scenario = isBrowser ? new URLSearchParams(location.search).get('scenario') : null;

const app = isBrowser
  ? initializeBrowserFirebase(firebaseOptions)
  : initializeFirebase(firebaseOptions, AsyncStorage);
connectEmulators(app, host);

const services: Services = {
  ...phoneServices,
  ...(isBrowser && browserStandIns),
  ...(scenario !== null && STAND_INS_BY_SCENARIO[scenario]),
  backend: createFirebaseBackend(app),
  linkOrigin: getFunctionUrl('web', host),
};

registerRootComponent(() =>
  scenario === 'missing-settings' ? (
    <MissingSettingsScreen
      invalidNames={['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'EXPO_PUBLIC_LINK_ORIGIN']}
    />
  ) : (
    <App services={services} />
  ),
);
