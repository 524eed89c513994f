/** Zod schemas that turn typed text into stored values, with translated error messages. */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Currency } from '@/domain/currency';
import { parseAmountMinor } from '@/domain/money';
import { vpaSchema } from '@/domain/schemas/fields';
import { normalizeInput } from '@/domain/text';

function createTextInput(t: TFunction, maxLength: number) {
  return z.string().trim().max(maxLength, t('errors.field.tooLong', { maxLength }));
}

export function createRequiredTextInput(t: TFunction, maxLength: number, emptyMessage: string) {
  return createTextInput(t, maxLength).min(1, emptyMessage);
}

/** Empty text becomes null. */
export function createOptionalTextInput(t: TFunction, maxLength: number) {
  return createTextInput(t, maxLength).transform((text) => text || null);
}

/** Empty text becomes null. */
export function createVpaInput(t: TFunction) {
  return z
    .string()
    .transform(
      (text) =>
        normalizeInput(text)
          .toLowerCase()
          .replace(/\s*@\s*/, '@') || null,
    )
    .refine((vpa) => vpaSchema.nullable().safeParse(vpa).success, t('errors.field.invalidVpa'));
}

/** Accepts any amount from one minor unit. */
export function createAmountInput(t: TFunction, currency: Currency) {
  return z.string().transform((text, context) => {
    const parsed = parseAmountMinor(text, currency);
    if (parsed.ok && parsed.amountMinor > 0) return parsed.amountMinor;
    context.addIssue(t(`errors.amount.${parsed.ok ? 'zero' : parsed.errorCode}`));
    return z.NEVER;
  });
}
