import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { Typography } from './Typography';

interface StatTileProps {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A labelled value inside a card. In a wrapping row, two tiles stack if their values are long. */
export function StatTile({ label, value, color }: StatTileProps) {
  return (
    <View
      accessible
      role="summary"
      className="min-w-[46%] grow rounded-2xl bg-surface-inset px-3.5 py-2.5"
    >
      <Typography variant="caption" color="foregroundMuted">
        {label}
      </Typography>
      <Typography weight="semibold" color={color}>
        {value}
      </Typography>
    </View>
  );
}
