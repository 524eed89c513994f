import { useMemo } from 'react';

import { listReplacedEdits, type ReplacedEdit } from '@/domain/history/replacedEdits';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLocalValue } from '@/hooks/useLocalValue';
import { createLocalValueKey } from '@/storage/localValueStorage';

/** Returns the user's replaced edits that they have not dismissed on this phone, newest first. */
export function useReplacedEdits({ trip, revisions }: TripData) {
  const { userId, localValues } = useAccount();
  const dismissedIdsKey = createLocalValueKey<string[]>('dismissedRevisionIds', trip.id);
  const dismissedIds = new Set(useLocalValue(dismissedIdsKey));
  const allEdits = useMemo(() => listReplacedEdits(revisions, userId), [revisions, userId]);

  const dismissAction = useAsyncAction((edits: readonly ReplacedEdit[]) =>
    localValues.updateValue(dismissedIdsKey, (revisionIds = []) => [
      ...revisionIds,
      ...edits.map(({ revision }) => revision.revisionId),
    ]),
  );

  return {
    edits: allEdits.filter(({ revision }) => !dismissedIds.has(revision.revisionId)),
    dismissEdits: dismissAction.run,
  };
}
