import { screen } from '@testing-library/react-native';

import { buildExpense, buildRevision } from '@test/factories/records';

import { pressButton, pressControl } from './support/actions';
import { applyEvent, launchSignedIn, restartApp, seedTrip } from './support/app';
import { addExpense } from './support/expenses';
import { launchMembers, launchTripHome, selectParticipantAction } from './support/members';

const SUGGESTION = 'Were you added by name before you joined?';
const REVIEW_PROMPT = 'Gurpreet says they are “Guru”.';

/** Rohan added Guru, who owes ₹900. Gurpreet joined afterwards. */
function seedLateMember(claimState: 'none' | 'unconfirmed' | 'confirmed') {
  const group = seedTrip();
  const { server, trip, rohan } = group;
  const gurpreet = server.addUser({ displayName: 'Gurpreet' });
  const linkedUserId = claimState === 'confirmed' ? gurpreet.id : null;
  const guest = server.addGuest(trip.id, { displayName: 'Guru', ownerId: rohan.id, linkedUserId });
  const expense = buildExpense({ participantIds: [guest.id] });
  server.addRevisions(trip.id, { expenses: [buildRevision(expense)] });
  server.callFunction(gurpreet.id, 'joinTrip', { code: trip.inviteCode });
  server.updateMember(trip.id, gurpreet.id, {
    claimedGuestId: claimState === 'none' ? null : guest.id,
  });
  return {
    ...group,
    gurpreet,
    guest,
    /** Returns the ids of those who share the latest expense on the server. */
    readSharerIds: () =>
      server
        .readRevisions(trip.id, 'expenses')
        .at(-1)
        ?.shares.map(({ userId }) => userId),
  };
}

describe('A member who joined after a guest was added', () => {
  it('is asked whether they were added by name', async () => {
    const { server, gurpreet } = seedLateMember('none');

    await launchTripHome(server, gurpreet);

    expect(screen.getByText(SUGGESTION)).toBeOnTheScreen();
  });

  it('claims the guest from the trip home', async () => {
    const { server, gurpreet } = seedLateMember('none');
    await launchTripHome(server, gurpreet);
    await pressButton('See names');

    await pressControl('radio', /Guru/);

    await pressButton('Members');
    expect(screen.getByText('Rohan hasn’t confirmed that you are “Guru”')).toBeOnTheScreen();
  });

  it("can keep the guest's delegate", async () => {
    const { server, trip, gurpreet, guest, rohan } = seedLateMember('none');
    server.addGuest(trip.id, { ...guest, delegateId: rohan.id });
    await launchTripHome(server, gurpreet);
    await pressButton('See names');
    await pressControl('radio', /Guru/);

    await pressButton('Yes, keep it that way');

    expect(server.readMembers(trip.id).at(-1)).toMatchObject({
      claimedGuestId: guest.id,
      delegateId: rohan.id,
    });
  });

  it('shares a new expense without the guest while the claim is unconfirmed', async () => {
    const { server, gurpreet, readSharerIds } = seedLateMember('unconfirmed');
    await launchTripHome(server, gurpreet);
    await pressControl('tab', 'Expenses');

    await addExpense('Chai', '400');

    expect(readSharerIds()).toEqual(['user-a', 'user-b', 'user-c', gurpreet.id]);
  });

  it('sees that the claim was declined', async () => {
    const { server, trip, gurpreet, guest } = seedLateMember('unconfirmed');
    server.addGuest(trip.id, { ...guest, declinedUserIds: [gurpreet.id] });

    await launchMembers(server, gurpreet);

    expect(screen.getByText('Rohan says that “Guru” is someone else')).toBeOnTheScreen();
  });

  it('shares a new expense with the guest after a decline', async () => {
    const { server, trip, gurpreet, guest, readSharerIds } = seedLateMember('unconfirmed');
    server.addGuest(trip.id, { ...guest, declinedUserIds: [gurpreet.id] });
    await launchTripHome(server, gurpreet);
    await pressControl('tab', 'Expenses');

    await addExpense('Chai', '500');

    expect(readSharerIds()).toEqual(['user-a', 'user-b', 'user-c', guest.id, gurpreet.id]);
  });

  it('is not asked again after a dismissal and a restart', async () => {
    const { server, gurpreet } = seedLateMember('none');
    const services = await launchTripHome(server, gurpreet);
    await pressButton('Dismiss');

    await restartApp(services);

    await pressButton('Spiti Valley');
    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  it('is not asked again after choosing none of the guests', async () => {
    const { server, gurpreet } = seedLateMember('none');
    await launchTripHome(server, gurpreet);
    await pressButton('See names');

    await pressButton('None of these is me');

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  it('reaches the question from Members after a dismissal', async () => {
    const { server, gurpreet } = seedLateMember('none');
    await launchTripHome(server, gurpreet);
    await pressButton('Dismiss');
    await pressButton('Members');

    await pressButton('Are you one of these people?');

    expect(screen.getByRole('radio', { name: /Guru/ })).toBeOnTheScreen();
  });

  it('withdraws an unconfirmed claim', async () => {
    const { server, trip, gurpreet } = seedLateMember('unconfirmed');
    await launchMembers(server, gurpreet);

    await selectParticipantAction('Gurpreet', 'Withdraw your request');

    expect(server.readMembers(trip.id).at(-1)?.claimedGuestId).toBeNull();
  });
});

describe('Reviewing a claim', () => {
  it("is offered to the guest's owner", async () => {
    const { server, rohan } = seedLateMember('unconfirmed');

    await launchTripHome(server, rohan);

    expect(screen.getByText(REVIEW_PROMPT)).toBeOnTheScreen();
  });

  it('warns of an expense that both the member and the guest share', async () => {
    const { server, trip, gurpreet, guest, rohan } = seedLateMember('unconfirmed');
    server.addRevisions(trip.id, {
      expenses: [buildRevision(buildExpense({ participantIds: [guest.id, gurpreet.id] }))],
    });
    await launchTripHome(server, rohan);

    await pressButton('Answer');

    expect(screen.getByText(/Both names share 1 expense/)).toBeOnTheScreen();
  });

  it("gives the guest's balance to the member on confirmation", async () => {
    const { server, rohan, gurpreet } = seedLateMember('unconfirmed');
    await launchTripHome(server, rohan);
    await pressButton('Answer');

    await pressButton('Yes, same person');

    screen.unmount();
    await launchSignedIn(server, gurpreet);
    expect(screen.getByRole('button', { name: 'Spiti Valley' })).toHaveTextContent(/owe₹900/);
  });

  it("is not offered to the trip's owner for another member's guest", async () => {
    const { server, asha } = seedLateMember('unconfirmed');

    await launchTripHome(server, asha);

    expect(screen.queryByText(REVIEW_PROMPT)).toBeNull();
  });

  it('ends the prompt without a link when declined', async () => {
    const { server, trip, rohan } = seedLateMember('unconfirmed');
    await launchTripHome(server, rohan);
    await pressButton('Answer');

    await pressButton('No, someone else');

    expect(screen.queryByText(REVIEW_PROMPT)).toBeNull();
    expect(server.readGuests(trip.id)).toMatchObject([{ linkedUserId: null }]);
  });

  it('stays possible from Members after a decline', async () => {
    const { server, rohan } = seedLateMember('unconfirmed');
    await launchMembers(server, rohan);
    await pressButton('Answer');
    await pressButton('No, someone else');
    await selectParticipantAction('Gurpreet', 'Review their request');

    await pressButton('Yes, same person');

    expect(screen.getByText('Linked with “Guru”')).toBeOnTheScreen();
  });

  it('closes when the claim is withdrawn', async () => {
    const { server, trip, rohan, gurpreet } = seedLateMember('unconfirmed');
    await launchTripHome(server, rohan);
    await pressButton('Answer');

    await applyEvent(() => server.updateMember(trip.id, gurpreet.id, { claimedGuestId: null }));

    expect(screen.queryByRole('button', { name: 'Yes, same person' })).toBeNull();
  });
});

describe('Undoing a link', () => {
  async function undoLink(userName: 'rohan' | 'gurpreet') {
    const group = seedLateMember('confirmed');
    await launchMembers(group.server, group[userName]);
    await selectParticipantAction('Gurpreet', 'Undo the link');
    await pressButton('Separate them');
  }

  it.each(['rohan', 'gurpreet'] as const)(
    'restores the guest when %s does it',
    async (userName) => {
      await undoLink(userName);

      expect(screen.getByRole('button', { name: 'Options for Guru' })).toBeOnTheScreen();
    },
  );

  it("does not prompt the guest's owner to review the remaining claim", async () => {
    await undoLink('rohan');

    expect(screen.queryByText(REVIEW_PROMPT)).toBeNull();
  });
});
