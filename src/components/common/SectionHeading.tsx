import type { ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionHeading({ title, trailing, className }: SectionHeadingProps) {
  return (
    <View className={twMerge('flex-row items-center gap-3 px-1', className)}>
      <Typography role="heading" variant="label" color="foregroundMuted" className="flex-1">
        {title}
      </Typography>
      {trailing}
    </View>
  );
}
