import { Image } from 'expo-image';
import { useMemo } from 'react';
import { View } from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import { twMerge } from 'tailwind-merge';

import { Icon } from '@/components/common/Icon';
import { useServices } from '@/hooks/useServices';

export const THUMBNAIL_SIZE = { width: 72, height: 88 };

interface ReceiptImageProps {
  photoId: string;
  size?: { width: number; height: number };
  className?: string;
}

export function ReceiptImage({ photoId, size = THUMBNAIL_SIZE, className }: ReceiptImageProps) {
  const { receiptStore } = useServices();
  const uri = useMemo(() => receiptStore.get(photoId), [receiptStore, photoId]);

  return (
    <View
      style={size}
      className={twMerge(
        'items-center justify-center overflow-hidden rounded-2xl bg-divider',
        className,
      )}
    >
      {uri === null ? (
        <Icon glyph={PhotoIcon} size={16} color="foregroundMuted" />
      ) : (
        // A disk cache would keep a copy of a deleted receipt. A zoomable image keeps its resolution.
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          cachePolicy="memory"
          allowDownscaling={size.width <= THUMBNAIL_SIZE.width}
          style={size}
        />
      )}
    </View>
  );
}
