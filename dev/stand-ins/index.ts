import './browser.css';

import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';

import type { Services } from '@/services/types';

import { DateTimePicker } from './DateTimePicker';
import { fileExporter } from './fileExporter';
import { links } from './links';
import { photoPicker } from './photoPicker';
import { receiptStore } from './receiptStore';
import { textSharing } from './textSharing';

/** Replacements for the phone services that a browser lacks. */
export const browserStandIns = {
  DateTimePicker,
  fileExporter,
  links,
  photoPicker,
  receiptStore,
  textSharing,
} satisfies Partial<Services>;

export function initializeBrowserFirebase(options: FirebaseOptions): FirebaseApp {
  const app = initializeApp(options);
  initializeAuth(app, { persistence: browserLocalPersistence });
  return app;
}
