import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import MapPinIcon from 'react-native-heroicons/outline/MapPinIcon';

import { IconButton } from '@/components/common/IconButton';
import { FormTextField } from '@/components/forms/FormTextField';
import { useOpenMap } from '@/hooks/useOpenMap';

import type { ActivityFormControl } from '../hooks/useActivityForm';

interface PlaceFieldProps {
  control: ActivityFormControl;
  onSubmitEditing: () => void;
}

export function PlaceField({ control, onSubmitEditing }: PlaceFieldProps) {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const place = useWatch({ control, name: 'place' }).trim();

  return (
    <FormTextField
      control={control}
      name="place"
      label={t('itinerary.form.placeLabel')}
      placeholder={t('itinerary.form.placePlaceholder')}
      icon={MapPinIcon}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmitEditing}
      trailing={
        place !== '' && (
          <IconButton
            variant="plain"
            color="accent"
            icon={MapIcon}
            label={t('itinerary.activity.openMap', { place })}
            onPress={() => openMap(place)}
            className="-mr-2.5"
          />
        )
      }
    />
  );
}
