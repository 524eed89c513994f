import type { Locale } from '@/domain/schemas/fields';
import { splitByWeights } from '@/domain/splits';
import { getButton, getInput, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { enableAirplaneMode } from '@test/e2e/support/airplaneMode';
import { createTrip, createUser, writeGuest, writeMember, writeRevisions } from '@test/emulator';
import { buildGuest, buildMember } from '@test/factories/documents';
import { buildExpense, buildRevision } from '@test/factories/records';

import { scrollIntoView } from './support/actions';
import { captureScreen, test } from './support/fixtures';
import { LONG_NAME } from './support/longTexts';

/** A long trip over its budget, with the longest name, the largest amount and every expense form. */
async function seedNepalTrip(locale: Locale) {
  const owner = await createUser({ locale });
  const trip = await createTrip([owner], {
    name: 'Nepal',
    endDate: '2027-04-02',
    budgetMinor: 50_000_000,
  });
  const guest = buildGuest({ displayName: LONG_NAME, ownerId: owner.id });
  const formerMember = buildMember({ userId: 'user-kabir', displayName: 'Kabir', status: 'left' });
  const participantIds = [owner.id, guest.id, formerMember.userId];
  const defaults = { participantIds, payerId: owner.id, createdBy: owner.id };
  const weights = participantIds.map((userId) => ({ userId, weight: userId === guest.id ? 1 : 2 }));
  const buildSeedRevision = (overrides: Parameters<typeof buildExpense>[0]) =>
    buildRevision(buildExpense({ ...defaults, ...overrides }), { updatedAt: Date.now() });

  const refund = buildSeedRevision({
    title: 'Paragliding',
    expenseType: 'refund',
    category: 'sight',
    amountMinor: 900_000,
    date: '2027-03-15',
  });
  const expenses = [
    refund,
    buildSeedRevision({
      title: 'Helicopter charter from Kathmandu to Everest Base Camp and back, with breakfast',
      category: 'transport',
      amountMinor: 999_999_999,
      payerId: guest.id,
    }),
    buildSeedRevision({
      title: 'Pokhara hotel',
      category: 'stay',
      date: '2027-03-13',
      amountMinor: 3_400_000,
      originalAmount: {
        currency: 'NPR',
        amountMinor: 5_440_000,
        exchangeRate: '1.6',
        rateBaseCurrency: 'INR',
      },
      coPayers: [
        { userId: formerMember.userId, paidMinor: 1_000_000, originalPaidMinor: 1_600_000 },
      ],
      splitMode: 'shares',
      weights,
      shares: splitByWeights(3_400_000, weights),
      notes: 'Three nights by the lake, breakfast included.',
    }),
    buildSeedRevision({ title: 'Permits', category: 'other', date: '2027-01-05' }),
  ];
  const receiptCount = {
    id: 'receipt-count',
    expenseId: refund.id,
    deviceId: 'other-phone',
    count: 2,
  };
  await Promise.all([
    writeGuest(trip.id, guest),
    writeMember(trip.id, formerMember),
    writeRevisions(trip.id, { expenses, receiptCounts: [buildRevision(receiptCount)] }),
  ]);
  return { owner, trip, refund };
}

test('list, detail and spending', async ({ openPhone, demoUsers, t }) => {
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, /Taxi from Kaza/).waitFor();
  await captureScreen(page, 'expenses-list');

  await getButton(page, t('expenses.filter.everyone')).click();
  await captureScreen(page, 'expenses-person-filter');

  await page.getByRole('radio', { name: 'Rohan' }).click();
  await captureScreen(page, 'expenses-filtered');

  await getButton(page, t('expenses.filter.clear')).click();
  await getButton(page, t('expenses.filter.allCategories')).click();
  await captureScreen(page, 'expenses-category-filter');

  await page.getByRole('radio', { name: t('common.categories.food') }).click();
  await getButton(page, t('expenses.search.label')).click();
  await getInput(page, t('expenses.search.label')).fill('Pizza');
  await captureScreen(page, 'expenses-no-matches');

  await getButton(page, t('expenses.filter.clear')).click();
  await getButton(page, /Taxi from Kaza/).click();
  await captureScreen(page, 'expenses-detail');

  await enableAirplaneMode(page);
  await getButton(page, t('common.delete')).click();
  await captureScreen(page, 'expenses-undo');

  await getButton(page, t('common.undo')).click();
  await captureScreen(page, 'expenses-offline');

  await getVisibleText(page, t('expenses.tripTotal')).click();
  await captureScreen(page, 'spending-top');

  await scrollIntoView(page.getByRole('listitem').last());
  await captureScreen(page, 'spending-bottom');

  await getButton(page, t('spending.budget.edit')).click();
  await captureScreen(page, 'spending-budget');
});

test('limits and every expense form', async ({ openPhone, appLocale, t }) => {
  const { owner, trip, refund } = await seedNepalTrip(appLocale);
  const page = await openPhone(owner);
  await openTrip(page, t('trips.home.segments.expenses'), trip.name);
  await getButton(page, /Helicopter/).waitFor();
  await captureScreen(page, 'expenses-limits');

  await getVisibleText(page, t('expenses.tripTotal')).click();
  await captureScreen(page, 'spending-limits-top');

  await scrollIntoView(page.getByRole('listitem').last());
  await captureScreen(page, 'spending-limits-bottom');

  await getButton(page, t('common.back')).click();
  await getButton(page, /Helicopter/).click();
  await captureScreen(page, 'expenses-detail-limits');

  await getButton(page, t('common.back')).click();
  await getButton(page, /Pokhara/).click();
  await captureScreen(page, 'expenses-detail-foreign');

  await getButton(page, t('common.back')).click();
  await getButton(page, /Paragliding/).click();
  await captureScreen(page, 'expenses-detail-refund');

  await writeRevisions(trip.id, {
    expenses: [
      buildRevision(refund, {
        deleted: true,
        baseRevisionId: refund.revisionId,
        updatedAt: Date.now(),
      }),
    ],
  });
  await getVisibleText(page, t('expenses.detail.deletedNotice')).waitFor();
  await captureScreen(page, 'expenses-detail-deleted');
});

test('no expenses', async ({ openPhone, appLocale, t }) => {
  const owner = await createUser({ locale: appLocale });
  await createTrip([owner]);
  const page = await openPhone(owner);
  await openTrip(page, t('trips.home.segments.expenses'));
  await getButton(page, t('spending.budget.set')).waitFor();
  await captureScreen(page, 'expenses-empty');

  await getButton(page, t('spending.budget.set')).click();
  await getButton(page, t('common.save')).click();
  await captureScreen(page, 'spending-budget-error');

  await getInput(page, t('spending.budget.label')).fill('60000');
  await getButton(page, t('common.save')).click();
  await getButton(page, /₹60,000/).click();
  await captureScreen(page, 'spending-empty');
});
