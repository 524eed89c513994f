import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { twJoin } from 'tailwind-merge';

import { Illustration, type IllustrationName } from '@/components/artwork/Illustration';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { Typography } from './Typography';

interface EmptyStateProps {
  illustration?: IllustrationName;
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
  const isNarrow = useIsNarrow();
  return (
    <View
      className={twJoin(
        'grow items-center justify-center px-4',
        isNarrow ? 'gap-4 py-3' : 'gap-6 py-6',
      )}
    >
      {illustration && <Illustration name={illustration} />}
      <View className="gap-1.5 self-stretch">
        <Typography role="heading" variant="title" className="text-center">
          {title}
        </Typography>
        <Typography color="foregroundMuted" className="text-center">
          {message}
        </Typography>
      </View>
      {children !== undefined && <View className="gap-3 self-stretch">{children}</View>}
    </View>
  );
}
