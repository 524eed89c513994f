import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createRequiredTextInput, createVpaInput } from '@/components/forms/fieldSchemas';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/limits';
import { useAccountState } from '@/hooks/useAccount';

export function useProfileForm() {
  const { t } = useTranslation();
  const { displayName, upiVpa } = useAccountState((state) => state.profile);
  const schema = z.object({
    displayName: createRequiredTextInput(
      t,
      MAX_DISPLAY_NAME_LENGTH,
      t('auth.profile.nameRequired'),
    ),
    upiVpa: createVpaInput(t),
  });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: displayName ?? '', upiVpa: upiVpa ?? '' },
  });
}
