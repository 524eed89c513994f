import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { EmptyState } from '@/components/common/EmptyState';

/** Lets the form or sheet that recorded the last payment close first. */
const ENTRANCE_DELAY_MS = 250;
const ENTRANCE_SPRING = { duration: 500, dampingRatio: 0.55 };
const INITIAL_SCALE = 0.7;

/** With `isAnimated` it springs into view when it mounts. */
export function AllSettled({ isAnimated }: { isAnimated: boolean }) {
  const { t } = useTranslation();
  const progress = useSharedValue(isAnimated ? 0 : 1);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ scale: INITIAL_SCALE + (1 - INITIAL_SCALE) * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withDelay(ENTRANCE_DELAY_MS, withSpring(1, ENTRANCE_SPRING)));
  }, [progress]);

  return (
    <Animated.View style={entranceStyle}>
      <EmptyState
        illustration="settled"
        title={t('balances.settled.title')}
        message={t('balances.settled.message')}
      />
    </Animated.View>
  );
}
