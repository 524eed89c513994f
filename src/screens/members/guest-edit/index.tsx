import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/forms/FieldError';
import { FormScreen } from '@/components/layout/FormScreen';
import { useTrip } from '@/hooks/useTrip';
import type { ScreenProps } from '@/navigation/routes';

import { GuestFields } from './components/GuestFields';
import { useGuestForm } from './hooks/useGuestForm';

export function GuestEditScreen({ route }: ScreenProps<'GuestEdit'>) {
  const { tripId, guestId } = route.params;
  const { t } = useTranslation();
  const tripData = useTrip(tripId);
  const guestForm = useGuestForm(tripData, guestId);
  const { addedNames, isComplete, errorMessage, submitAndExit, submitAndReset } = guestForm;
  const isNew = guestId === undefined;

  return (
    <FormScreen
      title={t(isNew ? 'members.guest.newTitle' : 'members.guest.editTitle')}
      footer={
        tripData.access === 'active' ? (
          <>
            <FieldError message={errorMessage} />
            <View className="flex-row gap-2">
              {isNew && (
                <Button
                  variant="secondary"
                  label={t('members.guest.addAnother')}
                  onPress={submitAndReset}
                  className="flex-1"
                />
              )}
              <Button
                label={t(isComplete ? 'common.done' : 'common.save')}
                onPress={submitAndExit}
                className="flex-1"
              />
            </View>
          </>
        ) : (
          <Banner icon={LockClosedIcon} message={t('errors.action.readOnly')} />
        )
      }
    >
      {addedNames.length > 0 && (
        <Banner
          tone="credit"
          icon={CheckCircleIcon}
          message={t('members.guest.added', { names: addedNames.join(', ') })}
        />
      )}
      <GuestFields tripData={tripData} guestForm={guestForm} />
    </FormScreen>
  );
}
