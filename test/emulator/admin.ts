import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../dev/backend/settings';

// The Admin SDK takes the emulators' addresses from the environment only.
process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

const adminApp = initializeApp({ projectId: PROJECT_ID }, 'emulator-admin');

export const adminAuth = getAuth(adminApp);
export const adminFirestore = getFirestore(adminApp);

/** Sets each document, with a server `syncedAt`, in one commit. The rules do not apply. */
export async function writeDocuments(documents: [path: string, fields: object][]): Promise<void> {
  const batch = adminFirestore.batch();
  for (const [path, fields] of documents) {
    batch.set(adminFirestore.doc(path), { ...fields, syncedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}
