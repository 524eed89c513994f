import type { Update } from '@/api/backend';
import type { ActionFailure } from '@/domain/actionError';
import type {
  Guest,
  GuestChanges,
  MemberChanges,
  ProfileChanges,
  TripChanges,
  TripDetails,
} from '@/domain/schemas/documents';
import { RECORD_SCHEMAS, type CollectionName, type Revision } from '@/domain/schemas/revisions';

export type FailureReason = ActionFailure['reason'];

interface Change<Entity, Payload, TripId = string> {
  /** For a revision, also its `revisionId`. */
  id: string;
  entity: Entity;
  tripId: TripId;
  /** The id of the user, trip, guest or record that changes. */
  entityId: string;
  payload: Payload;
}

export type RevisionChange<C extends CollectionName = CollectionName> = {
  [Name in C]: Change<Name, Revision<Name>>;
}[C];

/** An op before it is queued. */
export type OutboxChange =
  | Change<'profile', Update<ProfileChanges>, null>
  | Change<'newTrip', Update<TripDetails>>
  | Change<'trip', Update<TripChanges>>
  | Change<'member', Update<MemberChanges>>
  | Change<'newGuest', Guest>
  | Change<'guest', Update<GuestChanges>>
  | RevisionChange;

interface QueueMetadata {
  /** Ops are pushed in ascending order of `sequence`. */
  sequence: number;
  createdAt: number;
  /** A failed op is not pushed and is not part of the state shown. */
  status: 'pending' | 'failed';
  /** Null while the op is pending. */
  failureReason: FailureReason | null;
}

/** A local change that the server has not confirmed. */
export type OutboxOp = OutboxChange & QueueMetadata;
export type RevisionOp = RevisionChange & QueueMetadata;

export function isRevisionOp(op: OutboxOp): op is RevisionOp {
  return op.entity in RECORD_SCHEMAS;
}

export function isPendingOp(op: OutboxOp): boolean {
  return op.status === 'pending';
}

export function isTripDeletion(op: OutboxOp): boolean {
  return op.entity === 'trip' && op.payload.status === 'deleted';
}
