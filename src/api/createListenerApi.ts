import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  onSnapshot,
  query,
  Timestamp,
  where,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { guestSchema, memberSchema, profileSchema, tripSchema } from '@/domain/schemas/documents';

import type { ListenerApi, Observer, RevisionDocument } from './backend';
import { convertFirebaseError } from './requests';

/** Without this option, no snapshot reports that `fromCache` has become false. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Delivers the whole result of `documentQuery`, without the documents that fail `schema`. */
function listenToList<T>(documentQuery: Query, schema: z.ZodType<T>, observer: Observer<T[]>) {
  return onSnapshot(
    documentQuery,
    LISTEN_OPTIONS,
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      observer.onNext(docs.flatMap((document) => schema.safeParse(document.data()).data ?? []));
    },
    (error) => observer.onError(convertFirebaseError(error)),
  );
}

function convertRevisionSnapshot(snapshot: QueryDocumentSnapshot): RevisionDocument {
  const { syncedAt, ...fields } = snapshot.data();
  // A range filter on a Timestamp matches only Timestamp values.
  const syncedAtMs = Math.floor((syncedAt as Timestamp).toMillis());
  return { revisionId: snapshot.id, syncedAt: syncedAtMs, fields };
}

function listenToChanges(revisionQuery: Query, observer: Observer<RevisionDocument[]>) {
  const undeliveredDocuments: RevisionDocument[] = [];
  return onSnapshot(
    revisionQuery,
    LISTEN_OPTIONS,
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        // A delete is a tombstone revision, so `removed` says nothing about the record.
        if (change.type === 'removed') continue;
        undeliveredDocuments.push(convertRevisionSnapshot(change.doc));
      }
      if (!snapshot.metadata.fromCache) observer.onNext(undeliveredDocuments.splice(0));
    },
    (error) => observer.onError(convertFirebaseError(error)),
  );
}

export function createListenerApi(app: FirebaseApp): ListenerApi {
  const firestore = getFirestore(app);

  return {
    listenToProfile: (userId, observer) =>
      onSnapshot(
        doc(firestore, `users/${userId}`),
        LISTEN_OPTIONS,
        (snapshot) => {
          const profile = profileSchema.safeParse(snapshot.data()).data;
          if (profile && !snapshot.metadata.fromCache) observer.onNext(profile);
        },
        (error) => observer.onError(convertFirebaseError(error)),
      ),
    listenToTrips: (userId, observer) =>
      listenToList(
        query(collection(firestore, 'trips'), where('memberIds', 'array-contains', userId)),
        tripSchema,
        observer,
      ),
    listenToMembers: (tripId, observer) =>
      listenToList(collection(firestore, `trips/${tripId}/members`), memberSchema, observer),
    listenToGuests: (tripId, observer) =>
      listenToList(collection(firestore, `trips/${tripId}/guests`), guestSchema, observer),
    listenToRevisions: ({ tripId, collection: collectionName, minSyncedAt }, observer) =>
      listenToChanges(
        query(
          collection(firestore, `trips/${tripId}/${collectionName}`),
          where('syncedAt', '>=', Timestamp.fromMillis(minSyncedAt)),
        ),
        observer,
      ),
    reconnect: async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
