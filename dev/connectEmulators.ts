import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/schemas/callables';

import { EMULATOR_PORTS } from './backend/settings';

export type EmulatorPorts = Record<keyof typeof EMULATOR_PORTS, number>;

/** Call it after Auth is initialized on `app` and before any request. */
export function connectEmulators(
  app: FirebaseApp,
  host: string,
  ports: EmulatorPorts = EMULATOR_PORTS,
): void {
  connectAuthEmulator(getAuth(app), `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), host, ports.firestore);
  connectLiteEmulator(getLiteFirestore(app), host, ports.firestore);
  connectFunctionsEmulator(getFunctions(app, FUNCTIONS_REGION), host, ports.functions);
}
