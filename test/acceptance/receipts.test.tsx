import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { FakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';
import type { FakeServices } from '@test/fakes/fakeServices';

import { openTrip, pressButton } from './support/actions';
import { launchSignedIn, restartApp, seedTrip } from './support/app';
import { addExpense, fillExpense } from './support/expenses';

async function openExpenses() {
  const group = seedTrip();
  const services = await launchSignedIn(group.server, group.asha);
  await openTrip('Expenses');
  return { ...group, services };
}

async function attachReceipt(source: 'Take a photo' | 'Choose from gallery' = 'Take a photo') {
  await pressButton('Add a receipt');
  await pressButton(source);
}

async function addTaxiWithReceipt() {
  await fillExpense('Taxi', '900');
  await attachReceipt();
  await pressButton('Save');
}

/** Restarts from the storage as it is now, without the clean-up that an unmount performs. */
function killAndRestart(services: FakeServices) {
  return restartApp({
    ...services,
    keyValueStore: new FakeKeyValueStore(new Map(services.keyValueStore.entries)),
  });
}

function keepCameraOpen({ photoPicker }: FakeServices) {
  photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined));
  photoPicker.getPendingPhotos.mockResolvedValueOnce(['file:///cache/pending.jpg']);
}

describe('Attaching', () => {
  it('shows a thumbnail on the expense row', async () => {
    await openExpenses();

    await addTaxiWithReceipt();

    expect(screen.getByLabelText('Has a receipt')).toBeOnTheScreen();
  });

  it('check 10: shows "Receipt on another phone" to another member, with no image', async () => {
    const { server, rohan } = await openExpenses();
    await addTaxiWithReceipt();
    screen.unmount();
    const otherServices = await launchSignedIn(server, rohan);
    await openTrip('Expenses');

    await pressButton(/Taxi/);

    expect(screen.getByText('Receipt on another phone')).toBeOnTheScreen();
    expect(otherServices.receiptStore.files.size).toBe(0);
  });

  it('check 12: explains a denied camera permission and links to system settings', async () => {
    const { services } = await openExpenses();
    services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await fillExpense('Taxi', '900');
    await attachReceipt();
    expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  it('uploads a count, and no file path or photo id', async () => {
    const { server, trip, services } = await openExpenses();

    await addTaxiWithReceipt();

    const uploadedText = JSON.stringify([
      server.readRevisions(trip.id, 'expenses'),
      server.readRevisions(trip.id, 'receiptCounts'),
    ]);
    expect(uploadedText).toContain('"count":1');
    expect(uploadedText).not.toMatch(new RegExp([...services.receiptStore.files].flat().join('|')));
  });

  it('keeps at most 5 photos', async () => {
    const { services } = await openExpenses();
    services.photoPicker.pickFromGallery.mockResolvedValue(
      range(6).map((index) => `file:///cache/${index}.jpg`),
    );
    await fillExpense('Taxi', '900');

    await attachReceipt('Choose from gallery');

    expect(screen.getAllByRole('button', { name: /Remove receipt/ })).toHaveLength(5);
  });

  it('explains a photo that cannot be saved', async () => {
    const { services } = await openExpenses();
    jest.spyOn(services.receiptStore, 'save').mockRejectedValue(new Error('disk is full'));
    await fillExpense('Taxi', '900');

    await attachReceipt();

    expect(screen.getByText(/Couldn’t save that photo/)).toBeOnTheScreen();
  });

  it('does not rewrite a saved expense', async () => {
    const { server, trip } = await openExpenses();
    await addExpense('Taxi', '900');
    await pressButton(/Taxi/);

    await attachReceipt();

    expect(server.readRevisions(trip.id, 'expenses')).toHaveLength(1);
  });
});

describe('Drafts', () => {
  it('leaves no file when the form is discarded', async () => {
    const { services } = await openExpenses();
    await fillExpense('Taxi', '900');
    await attachReceipt();
    await pressButton('Close');

    await pressButton('Discard');

    expect(services.receiptStore.files.size).toBe(0);
  });

  it('restores the form and the photo after a kill while the camera is open', async () => {
    const { services } = await openExpenses();
    keepCameraOpen(services);
    await fillExpense('Taxi', '900');
    await attachReceipt();

    await killAndRestart(services);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Taxi');
    expect(await screen.findByRole('button', { name: 'Remove receipt 1' })).toBeOnTheScreen();
  });

  it('attaches the photo to a saved expense after a kill while the camera is open', async () => {
    const { services } = await openExpenses();
    keepCameraOpen(services);
    await addExpense('Taxi', '900');
    await pressButton(/Taxi/);
    await attachReceipt();

    await killAndRestart(services);

    expect(await screen.findByRole('button', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
  });

  it('does not reopen a form that was saved', async () => {
    const { services } = await openExpenses();
    await addTaxiWithReceipt();

    await killAndRestart(services);

    expect(screen.getByRole('heading', { name: 'Your trips' })).toBeOnTheScreen();
  });
});

describe('Deleting', () => {
  it('keeps the receipts when a deleted expense is restored with Undo', async () => {
    await openExpenses();
    await addTaxiWithReceipt();
    await pressButton(/Taxi/);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByLabelText('Has a receipt')).toBeOnTheScreen();
  });

  it('deletes the file of the receipt that the viewer shows', async () => {
    const { services } = await openExpenses();
    await addTaxiWithReceipt();
    await pressButton(/Taxi/);
    await attachReceipt('Choose from gallery');
    await pressButton('Receipt 1 of 2');
    await pressButton('Next receipt');
    await pressButton('Delete');

    await pressButton('Delete receipt');

    expect([...services.receiptStore.files.values()]).toEqual(['file:///cache/camera.jpg']);
  });

  it('keeps a saved receipt that was removed in a discarded form', async () => {
    const { services } = await openExpenses();
    await addTaxiWithReceipt();
    await pressButton(/Taxi/);
    await pressButton('Edit');
    await pressButton('Remove receipt 1');
    await pressButton('Close');

    await pressButton('Discard');

    expect(services.receiptStore.files.size).toBe(1);
  });
});
