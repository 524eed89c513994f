import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Card } from './Card';
import type { Glyph } from './Icon';
import { IconCircle } from './IconCircle';
import { Typography } from './Typography';

interface BulletCardProps {
  title: string;
  icon: Glyph;
  tone: Tone;
  items: readonly string[];
}

export function BulletCard({ title, icon, tone, items }: BulletCardProps) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone={tone} diameter={36} />
        <Typography role="heading" weight="semibold" className="flex-1">
          {title}
        </Typography>
      </View>
      {items.map((item) => (
        <View key={item} className="flex-row gap-2 pl-1">
          <Typography aria-hidden variant="detail" color={tone}>
            •
          </Typography>
          <Typography variant="detail" className="flex-1">
            {item}
          </Typography>
        </View>
      ))}
    </Card>
  );
}
