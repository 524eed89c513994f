/** Random ledger records for property tests. */
import fc from 'fast-check';

import type { Expense, Settlement } from '@/domain/schemas/records';

import { buildCoPayer, buildExpense, buildSettlement } from './records';

const amountArbitrary = fc.integer({ min: 100, max: 1_000_000_000 });

/** Generates purchases and refunds with up to two co-payers, split evenly among some of `participantIds`. */
export function createExpenseArbitrary(participantIds: string[]): fc.Arbitrary<Expense> {
  const idArbitrary = fc.constantFrom(...participantIds);
  // Two co-payments never exceed the minimum of amountArbitrary.
  const coPayerArbitrary = fc
    .tuple(idArbitrary, fc.integer({ min: 1, max: 50 }))
    .map(([userId, paidMinor]) => buildCoPayer(userId, paidMinor));
  return fc
    .record({
      amountMinor: amountArbitrary,
      expenseType: fc.constantFrom('purchase', 'refund'),
      payerId: idArbitrary,
      coPayers: fc.array(coPayerArbitrary, { maxLength: 2 }),
      participantIds: fc.subarray(participantIds, { minLength: 1 }),
    })
    .map(buildExpense);
}

/** Generates settlements of any status between `participantIds`. */
export function createSettlementArbitrary(participantIds: string[]): fc.Arbitrary<Settlement> {
  const idArbitrary = fc.constantFrom(...participantIds);
  return fc
    .record({
      fromId: idArbitrary,
      toId: idArbitrary,
      amountMinor: amountArbitrary,
      status: fc.constantFrom('pending', 'confirmed', 'cancelled'),
    })
    .map(buildSettlement);
}
