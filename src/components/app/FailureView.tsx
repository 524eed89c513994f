import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/common/EmptyState';

/** A full-screen error that needs no navigator. */
export function FailureView(props: Omit<ComponentProps<typeof EmptyState>, 'illustration'>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView contentContainerClassName="grow px-4">
        <EmptyState illustration="problem" {...props} />
      </ScrollView>
    </View>
  );
}
