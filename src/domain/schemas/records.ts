/** Records that any active member edits by writing a revision of their own. */
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { checkActivityTimes } from '../itinerary/activityTimes';
import {
  MAX_AMOUNT_MINOR,
  MAX_NOTES_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_RECEIPT_COUNT,
  MAX_SHARE_COUNT,
  MAX_TITLE_LENGTH,
  MAX_TRIP_DAY_COUNT,
  MAX_UPI_REFERENCE_LENGTH,
} from '../limits';
import { checkExpenseRange } from '../money';
import {
  amountMinorSchema,
  categorySchema,
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from './fields';

const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
const notesSchema = createTextSchema(MAX_NOTES_LENGTH).nullable();

/** A trip has one day per date. A day has a stored record once it is given a title. */
export const daySchema = z.object({ id: dateSchema, title: titleSchema.nullable() });

export const activitySchema = z
  .object({
    id: idSchema,
    title: titleSchema,
    /** The date on which the activity starts. */
    dayId: dateSchema,
    startTime: timeSchema.nullable(),
    endTime: timeSchema.nullable(),
    /** Days from `dayId` to the day on which the activity ends. */
    endDayOffset: z.int().min(0).max(MAX_TRIP_DAY_COUNT),
    place: createTextSchema(MAX_PLACE_LENGTH).nullable(),
    notes: notesSchema,
    category: categorySchema,
    createdBy: idSchema,
  })
  .refine(
    (activity): boolean => checkActivityTimes(activity) === null,
    'endTime requires an earlier startTime',
  );

const originalAmountSchema = z.object({
  currency: currencySchema,
  amountMinor: amountMinorSchema,
  /**
   * The decimal price of one unit of `rateBaseCurrency` in the expense's other currency. Null if
   * the user entered the amount charged instead of a rate.
   */
  exchangeRate: z
    .string()
    .regex(/^\d{1,9}(\.\d{1,8})?$/)
    .nullable(),
  rateBaseCurrency: currencySchema,
});

const coPayerSchema = z.object({
  userId: idSchema,
  paidMinor: amountMinorSchema,
  /** The same payment in the currency of `originalAmount`, if the expense has one. */
  originalPaidMinor: amountMinorSchema.nullable(),
});

const portionSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

export const expenseSchema = z
  .object({
    id: idSchema,
    title: titleSchema,
    expenseType: z.enum(['purchase', 'refund']),
    /** In the trip's currency, and positive for a refund too. */
    amountMinor: amountMinorSchema,
    currency: currencySchema,
    originalAmount: originalAmountSchema.nullable(),
    /** Pays the part of `amountMinor` that `coPayers` leave. Receives it if this is a refund. */
    payerId: idSchema,
    coPayers: z.array(coPayerSchema).max(MAX_SHARE_COUNT),
    date: dateSchema,
    category: categorySchema,
    splitMode: z.enum(['even', 'custom', 'shares', 'percent']),
    shares: z
      .array(z.object({ userId: idSchema, shareMinor: portionSchema }))
      .min(1)
      .max(MAX_SHARE_COUNT),
    /**
     * The input that `shares` were computed from: share counts, basis points, or the minor amounts
     * of a custom split in the currency of `originalAmount`. Null for any other split.
     */
    weights: z
      .array(z.object({ userId: idSchema, weight: portionSchema }))
      .max(MAX_SHARE_COUNT)
      .nullable(),
    notes: notesSchema,
    activityId: idSchema.nullable(),
    createdBy: idSchema,
    createdAt: instantSchema,
  })
  .refine(
    ({ amountMinor, currency }) => checkExpenseRange(amountMinor, currency) === null,
    'amountMinor is outside the expense range',
  )
  .refine(
    ({ amountMinor, shares }) => sumBy(shares, (share) => share.shareMinor) === amountMinor,
    'shares must sum to amountMinor',
  )
  .refine(
    ({ amountMinor, coPayers }) => sumBy(coPayers, (payer) => payer.paidMinor) <= amountMinor,
    'coPayers must not exceed amountMinor',
  );

export const settlementSchema = z
  .object({
    id: idSchema,
    fromId: idSchema,
    toId: idSchema,
    amountMinor: amountMinorSchema,
    currency: currencySchema,
    method: z.enum(['upi', 'cash', 'other']),
    status: z.enum(['pending', 'confirmed', 'cancelled']),
    upiTxnRef: createTextSchema(MAX_UPI_REFERENCE_LENGTH).nullable(),
    createdBy: idSchema,
    createdAt: instantSchema,
  })
  .refine(({ fromId, toId }) => fromId !== toId, 'fromId must differ from toId');

/** How many receipt photos one phone holds for one expense. Its id is `<expenseId>_<deviceId>`. */
export const receiptCountSchema = z.object({
  id: idSchema,
  expenseId: idSchema,
  deviceId: idSchema,
  count: z.int().min(0).max(MAX_RECEIPT_COUNT),
});

export type Day = z.infer<typeof daySchema>;
export type Activity = z.infer<typeof activitySchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type Settlement = z.infer<typeof settlementSchema>;
export type ReceiptCount = z.infer<typeof receiptCountSchema>;
