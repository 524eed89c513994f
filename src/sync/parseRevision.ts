import type { RevisionDocument } from '@/api/backend';
import {
  RECORD_SCHEMAS,
  revisionMetadataSchema,
  type CollectionName,
  type Revision,
} from '@/domain/schemas/revisions';

/** Returns undefined if the document is invalid or has another `schemaVersion`. */
export function parseRevision<C extends CollectionName>(
  collection: C,
  { revisionId, fields }: RevisionDocument,
): Revision<C> | undefined {
  const record = RECORD_SCHEMAS[collection].safeParse(fields);
  const metadata = revisionMetadataSchema.safeParse({ ...fields, revisionId });
  return record.success && metadata.success ? { ...record.data, ...metadata.data } : undefined;
}

/** Returns the greatest `schemaVersion` in `documents`, or 0 if there is none. */
export function getMaxSchemaVersion(documents: readonly RevisionDocument[]): number {
  return documents.reduce(
    (maxVersion, { fields: { schemaVersion } }) =>
      typeof schemaVersion === 'number' ? Math.max(maxVersion, schemaVersion) : maxVersion,
    0,
  );
}
