import { View } from 'react-native';

import { Typography } from '@/components/common/Typography';

interface RecordHeadingProps {
  title: string;
  amount: string | undefined;
  isDeleted: boolean;
}

/** A record's title and amount. The amount wraps below a title that leaves it no room. */
export function RecordHeading({ title, amount, isDeleted }: RecordHeadingProps) {
  const style = { textDecorationLine: isDeleted ? 'line-through' : 'none' } as const;
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <Typography weight="medium" numberOfLines={2} className="max-w-full" style={style}>
        {title}
      </Typography>
      {amount !== undefined && (
        <Typography color="foregroundMuted" style={style}>
          {amount}
        </Typography>
      )}
    </View>
  );
}
