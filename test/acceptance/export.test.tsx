import { screen } from '@testing-library/react-native';

import { ActionError } from '@/domain/actionError';
import { SCHEMA_VERSION } from '@/domain/schemas/revisions';
import { PAGE_PREFIX } from '@/storage/storageKeys';
import { buildExpense, buildRevision } from '@test/factories/records';
import type { FakeServices } from '@test/fakes/fakeServices';

import { pressButton, pressControl } from './support/actions';
import { applyEvent, createSignedInPhone, launchApp, seedTrip } from './support/app';

/** Rohan's phone holds "Spiti Valley" with a dinner and "Goa" without expenses. */
async function seedPhone() {
  const group = seedTrip();
  const { server, trip, rohan } = group;
  server.addRevisions(trip.id, { expenses: [buildRevision(buildExpense())] });
  const goaTrip = server.addTrip([rohan], { name: 'Goa', startDate: '2027-03-01' });
  return { ...group, goaTrip, services: await createSignedInPhone(server, rohan) };
}

async function openExport(services: FakeServices) {
  await launchApp(services);
  await pressControl('tab', 'Settings');
  await pressButton('Export trip data');
}

async function selectTrip(tripName: string) {
  await pressButton(/^What to export/);
  await pressControl('radio', tripName);
}

async function exportFile(services: FakeServices) {
  await pressButton('Export file');
  const file = services.fileExporter.exportFile.mock.lastCall?.[0];
  if (!file) throw new Error('fileExporter.exportFile was not called');
  return file;
}

describe('Export', () => {
  it('names the file after the selected trip', async () => {
    const { services } = await seedPhone();
    await openExport(services);
    await selectTrip('Spiti Valley');

    expect(await exportFile(services)).toMatchObject({
      fileName: 'Kafila-Spiti-Valley-2027-03-14.csv',
      mimeType: 'text/csv',
    });
  });

  it('exports a statement offline', async () => {
    const { services } = await seedPhone();
    services.network.setOnline(false);
    await openExport(services);

    const { text } = await exportFile(services);

    expect(text).toContain('"Dinner","Food",900,"Asha",,"Even",,,,,600,-300,-300');
  });

  it('includes an expense that another member added after the launch', async () => {
    const { server, services, trip } = await seedPhone();
    await launchApp(services);
    await pressControl('tab', 'Settings');
    const expenses = [buildRevision(buildExpense({ title: 'Taxi' }))];
    await applyEvent(() => server.addRevisions(trip.id, { expenses }));
    await pressButton('Export trip data');

    const { text } = await exportFile(services);

    expect(text).toContain('"Taxi"');
  });

  it('exports all trips and the profile as JSON', async () => {
    const { services, rohan } = await seedPhone();
    await openExport(services);
    await pressControl('radio', 'Full data (JSON)');

    const { text } = await exportFile(services);

    expect(JSON.parse(text)).toMatchObject({
      profile: rohan,
      trips: [{ trip: { name: 'Spiti Valley' } }, { trip: { name: 'Goa' } }],
    });
  });

  it('exports one trip as JSON without the profile', async () => {
    const { services } = await seedPhone();
    await openExport(services);
    await pressControl('radio', 'Full data (JSON)');
    await selectTrip('Goa');

    const { text } = await exportFile(services);

    expect(JSON.parse(text)).toMatchObject({ profile: null, trips: [{ trip: { name: 'Goa' } }] });
  });

  it('exports the read-only copy of a removed member', async () => {
    const { server, services, trip, asha, rohan } = await seedPhone();
    server.callFunction(asha.id, 'removeMember', { tripId: trip.id, userId: rohan.id });
    await openExport(services);
    await selectTrip('Spiti Valley');

    const { text } = await exportFile(services);

    expect(text).toMatch(/Read-only copy.*"Dinner"/s);
  });

  it('confirms a saved file', async () => {
    const { services } = await seedPhone();
    await openExport(services);

    await exportFile(services);

    expect(screen.getByText('File exported')).toBeOnTheScreen();
  });

  it('does not confirm a cancelled export', async () => {
    const { services } = await seedPhone();
    services.fileExporter.exportFile.mockResolvedValue('cancelled');
    await openExport(services);

    await exportFile(services);

    expect(screen.queryByText('File exported')).toBeNull();
  });

  it('shows a failed write', async () => {
    const { services } = await seedPhone();
    services.fileExporter.exportFile.mockRejectedValue(
      new ActionError({ reason: 'storageFailed' }),
    );
    await openExport(services);

    await exportFile(services);

    expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  });

  it('has an empty state for a user without trips', async () => {
    const { server } = seedTrip();

    await openExport(await createSignedInPhone(server, server.addUser()));

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });
});

describe('Export of an incomplete trip', () => {
  async function openExportWithNewerGoaTrip() {
    const { server, services, goaTrip } = await seedPhone();
    server.addDocuments(goaTrip.id, 'expenses', [
      { revisionId: 'newer', schemaVersion: SCHEMA_VERSION + 1 },
    ]);
    await openExport(services);
  }

  async function openExportWithUnreadableSpitiTrip() {
    const { services } = await seedPhone();
    const { entries } = services.keyValueStore;
    for (const key of entries.keys()) if (key.includes(PAGE_PREFIX)) entries.set(key, '{');
    services.network.setOnline(false);
    await openExport(services);
    return services;
  }

  it('warns that all trips would exclude it', async () => {
    await openExportWithNewerGoaTrip();

    expect(screen.getByText(/left out of the export: Goa$/)).toBeOnTheScreen();
  });

  it('is disabled while it is the selected trip', async () => {
    await openExportWithNewerGoaTrip();

    await selectTrip('Goa');

    expect(screen.getByRole('button', { name: 'Export file' })).toBeDisabled();
  });

  it('writes no file if its stored pages are unreadable', async () => {
    const services = await openExportWithUnreadableSpitiTrip();
    await selectTrip('Spiti Valley');

    await pressButton('Export file');

    expect(services.fileExporter.exportFile).not.toHaveBeenCalled();
  });

  it('names it in the file of all trips', async () => {
    const services = await openExportWithUnreadableSpitiTrip();

    const { text } = await exportFile(services);

    expect(text).toContain('left out of the export: Spiti Valley');
  });
});
