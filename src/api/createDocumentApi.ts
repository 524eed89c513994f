import type { FirebaseApp } from 'firebase/app';
import {
  doc,
  getDoc,
  getFirestore,
  increment,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import type { z } from 'zod';

import { guestSchema, memberSchema, profileSchema, tripSchema } from '@/domain/schemas/documents';

import type { DocumentApi } from './backend';
import { awaitResponse } from './requests';

function addSyncedAt(fields: object) {
  return { ...fields, syncedAt: serverTimestamp() };
}

/**
 * Uses Firestore Lite. The full SDK keeps a write queued after a timeout and reports it to its own
 * listeners, which would move a cursor past other members' revisions.
 */
export function createDocumentApi(app: FirebaseApp): DocumentApi {
  const firestore = getFirestore(app);

  async function fetchDocument<T>(path: string, schema: z.ZodType<T>): Promise<T | null> {
    const request = getDoc(doc(firestore, path));
    return awaitResponse(
      request.then((snapshot) => (snapshot.exists() ? schema.parse(snapshot.data()) : null)),
    );
  }

  function updateDocument(path: string, fields: object) {
    return awaitResponse(updateDoc(doc(firestore, path), addSyncedAt(fields)));
  }

  return {
    fetchProfile: (userId) => fetchDocument(`users/${userId}`, profileSchema),
    fetchTrip: (tripId) => fetchDocument(`trips/${tripId}`, tripSchema),
    fetchMember: (tripId, userId) =>
      fetchDocument(`trips/${tripId}/members/${userId}`, memberSchema),
    fetchGuest: (tripId, guestId) =>
      fetchDocument(`trips/${tripId}/guests/${guestId}`, guestSchema),
    updateProfile: (userId, update) => updateDocument(`users/${userId}`, update),
    updateTrip: (tripId, update) =>
      updateDocument(`trips/${tripId}`, { ...update, version: increment(1) }),
    updateMember: (tripId, userId, update) =>
      updateDocument(`trips/${tripId}/members/${userId}`, update),
    createGuest: (tripId, guest) =>
      awaitResponse(
        setDoc(doc(firestore, `trips/${tripId}/guests/${guest.id}`), addSyncedAt(guest)),
      ),
    updateGuest: (tripId, guestId, update) =>
      updateDocument(`trips/${tripId}/guests/${guestId}`, update),
    writeRevisions: (tripId, writes) => {
      const batch = writeBatch(firestore);
      for (const { collection, revision } of writes) {
        const { revisionId, ...fields } = revision;
        const path = `trips/${tripId}/${collection}/${revisionId}`;
        batch.set(doc(firestore, path), addSyncedAt(fields));
      }
      return awaitResponse(batch.commit());
    },
  };
}
