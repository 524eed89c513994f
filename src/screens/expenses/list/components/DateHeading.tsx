import { memo } from 'react';

import { SectionHeading } from '@/components/common/SectionHeading';
import { Typography } from '@/components/common/Typography';

interface DateHeadingProps {
  title: string;
  total: string;
}

export const DateHeading = memo(function DateHeading({ title, total }: DateHeadingProps) {
  return (
    <SectionHeading
      title={title}
      className="mx-4 pb-2 pt-3.5"
      trailing={
        <Typography variant="label" color="foregroundMuted">
          {total}
        </Typography>
      }
    />
  );
});
