import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import { FormTextField } from '@/components/forms/FormTextField';
import { VpaField } from '@/components/forms/VpaField';
import type { TripData } from '@/domain/tripData';

import type { useGuestForm } from '../hooks/useGuestForm';
import { DelegateField } from './DelegateField';

interface GuestFieldsProps {
  tripData: TripData;
  guestForm: ReturnType<typeof useGuestForm>;
}

export function GuestFields({ tripData, guestForm }: GuestFieldsProps) {
  const { t } = useTranslation();
  const { form, guestId, submitAndExit } = guestForm;

  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('members.guest.nameLabel')}
        icon={UserIcon}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('upiVpa')}
      />
      <VpaField
        control={form.control}
        name="upiVpa"
        hint={t('members.guest.vpaHint')}
        onSubmitEditing={submitAndExit}
      />
      <Controller
        control={form.control}
        name="delegateId"
        render={({ field }) => (
          <DelegateField
            tripData={tripData}
            guestId={guestId}
            delegateId={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}
