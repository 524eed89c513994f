import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/common/Typography';
import type { TextVariant } from '@/theme/typography';

/** A title with its amount at the end. The amount wraps to its own line if both do not fit. */
export function AmountLine({
  title,
  variant,
  children,
}: PropsWithChildren<{ title: string; variant?: TextVariant }>) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Typography variant={variant} weight="medium" className="max-w-full">
        {title}
      </Typography>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">{children}</View>
    </View>
  );
}
