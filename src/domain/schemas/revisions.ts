import { z } from 'zod';

import { idSchema, instantSchema } from './fields';
import {
  activitySchema,
  daySchema,
  expenseSchema,
  receiptCountSchema,
  settlementSchema,
  type Activity,
  type Day,
  type Expense,
  type ReceiptCount,
  type Settlement,
} from './records';

export const SCHEMA_VERSION = 1;

export interface RecordByCollection {
  days: Day;
  activities: Activity;
  expenses: Expense;
  settlements: Settlement;
  receiptCounts: ReceiptCount;
}

export type CollectionName = keyof RecordByCollection;

export const RECORD_SCHEMAS: { [C in CollectionName]: z.ZodType<RecordByCollection[C]> } = {
  days: daySchema,
  activities: activitySchema,
  expenses: expenseSchema,
  settlements: settlementSchema,
  receiptCounts: receiptCountSchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export const revisionMetadataSchema = z.object({
  /** The Firestore document id and the outbox op id. It is not a field of the document. */
  revisionId: idSchema,
  /** The revision that the author edited, or null for a new record. */
  baseRevisionId: idSchema.nullable(),
  authorId: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean(),
  schemaVersion: z.literal(SCHEMA_VERSION),
});

export type RevisionMetadata = z.infer<typeof revisionMetadataSchema>;

/** One immutable version of a record: `trips/{tripId}/{collection}/{revisionId}`. */
export type Revision<C extends CollectionName = CollectionName> = RecordByCollection[C] &
  RevisionMetadata;

/** Orders revisions of one record from oldest to newest. The newest is the current record. */
export function compareRevisions(left: RevisionMetadata, right: RevisionMetadata): number {
  if (left.updatedAt !== right.updatedAt) return left.updatedAt - right.updatedAt;
  if (left.revisionId === right.revisionId) return 0;
  return left.revisionId < right.revisionId ? -1 : 1;
}
