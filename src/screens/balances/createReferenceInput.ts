import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createOptionalTextInput } from '@/components/forms/fieldSchemas';
import { MAX_UPI_REFERENCE_LENGTH } from '@/domain/limits';
import { normalizeInput } from '@/domain/text';

/** Matches a label that was copied with the reference, such as `UPI Ref No:` or `UTR `. */
const LABEL_PATTERN = /^[a-z .]+[:\s]/i;

/** Parses a typed or pasted UPI reference. Empty text becomes null. */
export function createReferenceInput(t: TFunction) {
  return z
    .string()
    .transform((text) => normalizeInput(text).replace(LABEL_PATTERN, '').replace(/\s/g, ''))
    .refine((reference) => /^[\w-]*$/.test(reference), t('payments.reference.invalid'))
    .pipe(createOptionalTextInput(t, MAX_UPI_REFERENCE_LENGTH));
}
