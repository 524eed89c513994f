import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildExpense } from '@test/factories/records';
import { FakeKeyValueStore } from '@test/fakes/fakeKeyValueStore';
import type { FakeServices } from '@test/fakes/fakeServices';

import { enterText, openTrip, pressButton } from './support/actions';
import { advanceTime, launchSignedIn, restartApp } from './support/app';
import { openExpenseList } from './support/expenseList';
import { addExpense, fillExpense } from './support/expenses';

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
function killAndRestartApp(services: FakeServices) {
  return restartApp({
    ...services,
    keyValueStore: new FakeKeyValueStore(new Map(services.keyValueStore.entries)),
  });
}

/** The camera never resolves, and the next launch finds its photo as a pending result. */
function mockInterruptedCamera({ photoPicker }: FakeServices) {
  photoPicker.takePhoto.mockReturnValue(new Promise(() => undefined));
  photoPicker.getPendingPhotos.mockResolvedValueOnce(['file:///cache/pending.jpg']);
}

describe('Attaching', () => {
  it('shows a thumbnail on the expense row', async () => {
    await openExpenseList();

    await addTaxiWithReceipt();

    expect(screen.getByLabelText('Has a receipt')).toBeOnTheScreen();
  });

  it('check 10: shows "Receipt on another phone" to another member, with no image', async () => {
    const { server, rohan } = await openExpenseList();
    await addTaxiWithReceipt();
    screen.unmount();
    const otherServices = await launchSignedIn(server, rohan);
    await openTrip('Expenses');

    await pressButton(/Taxi/);

    expect(screen.getByText('Receipt on another phone')).toBeOnTheScreen();
    expect(otherServices.receiptStore.files.size).toBe(0);
  });

  it('check 12: explains a denied camera permission and links to system settings', async () => {
    const { services } = await openExpenseList();
    services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await fillExpense('Taxi', '900');
    await attachReceipt();
    expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(services.links.openSystemSettings).toHaveBeenCalled();
  });

  it('uploads a count, and no file path or photo id', async () => {
    const { server, trip, services } = await openExpenseList();

    await addTaxiWithReceipt();

    const uploadedText = JSON.stringify([
      server.readRevisions(trip.id, 'expenses'),
      server.readRevisions(trip.id, 'receiptCounts'),
    ]);
    expect(uploadedText).toContain('"count":1');
    expect(uploadedText).not.toMatch(new RegExp([...services.receiptStore.files].flat().join('|')));
  });

  it('keeps at most 5 photos', async () => {
    const { services } = await openExpenseList();
    services.photoPicker.pickFromGallery.mockResolvedValue(
      range(6).map((index) => `file:///cache/${index}.jpg`),
    );
    await fillExpense('Taxi', '900');

    await attachReceipt('Choose from gallery');

    expect(screen.getAllByRole('button', { name: /Remove receipt/ })).toHaveLength(5);
  });

  it('explains a photo that cannot be saved', async () => {
    const { services } = await openExpenseList();
    jest.spyOn(services.receiptStore, 'save').mockRejectedValue(new Error('disk is full'));
    await fillExpense('Taxi', '900');

    await attachReceipt();

    expect(screen.getByText(/Couldn’t save that photo/)).toBeOnTheScreen();
  });

  it('attaches to a saved expense without a new expense revision', async () => {
    const { readExpenses } = await openExpenseList();
    await addExpense('Taxi', '900');
    await pressButton(/Taxi/);

    await attachReceipt();

    expect(screen.getByRole('button', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
    expect(readExpenses()).toHaveLength(1);
  });
});

describe('Drafts', () => {
  it('leaves no file when the form is discarded', async () => {
    const { services } = await openExpenseList();
    await fillExpense('Taxi', '900');
    await attachReceipt();
    await pressButton('Close');

    await pressButton('Discard');

    expect(services.receiptStore.files.size).toBe(0);
  });

  it('restores the form and the photo after a kill while the camera is open', async () => {
    const { services } = await openExpenseList();
    mockInterruptedCamera(services);
    await fillExpense('Taxi', '900');
    await attachReceipt();

    await killAndRestartApp(services);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Taxi');
    expect(await screen.findByRole('button', { name: 'Remove receipt 1' })).toBeOnTheScreen();
  });

  it('attaches the photo to a saved expense after a kill while the camera is open', async () => {
    const { services } = await openExpenseList();
    mockInterruptedCamera(services);
    await addExpense('Taxi', '900');
    await pressButton(/Taxi/);
    await attachReceipt();

    await killAndRestartApp(services);

    expect(await screen.findByRole('button', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
  });

  it('does not reopen a form that was saved', async () => {
    const { services } = await openExpenseList();
    await addTaxiWithReceipt();

    await killAndRestartApp(services);

    expect(screen.getByRole('heading', { name: 'Your trips' })).toBeOnTheScreen();
  });
});

describe('A receipt that finishes saving after the expense form opened', () => {
  const SAVE_DURATION_MS = 5_000;

  /** Attaches a photo on the detail screen, and opens the form before `receiptStore.save` resolves. */
  async function openFormDuringPhotoSave() {
    const { services } = await openExpenseList([buildExpense({ title: 'Taxi' })]);
    const savePhoto = services.receiptStore.save;
    jest.spyOn(services.receiptStore, 'save').mockImplementationOnce(async (uri) => {
      await new Promise((resolve) => setTimeout(resolve, SAVE_DURATION_MS));
      return savePhoto(uri);
    });
    await pressButton(/Taxi/);
    await attachReceipt();
    await pressButton('Edit');
    await enterText('Title', 'Taxi to Kaza');
    await advanceTime(SAVE_DURATION_MS);
    return services;
  }

  it('is kept when the form is saved', async () => {
    const { receiptStore } = await openFormDuringPhotoSave();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
    expect(receiptStore.files.size).toBe(1);
  });

  it('can be removed in the form', async () => {
    const { receiptStore } = await openFormDuringPhotoSave();
    await pressButton('Remove receipt 1');

    await pressButton('Save');

    expect(receiptStore.files.size).toBe(0);
  });

  it('is kept when the form is discarded', async () => {
    const { receiptStore } = await openFormDuringPhotoSave();
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Receipt 1 of 1' })).toBeOnTheScreen();
    expect(receiptStore.files.size).toBe(1);
  });
});

describe('Deleting', () => {
  it('keeps the receipts when a deleted expense is restored with Undo', async () => {
    await openExpenseList();
    await addTaxiWithReceipt();
    await pressButton(/Taxi/);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(screen.getByLabelText('Has a receipt')).toBeOnTheScreen();
  });

  it('deletes the file of the receipt that the viewer shows', async () => {
    const { services } = await openExpenseList();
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
    const { services } = await openExpenseList();
    await addTaxiWithReceipt();
    await pressButton(/Taxi/);
    await pressButton('Edit');
    await pressButton('Remove receipt 1');
    await pressButton('Close');

    await pressButton('Discard');

    expect(services.receiptStore.files.size).toBe(1);
  });
});
