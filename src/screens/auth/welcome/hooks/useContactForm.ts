import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseContact } from '@/domain/contact';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useStores';

export function useContactForm(initialContact: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getNow } = useServices();
  const requestCode = useSession((state) => state.requestCode);

  const schema = z.object({
    contact: z.string().transform((text, context) => {
      const parsed = parseContact(text);
      if (parsed.ok) return parsed.contact.address;
      context.addIssue(t(`auth.contactErrors.${parsed.errorCode}`));
      return z.NEVER;
    }),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { contact: initialContact },
  });

  const submitAction = useAsyncAction(
    form.handleSubmit(async ({ contact }) => {
      const { resendDelayMs } = await requestCode(contact);
      navigation.navigate('CodeEntry', { contact, resendAt: getNow() + resendDelayMs });
    }),
    'inline',
  );

  return { control: form.control, submitAction };
}
