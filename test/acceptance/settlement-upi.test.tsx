import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildGuest } from '@test/factories/documents';
import { buildExpense, buildRevision } from '@test/factories/records';

import { enterText, pressButton, pressThreeTimes } from './support/actions';
import { applyEvent, restartApp, setOnline } from './support/app';
import { getCard, openBalances, seedLedger } from './support/balances';

const QUESTION = 'Did the payment succeed?';

/** Opens Balances as Rohan, on a phone whose apps handle `schemes`. */
async function openAsDebtor(schemes = ['upi'], group = seedLedger()) {
  const scenario = await openBalances('rohan', group);
  scenario.services.links.canOpenUrl.mockImplementation((url) =>
    Promise.resolve(schemes.some((scheme) => url.startsWith(`${scheme}://`))),
  );
  return scenario;
}

async function returnFromUpiApp() {
  const scenario = await openAsDebtor();
  await pressButton('Pay via UPI');
  await applyEvent(() => scenario.services.lifecycle.emitForeground());
  return scenario;
}

describe('Pay via UPI', () => {
  it('check 7: opens the UPI app with the amount prefilled', async () => {
    const { services, readSettlements } = await openAsDebtor();

    await pressButton('Pay via UPI');

    const reference = readSettlements()[0]?.id.replaceAll('-', '');
    expect(services.links.openUrl).toHaveBeenCalledWith(
      `upi://pay?pa=asha@examplebank&pn=Asha&am=300.00&cu=INR&tn=Spiti%20Valley&tr=${reference}`,
    );
  });

  it('pays a guest at the VPA of the guest', async () => {
    const guest = buildGuest({ upiVpa: 'dadi@examplebank', ownerId: 'user-b' });
    const expense = buildExpense({ payerId: guest.id, createdBy: 'user-a' });
    const group = seedLedger({ expenses: [expense] });
    group.server.addGuest(group.trip.id, guest);
    const { services } = await openAsDebtor(['upi'], group);

    await pressButton('Pay via UPI');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('pa=dadi@examplebank'),
    );
  });

  if (Platform.OS === 'ios') {
    it('opens the app that the user picks from several installed ones', async () => {
      const { services } = await openAsDebtor(['upi', 'gpay', 'phonepe']);
      await pressButton('Pay via UPI');

      await pressButton('PhonePe');

      expect(services.links.openUrl.mock.calls).toEqual([
        [expect.stringContaining('phonepe://pay?pa=asha@examplebank')],
      ]);
    });
  } else {
    it('leaves the choice among several installed apps to the system', async () => {
      const { services } = await openAsDebtor(['upi', 'gpay', 'phonepe']);

      await pressButton('Pay via UPI');

      expect(services.links.openUrl.mock.calls).toEqual([
        [expect.stringContaining('upi://pay?pa=asha@examplebank')],
      ]);
    });
  }

  it('tries the link even if canOpenUrl finds no app', async () => {
    const { services } = await openAsDebtor([]);

    await pressButton('Pay via UPI');

    expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^upi:\/\/pay\?/));
  });

  it('tries the link even if canOpenUrl rejects', async () => {
    const { services } = await openAsDebtor();
    services.links.canOpenUrl.mockRejectedValue(new Error('the scheme is not declared'));

    await pressButton('Pay via UPI');

    expect(services.links.openUrl).toHaveBeenCalledTimes(1);
  });

  it('stores one pending settlement when tapped three times', async () => {
    const { readSettlements } = await openAsDebtor();

    await pressThreeTimes(screen.getByRole('button', { name: 'Pay via UPI' }));

    expect(readSettlements()).toMatchObject([{ method: 'upi', status: 'pending' }]);
  });

  it.each([
    ['Copy UPI ID', 'asha@examplebank'],
    ['Copy amount', '300'],
  ])('offers %s without opening a link', async (buttonName, expectedText) => {
    const { services } = await openAsDebtor();
    await pressButton('Copy and pay');

    await pressButton(buttonName);

    expect(services.textSharing.copyText).toHaveBeenCalledWith(expectedText);
    expect(services.links.openUrl).not.toHaveBeenCalled();
  });

  it('confirms a copy', async () => {
    await openAsDebtor();
    await pressButton('Copy and pay');

    await pressButton('Copy UPI ID');

    expect(screen.getByText('UPI ID copied')).toBeOnTheScreen();
  });
});

describe('No UPI app', () => {
  async function payWithoutApp() {
    const scenario = await openAsDebtor([]);
    scenario.services.links.openUrl.mockRejectedValue(new Error('no app handles the link'));
    await pressButton('Pay via UPI');
    return scenario;
  }

  it('says that no app was found', async () => {
    await payWithoutApp();

    expect(screen.getByText('No UPI app found')).toBeOnTheScreen();
  });

  it('cancels the pending settlement', async () => {
    const { readSettlements } = await payWithoutApp();

    expect(readSettlements().at(-1)?.status).toBe('cancelled');
  });

  it('offers to record the payment as cash', async () => {
    const { readSettlements } = await payWithoutApp();
    await pressButton('Mark as paid in cash');

    await pressButton('Record payment');

    expect(readSettlements().at(-1)).toMatchObject({ method: 'cash', status: 'confirmed' });
  });
});

describe('Settlement confirm', () => {
  it('check 7: Yes confirms the settlement and brings the net of the payer to 0', async () => {
    const { readSettlements } = await returnFromUpiApp();

    await pressButton('Yes');

    expect(readSettlements().map(({ status }) => status)).toEqual(['pending', 'confirmed']);
    expect(screen.getByRole('button', { name: 'You: settled up' })).toBeOnTheScreen();
  });

  it('does not ask before the return to the foreground', async () => {
    await openAsDebtor();

    await pressButton('Pay via UPI');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('asks after the app was killed in the background while offline', async () => {
    const { services } = await openAsDebtor();
    await setOnline(services, false);
    await pressButton('Pay via UPI');

    await restartApp(services);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  it('stores an optional reference after Yes', async () => {
    const { readSettlements } = await returnFromUpiApp();
    await pressButton('Yes');
    await pressButton('Add reference');
    await enterText('UPI reference (optional)', '4123 4567 8901');

    await pressButton('Save');

    expect(readSettlements().at(-1)).toMatchObject({
      status: 'confirmed',
      upiTxnRef: '412345678901',
    });
  });

  it('cancels the settlement on No', async () => {
    const { readSettlements } = await returnFromUpiApp();

    await pressButton('No');

    expect(readSettlements().at(-1)?.status).toBe('cancelled');
  });

  it('offers to copy the VPA after No', async () => {
    await returnFromUpiApp();

    await pressButton('No');

    expect(screen.getByRole('button', { name: 'Copy UPI ID' })).toBeOnTheScreen();
  });

  it('keeps the debt and replaces Pay via UPI with a notice on Pending', async () => {
    await returnFromUpiApp();

    await pressButton('Pending');

    expect(screen.getByRole('button', { name: 'You owe ₹300' })).toBeOnTheScreen();
    expect(getCard('You pay Asha').getByText('UPI payment pending')).toBeOnTheScreen();
    expect(screen.queryByText('Pay via UPI')).toBeNull();
  });

  it('does not ask again after Pending', async () => {
    const { services } = await returnFromUpiApp();
    await pressButton('Pending');

    await restartApp(services);

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('closes the question when the payee confirms the payment', async () => {
    const { server, trip, readSettlements } = await returnFromUpiApp();
    const settlements = readSettlements().map((revision) =>
      buildRevision(
        { ...revision, status: 'confirmed' as const },
        { authorId: 'user-a', updatedAt: Date.now() },
      ),
    );

    await applyEvent(() => server.addRevisions(trip.id, { settlements }));

    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});
