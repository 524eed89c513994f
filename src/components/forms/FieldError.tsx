import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';

import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';

export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon glyph={ExclamationCircleIcon} size={18} color="error" />
      <Typography variant="detail" color="error" className="shrink">
        {message}
      </Typography>
    </View>
  );
}
