import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createRequiredTextInput, createVpaInput } from '@/components/forms/fieldSchemas';
import { playSuccessHaptic } from '@/device/haptics';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/limits';
import { getDelegateId } from '@/domain/membership/delegates';
import { isGuestNameAvailable } from '@/domain/membership/guestNames';
import { GUEST_ID_PREFIX } from '@/domain/schemas/documents';
import type { TripData } from '@/domain/tripData';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useServices';

/** Edits the guest `editedGuestId`. Without it, adds guests one after another. */
export function useGuestForm(tripData: TripData, editedGuestId: string | undefined) {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { createId } = useServices();
  const createGuestId = () => GUEST_ID_PREFIX + createId();
  const [guestId, setGuestId] = useState(() => editedGuestId ?? createGuestId());
  const [addedNames, setAddedNames] = useState<string[]>([]);
  const guest = tripData.guests.find(({ id }) => id === editedGuestId);

  const schema = z.object({
    displayName: createRequiredTextInput(
      t,
      MAX_DISPLAY_NAME_LENGTH,
      t('members.guest.nameRequired'),
    ).refine((name) => isGuestNameAvailable(tripData, guestId, name), t('members.guest.nameTaken')),
    upiVpa: createVpaInput(t),
    delegateId: z.string().nullable(),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: guest?.displayName ?? '',
      upiVpa: guest?.upiVpa ?? '',
      delegateId: guest ? getDelegateId(tripData.roster, guest.id) : null,
    },
  });
  const { isDirty } = form.formState;
  /** True if guests were added and nothing has been entered since. */
  const isComplete = addedNames.length > 0 && !isDirty;
  const saveAndExit = useFormExit(isDirty);

  function saveGuest(fields: z.output<typeof schema>) {
    return actions.saveGuest(tripData.trip.id, guestId, fields);
  }

  /** The next guest keeps the delegate, which a family shares. */
  async function saveAndReset(fields: z.output<typeof schema>) {
    await saveGuest(fields);
    playSuccessHaptic();
    setAddedNames((names) => [...names, fields.displayName]);
    setGuestId(createGuestId());
    form.reset(
      { displayName: '', upiVpa: '', delegateId: fields.delegateId },
      { keepFieldsRef: true },
    );
    form.setFocus('displayName');
  }

  const submitAction = useAsyncAction((nextStep: 'exit' | 'reset') => {
    if (nextStep === 'reset') return form.handleSubmit(saveAndReset)();
    if (isComplete) return saveAndExit(() => Promise.resolve());
    return form.handleSubmit((fields) => saveAndExit(() => saveGuest(fields)))();
  }, 'inline');

  return {
    form,
    guestId,
    addedNames,
    isComplete,
    errorMessage: submitAction.errorMessage,
    submitAndExit: () => submitAction.run('exit'),
    submitAndReset: () => submitAction.run('reset'),
  };
}
