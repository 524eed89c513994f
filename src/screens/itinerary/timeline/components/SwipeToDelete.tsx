import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';

const DELETE_THRESHOLD = 96;

interface SwipeToDeleteProps {
  /** Changes when the list recycles the row, which resets the swipe. */
  recordId: string;
  isEnabled: boolean;
  onDelete: () => void;
  /** `isSwiping` lets the content ignore the release that ends a swipe. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Slides its children out to the left and then calls `onDelete`. */
export function SwipeToDelete({ recordId, isEnabled, onDelete, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useRecyclingState(false, [recordId]);

  useEffect(() => {
    swipeableRef.current?.reset();
  }, [recordId]);

  function handleOpen() {
    onDelete();
    // The row stays in the list if the delete fails.
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleOpen}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

function DeleteBackground() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-end gap-1.5 rounded-3xl bg-error-tint px-4"
    >
      <Icon glyph={TrashIcon} color="error" />
      <Typography variant="label" color="error">
        {t('common.delete')}
      </Typography>
    </View>
  );
}
