import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import { Banner } from '@/components/common/Banner';
import type { TripAccess } from '@/domain/tripData';

import { SubmitButton } from './SubmitButton';

type TripSubmitButtonProps = ComponentProps<typeof SubmitButton> & { access: TripAccess };

/** A `SubmitButton` that an explanation replaces if the trip is read-only. */
export function TripSubmitButton({ access, ...buttonProps }: TripSubmitButtonProps) {
  const { t } = useTranslation();
  return access === 'active' ? (
    <SubmitButton {...buttonProps} />
  ) : (
    <Banner icon={LockClosedIcon} message={t('errors.action.readOnly')} />
  );
}
