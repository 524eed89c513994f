import { screen } from '@testing-library/react-native';

import { SCHEMA_VERSION } from '@/domain/schemas/revisions';

import { pressControl } from './support/actions';
import { applyEvent, setOnline } from './support/app';
import { openExpenseList } from './support/expenseList';
import { openUndownloadedTrip } from './support/offline';

describe('Read-only notice', () => {
  it('is absent for an active member', async () => {
    await openExpenseList([], 'rohan');

    expect(screen.queryByText(/read-only/)).toBeNull();
  });

  it('appears after leaving', async () => {
    const { server, trip, rohan } = await openExpenseList([], 'rohan');

    await applyEvent(() => server.callFunction(rohan.id, 'leaveTrip', { tripId: trip.id }));

    expect(screen.getByText('You left this trip. This copy is read-only.')).toBeOnTheScreen();
  });

  it('appears after removal', async () => {
    const { server, trip, asha, rohan } = await openExpenseList([], 'rohan');

    await applyEvent(() =>
      server.callFunction(asha.id, 'removeMember', { tripId: trip.id, userId: rohan.id }),
    );

    expect(screen.getByText(/^You were removed from this trip/)).toBeOnTheScreen();
  });

  it('appears after the trip is deleted', async () => {
    const { server, trip } = await openExpenseList([], 'rohan');

    await applyEvent(() => server.updateTrip(trip.id, { status: 'deleted' }));

    expect(screen.getByText('This trip was deleted. This copy is read-only.')).toBeOnTheScreen();
  });
});

describe('Download notice', () => {
  it('is absent while the download is in progress', async () => {
    await openUndownloadedTrip('listenToRevisions');

    expect(screen.queryByText(/^This trip isn’t downloaded yet/)).toBeNull();
  });

  it('appears when the network is lost before the download completes', async () => {
    const services = await openUndownloadedTrip('listenToRevisions');

    await setOnline(services, false);

    expect(screen.getByText(/^This trip isn’t downloaded yet/)).toBeOnTheScreen();
  });
});

describe('Update notice', () => {
  const NOTICE = 'Update Kafila to see everything in this trip.';

  async function receiveNewerRevision() {
    const { server, trip } = await openExpenseList([], 'rohan');
    const document = { revisionId: 'newer-revision', schemaVersion: SCHEMA_VERSION + 1 };
    await applyEvent(() => server.addDocuments(trip.id, 'expenses', [document]));
  }

  it('appears when a revision has a newer schemaVersion', async () => {
    await receiveNewerRevision();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('is absent on Balances, which has its own message', async () => {
    await receiveNewerRevision();

    await pressControl('tab', 'Balances');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
