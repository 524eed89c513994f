import { View } from 'react-native';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import type { Participant } from '@/domain/roster';
import { AVATAR_COLORS, GUEST_AVATAR_COLOR } from '@/theme/tokens';

import { Icon } from './Icon';
import { Typography } from './Typography';

const SIZES = {
  small: { diameter: 28, variant: 'caption' },
  medium: { diameter: 36, variant: 'label' },
  large: { diameter: 52, variant: 'title' },
} as const;

interface AvatarProps {
  /** Undefined for a participant whose document has not arrived yet. */
  participant: Pick<Participant, 'displayName' | 'kind' | 'joinIndex'> | undefined;
  size?: keyof typeof SIZES;
}

export function Avatar({ participant, size = 'medium' }: AvatarProps) {
  const { diameter, variant } = SIZES[size];
  const [initial] = participant?.displayName ?? '';
  const backgroundColor =
    participant?.kind === 'member'
      ? AVATAR_COLORS[participant.joinIndex % AVATAR_COLORS.length]
      : GUEST_AVATAR_COLOR;

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor }}
    >
      {initial ? (
        <Typography variant={variant} weight="semibold" color="white" allowFontScaling={false}>
          {initial.toUpperCase()}
        </Typography>
      ) : (
        <Icon glyph={UserIcon} size={diameter / 2} color="white" />
      )}
    </View>
  );
}
