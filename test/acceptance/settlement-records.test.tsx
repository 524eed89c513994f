import { screen } from '@testing-library/react-native';

import { buildRevision, buildSettlement } from '@test/factories/records';

import { enterText, pressButton, pressControl, pressThreeTimes } from './support/actions';
import { applyEvent, setOnline } from './support/app';
import { getCard, openBalances, pressCardButton, seedLedger } from './support/balances';

describe('Mark as settled', () => {
  async function openForm() {
    const scenario = await openBalances('rohan');
    await pressCardButton('You pay Asha', 'Mark as settled');
    return scenario;
  }

  it('records one payment when tapped three times', async () => {
    const { readSettlements } = await openBalances('rohan');

    await pressThreeTimes(getCard('You pay Asha').getByRole('button', { name: 'Mark as settled' }));
    await pressThreeTimes(screen.getByRole('button', { name: 'Record payment' }));

    expect(readSettlements()).toMatchObject([
      { fromId: 'user-b', toId: 'user-a', amountMinor: 30_000, status: 'confirmed' },
    ]);
  });

  it('leaves the remainder of a partial payment as a transfer', async () => {
    await openForm();
    await enterText('Amount', 'Rs. 100');

    await pressButton('Record payment');

    expect(getCard('You pay Asha').getByText('₹200')).toBeOnTheScreen();
  });

  it('stores the chosen method', async () => {
    const { readSettlements } = await openForm();
    await pressControl('radio', 'UPI');

    await pressButton('Record payment');

    expect(readSettlements()[0]?.method).toBe('upi');
  });

  it('drops the UPI reference when the method changes to cash', async () => {
    const { readSettlements } = await openForm();
    await pressControl('radio', 'UPI');
    await enterText('UPI reference (optional)', '412345678901');
    await pressControl('radio', 'Cash');

    await pressButton('Record payment');

    expect(readSettlements()[0]?.upiTxnRef).toBeNull();
  });

  it('mentions the daily UPI limit above ₹1,00,000', async () => {
    await openForm();

    await enterText('Amount', '1,23,500');

    expect(screen.getByText(/daily limit is usually ₹1,00,000/)).toBeOnTheScreen();
  });

  it('refuses a payment from a person to themselves', async () => {
    await openForm();
    await pressButton('Paid to: Asha');
    await pressControl('radio', 'You');

    await pressButton('Record payment');

    expect(screen.getByText('Choose two different people.')).toBeOnTheScreen();
  });
});

describe('Record a payment', () => {
  it('records an advance between two other people', async () => {
    await openBalances('asha', seedLedger({ expenses: [] }));
    await pressButton('Record a payment');
    await pressButton('Paid by: You');
    await pressControl('radio', 'Mitali');
    await pressButton('Paid to: Choose');
    await pressControl('radio', 'Rohan');
    await enterText('Amount', '5000');

    await pressButton('Record payment');

    expect(screen.getByRole('button', { name: 'Mitali gets back ₹5,000' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Rohan owes ₹5,000' })).toBeOnTheScreen();
  });
});

describe('Payments', () => {
  it.each([
    ['pending', ['Confirm'], 'confirmed'],
    ['pending', ['Cancel payment'], 'cancelled'],
    ['pending', ['Cancel payment', 'Undo'], 'pending'],
    ['confirmed', ['Undo payment', 'Yes, undo it'], 'cancelled'],
    ['cancelled', ['Mark as paid', 'Yes, count it'], 'confirmed'],
  ] as const)(
    'changes a %s payment through %j to %s',
    async (status, buttonNames, expectedStatus) => {
      const group = seedLedger({ settlements: [buildSettlement({ status })] });
      await openBalances('asha', group);
      await pressButton('Payments');

      for (const name of buttonNames) await pressButton(name);

      expect(group.readSettlements().at(-1)).toMatchObject({
        status: expectedStatus,
        authorId: 'user-a',
      });
    },
  );

  it('marks a payment that is not synced', async () => {
    const group = seedLedger({ settlements: [buildSettlement({ status: 'pending' })] });
    const { services } = await openBalances('asha', group);
    await setOnline(services, false);
    await pressButton('Review');

    await pressButton('Confirm');

    expect(getCard('Rohan paid you').getByLabelText('Not synced yet')).toBeOnTheScreen();
  });
});

describe('One ₹300 payment that the debtor and the creditor both record offline', () => {
  async function recordOnBothPhones() {
    const { services, server, trip } = await openBalances('rohan');
    await setOnline(services, false);
    await pressCardButton('You pay Asha', 'Mark as settled');
    await pressButton('Record payment');
    const creditorRecord = buildSettlement({ createdBy: 'user-a', createdAt: Date.now() });
    await applyEvent(() => {
      server.addRevisions(trip.id, { settlements: [buildRevision(creditorRecord)] });
      services.network.setOnline(true);
    });
  }

  it('is flagged as a possible duplicate', async () => {
    await recordOnBothPhones();

    expect(screen.getByText(/^Possible duplicate/)).toBeOnTheScreen();
  });

  it('counts once after one tap on Cancel duplicate', async () => {
    await recordOnBothPhones();

    await pressButton('Cancel duplicate');

    expect(screen.getByRole('button', { name: 'You: settled up' })).toBeOnTheScreen();
  });

  it('loses its flag after Keep both', async () => {
    await recordOnBothPhones();

    await pressButton('Keep both');

    expect(screen.queryByText(/^Possible duplicate/)).toBeNull();
  });
});

it.each([
  ['rohan', 'Recorded by you'],
  ['asha', 'Recorded by Rohan'],
] as const)('shows %s the author of a payment as "%s"', async (userName, expectedText) => {
  const { server, trip } = await openBalances(userName);
  await applyEvent(() =>
    server.addRevisions(trip.id, { settlements: [buildRevision(buildSettlement())] }),
  );

  await pressButton(/^Payments/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
