import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import { twJoin } from 'tailwind-merge';

import { TripCover } from '@/components/artwork/TripCover';
import { Icon } from '@/components/common/Icon';
import { PressableScale } from '@/components/common/PressableScale';
import { Typography } from '@/components/common/Typography';
import { COVER_IDS, type CoverId } from '@/domain/schemas/fields';

interface CoverPickerProps {
  value: CoverId;
  onChange: (coverId: CoverId) => void;
}

export function CoverPicker({ value, onChange }: CoverPickerProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Typography variant="label">{t('trips.form.coverLabel')}</Typography>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-1 px-4"
      >
        {COVER_IDS.map((coverId) => (
          <PressableScale
            key={coverId}
            role="radio"
            aria-checked={coverId === value}
            aria-label={t(`trips.form.covers.${coverId}`)}
            onPress={() => onChange(coverId)}
            className={twJoin(
              'rounded-[20px] border-2 p-0.5',
              coverId === value ? 'border-accent' : 'border-transparent',
            )}
          >
            <TripCover coverId={coverId} className="h-14 w-[92px] rounded-2xl" />
            {coverId === value && (
              <View className="absolute right-2 top-2 rounded-full bg-white p-0.5">
                <Icon glyph={CheckIcon} size={14} color="ink" />
              </View>
            )}
          </PressableScale>
        ))}
      </ScrollView>
    </View>
  );
}
