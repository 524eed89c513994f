import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Illustration, type IllustrationName } from '@/components/artwork/Illustration';

import { Typography } from './Typography';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** An empty, no-matches or error state. Its children are the buttons for the next step. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View className="grow items-center justify-center px-4 py-6">
      <Illustration name={illustration} />
      <Typography role="heading" variant="title" className="mt-6 text-center">
        {title}
      </Typography>
      <Typography color="foregroundMuted" className="mt-1.5 text-center">
        {message}
      </Typography>
      {children !== undefined && <View className="mt-6 gap-3 self-stretch">{children}</View>}
    </View>
  );
}
