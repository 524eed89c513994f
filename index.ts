import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createFirebaseBackend } from '@/api/createFirebaseBackend';
import { initializeFirebase } from '@/api/initializeFirebase';
import { App } from '@/App';
import { parseSettings } from '@/config/settings';
import { MissingSettingsScreen } from '@/screens/startup/missing-settings';
import { phoneServices } from '@/services/phoneServices';

// Expo inlines a setting only where its full name is written out.
const settings = parseSettings({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
});

if (settings.ok) {
  const backend = createFirebaseBackend(initializeFirebase(settings.firebaseOptions, AsyncStorage));
  const services = { ...phoneServices, backend, linkOrigin: settings.linkOrigin };
  registerRootComponent(() => createElement(App, { services }));
} else {
  registerRootComponent(() =>
    createElement(MissingSettingsScreen, { invalidNames: settings.invalidNames }),
  );
}
