import { screen } from '@testing-library/react-native';

import { SCHEMA_VERSION } from '@/domain/schemas/revisions';
import { buildGuest } from '@test/factories/documents';
import {
  buildCoPayer,
  buildExpense,
  buildOriginalAmount,
  buildRevision,
  buildSettlement,
} from '@test/factories/records';

import { pressButton, pressControl } from './support/actions';
import { applyEvent, setOnline } from './support/app';
import { getCard, openBalances, pressCardButton, seedLedger } from './support/balances';
import { openUndownloadedTrip } from './support/offline';

describe('Balances', () => {
  it('check 6: suggests B→A ₹300 and C→A ₹300 after A paid ₹900 for three', async () => {
    await openBalances('rohan');

    expect(screen.getAllByLabelText(/ pays? /)).toHaveLength(2);
    expect(getCard('You pay Asha').getByText('₹300')).toBeOnTheScreen();
    expect(getCard('Mitali pays Asha').getByText('₹300')).toBeOnTheScreen();
  });

  it('lists the net of each member', async () => {
    await openBalances('rohan');

    for (const name of ['Asha gets back ₹600', 'You owe ₹300', 'Mitali owes ₹300']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('shows a combined net with each person beneath it', async () => {
    const group = seedLedger();
    group.server.updateMember(group.trip.id, 'user-c', { delegateId: 'user-b' });

    await openBalances('asha', group);

    for (const name of ['Rohan owes ₹600 (for 2 people)', 'Rohan owes ₹300', 'Mitali owes ₹300']) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('shows the empty state before the first expense', async () => {
    await openBalances('asha', seedLedger({ expenses: [] }));

    expect(screen.getByText('Nothing to settle yet')).toBeOnTheScreen();
  });

  it('shows the settled state once every debt is paid', async () => {
    const settlements = [buildSettlement(), buildSettlement({ fromId: 'user-c' })];

    await openBalances('asha', seedLedger({ settlements }));

    expect(screen.getByText('All settled')).toBeOnTheScreen();
  });

  it('replaces the balances with an update notice after a revision from a newer app', async () => {
    const group = seedLedger();
    const revision = { ...buildRevision(buildExpense()), schemaVersion: SCHEMA_VERSION + 1 };
    group.server.addDocuments(group.trip.id, 'expenses', [revision]);

    await openBalances('asha', group);

    expect(screen.getByText('Update the app to see balances')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Rohan pays you')).toBeNull();
  });

  it('says that a trip is not on this phone if it went offline before the download', async () => {
    const services = await openUndownloadedTrip('listenToRevisions');
    await setOnline(services, false);

    await pressControl('tab', 'Balances');

    expect(screen.getByText('This trip isn’t on this phone yet')).toBeOnTheScreen();
  });

  it('offers no way to settle in a read-only trip', async () => {
    const { server, trip } = await openBalances('rohan');

    await applyEvent(() =>
      server.callFunction('user-a', 'removeMember', { tripId: trip.id, userId: 'user-b' }),
    );

    expect(getCard('You pay Asha').queryByRole('button')).toBeNull();
    expect(screen.queryByText('Record a payment')).toBeNull();
  });

  it('shows a pending payment on a transfer to another payee', async () => {
    const settlements = [buildSettlement({ toId: 'user-c', status: 'pending', method: 'upi' })];

    await openBalances('rohan', seedLedger({ settlements }));

    expect(getCard('You pay Asha').getByText('₹300 to Mitali pending')).toBeOnTheScreen();
  });

  it('shares the summary with names in place of "you"', async () => {
    const { services } = await openBalances('rohan');

    await pressButton('Share');

    expect(services.textSharing.shareText.mock.lastCall?.[0].split('\n')).toEqual([
      'Balances for “Spiti Valley”',
      'Asha gets back ₹600',
      'Rohan owes ₹300',
      'Mitali owes ₹300',
      '',
      '2 payments settle this trip',
      'Rohan pays Asha: ₹300 · asha@examplebank',
      'Mitali pays Asha: ₹300 · asha@examplebank',
    ]);
  });
});

describe('Request', () => {
  it('shows a QR code for a guest to scan', async () => {
    const guest = buildGuest();
    const group = seedLedger({ expenses: [buildExpense({ participantIds: [guest.id] })] });
    group.server.addGuest(group.trip.id, guest);
    await openBalances('asha', group);

    await pressCardButton('Dadi pays you', 'Request');

    expect(screen.getByLabelText('UPI QR code')).toBeOnTheScreen();
  });

  it('shares the amount, the VPA and the link', async () => {
    const { services } = await openBalances('asha');
    await pressCardButton('Rohan pays you', 'Request');

    await pressButton('Share request');

    expect(services.textSharing.shareText.mock.lastCall?.[0].split('\n')).toEqual([
      'Hi Rohan, please pay ₹300 to Asha for “Spiti Valley”.',
      'UPI ID: asha@examplebank',
      'upi://pay?pa=asha@examplebank&pn=Asha&am=300.00&cu=INR&tn=Spiti%20Valley',
    ]);
  });

  it('shares no UPI link in another currency', async () => {
    const group = seedLedger({ currency: 'USD', expenses: [buildExpense({ currency: 'USD' })] });
    const { services } = await openBalances('asha', group);

    await pressCardButton('Rohan pays you', 'Request');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      'Hi Rohan, please pay $300 to Asha for “Spiti Valley”.',
    );
  });
});

describe('A creditor without a VPA', () => {
  const seedCreditor = () => seedLedger({ expenses: [buildExpense({ payerId: 'user-c' })] });

  it('is named in place of Pay via UPI', async () => {
    await openBalances('rohan', seedCreditor());

    expect(getCard('You pay Mitali').getByText('Mitali has no UPI ID here yet.')).toBeOnTheScreen();
    expect(screen.queryByText('Pay via UPI')).toBeNull();
  });

  it('can be asked to add one', async () => {
    const { services } = await openBalances('rohan', seedCreditor());

    await pressCardButton('You pay Mitali', 'Ask for it');

    expect(services.textSharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Hi Mitali, please add your UPI ID'),
    );
  });

  it('is prompted to add one', async () => {
    await openBalances('mitali', seedCreditor());

    expect(getCard('Rohan pays you').getByRole('button', { name: 'Add UPI ID' })).toBeOnTheScreen();
  });
});

describe('Balance explanation', () => {
  it.each([
    ['a purchase', buildExpense(), 'paid ₹900 · share ₹300'],
    ['a refund', buildExpense({ expenseType: 'refund' }), 'received ₹900 · share ₹300'],
    [
      'several payers',
      buildExpense({ coPayers: [buildCoPayer('user-b', 20_000)] }),
      'paid ₹700 · share ₹300',
    ],
    [
      'a foreign amount',
      buildExpense({ originalAmount: buildOriginalAmount() }),
      '14 Mar · NPR 1,440 = ₹900',
    ],
  ])('explains %s', async (_description, expense, expectedText) => {
    await openBalances('asha', seedLedger({ expenses: [expense] }));

    await pressButton(/^You (get back|owe) ₹/);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('names the merged guest that a line was entered for', async () => {
    const guest = buildGuest({ displayName: 'Ro', linkedUserId: 'user-b' });
    const group = seedLedger({ expenses: [buildExpense({ participantIds: [guest.id] })] });
    group.server.addGuest(group.trip.id, guest);
    group.server.updateMember(group.trip.id, 'user-b', { claimedGuestId: guest.id });
    await openBalances('asha', group);

    await pressButton('Rohan owes ₹900');

    expect(screen.getByText('14 Mar · entered as Ro')).toBeOnTheScreen();
  });
});
