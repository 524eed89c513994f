import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { splitByWeights } from '@/domain/splits';
import { getButton, getVisibleText, openTrip } from '@test/e2e/support/actions';
import { createTrip, writeRevisions } from '@test/emulator';
import { buildConcurrentEdits, buildEdit } from '@test/factories/history';
import {
  buildActivity,
  buildExpense,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import type { DemoUsers } from '../../dev/seed/users';
import { captureScreen, test } from './support/fixtures';

const TRIP_NAME = 'Nepal with family';

function buildHistory({ asha, rohan, mitali, gurpreet }: DemoUsers) {
  const participantIds = [asha.id, rohan.id, mitali.id, gurpreet.id];
  const today = { updatedAt: Date.now() - millisecondsInHour };
  const yesterday = { updatedAt: Date.now() - millisecondsInDay };

  const taxi = buildRevision(
    buildExpense({
      title: 'Airport taxi',
      category: 'transport',
      amountMinor: 320_000,
      payerId: mitali.id,
      participantIds,
    }),
    today,
  );
  const { amountMinor, shares } = buildExpense({ amountMinor: 360_000, participantIds });
  const taxiEdits = buildConcurrentEdits(
    taxi,
    { authorId: asha.id, amountMinor, shares },
    { authorId: rohan.id, title: 'Taxi to Thamel' },
  );

  const hotel = buildRevision(
    buildExpense({
      title: 'Lakeside hotel in Pokhara, six rooms for four nights with breakfast',
      category: 'stay',
      amountMinor: 1_000_000_000,
      payerId: asha.id,
      participantIds,
    }),
    yesterday,
  );
  const weights = participantIds.map((userId, index) => ({ userId, weight: index < 2 ? 2 : 1 }));
  const hotelEdit = buildEdit(hotel, {
    authorId: gurpreet.id,
    coPayers: [{ userId: rohan.id, paidMinor: 1_300_000, originalPaidMinor: null }],
    splitMode: 'shares',
    weights,
    shares: splitByWeights(hotel.amountMinor, weights),
  });

  const activity = buildRevision(
    buildActivity({ title: 'Paragliding', createdBy: rohan.id }),
    yesterday,
  );
  return {
    expenses: [taxi, ...taxiEdits, hotel, hotelEdit],
    activities: [activity, buildEdit(activity, { ...today, authorId: mitali.id, deleted: true })],
    settlements: [buildRevision(buildSettlement({ fromId: rohan.id, toId: asha.id }), today)],
    days: [buildRevision({ id: '2027-03-14', title: 'Pokhara' }, { ...today, authorId: asha.id })],
  };
}

test('history', async ({ openPhone, demoUsers, t }) => {
  const trip = await createTrip(Object.values(demoUsers), { name: TRIP_NAME });
  const page = await openPhone(demoUsers.asha);
  await openTrip(page, t('trips.home.segments.expenses'), TRIP_NAME);
  await getButton(page, t('trips.home.menu')).click();
  await getButton(page, t('members.actions.viewRecentChanges')).click();
  await getVisibleText(page, t('history.recent.emptyTitle')).waitFor();
  await captureScreen(page, 'history-empty');

  await writeRevisions(trip.id, buildHistory(demoUsers));
  await getButton(page, /^Taxi to Thamel ₹/).waitFor();
  await captureScreen(page, 'history-recent-changes');

  await getButton(page, /^Paragliding/)
    .first()
    .click();
  await captureScreen(page, 'history-activity');

  await page.mouse.click(160, 60);
  await getVisibleText(page, t('history.byOther.edited', { name: 'Gurpreet' })).click();
  await getButton(page, t('history.moreChanges', { count: 1 })).hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'history-split');

  await getButton(page, t('common.back')).click();
  await getVisibleText(page, t('history.moreChanges', { count: 1 })).hover();
  await captureScreen(page, 'history-long-title');

  await getButton(page, t('common.back')).click();
  await captureScreen(page, 'history-replaced-notice');

  await getButton(page, t('history.replaced.review')).click();
  await captureScreen(page, 'history-replaced-review');

  await getButton(page, t('history.replaced.keep')).click();
  await getButton(page, /^Taxi to Thamel/).click();
  await getVisibleText(page, t('history.replaced.badge')).hover();
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'history-expense');
});
