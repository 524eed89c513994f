/** Runs on the in-memory native module that expo-file-system ships for Jest. */
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { fileExporter, type ExportFile } from './fileExporter';

const EXPORT_FILE: ExportFile = {
  fileName: 'Kafila-Goa-2027-03-14.csv',
  mimeType: 'text/csv',
  text: '\uFEFF"Trip","ਮਨਾਲੀ"',
};

function listFiles(directory: Directory): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

/** Decodes with `Buffer`, which keeps a byte order mark. */
function readFile(file: File) {
  return { fileName: file.name, text: Buffer.from(file.bytesSync()).toString() };
}

function failWrites() {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('no space left on device');
  });
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

function describeAndroid() {
  function mockPicker() {
    return jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);
  }

  it('writes UTF-8 into the picked directory', async () => {
    mockPicker();

    await fileExporter.exportFile(EXPORT_FILE);

    expect(listFiles(Paths.document).map(readFile)).toEqual([
      { fileName: EXPORT_FILE.fileName, text: EXPORT_FILE.text },
    ]);
  });

  it('resolves to cancelled when the user leaves the picker', async () => {
    mockPicker().mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }));

    await expect(fileExporter.exportFile(EXPORT_FILE)).resolves.toBe('cancelled');
  });

  it('rejects with any other picker error', async () => {
    mockPicker().mockRejectedValue(new Error('no activity handles the intent'));

    await expect(fileExporter.exportFile(EXPORT_FILE)).rejects.toThrow('no activity');
  });

  it('leaves no partial file after a failed write', async () => {
    mockPicker();
    failWrites();

    await expect(fileExporter.exportFile(EXPORT_FILE)).rejects.toThrow('storageFailed');

    expect(listFiles(Paths.document)).toEqual([]);
  });
}

function describeIos() {
  it('shares a UTF-8 file', async () => {
    const sharedFiles: ReturnType<typeof readFile>[] = [];
    jest.spyOn(Share, 'share').mockImplementation(({ url = '' }) => {
      sharedFiles.push(readFile(new File(url)));
      return Promise.resolve({ action: Share.sharedAction });
    });

    await fileExporter.exportFile(EXPORT_FILE);

    expect(sharedFiles).toEqual([{ fileName: EXPORT_FILE.fileName, text: EXPORT_FILE.text }]);
  });

  describe.each([
    ['sharedAction', 'saved'],
    ['dismissedAction', 'cancelled'],
  ] as const)('after %s', (action, expectedResult) => {
    beforeEach(() => {
      jest.spyOn(Share, 'share').mockResolvedValue({ action });
    });

    it(`resolves to ${expectedResult}`, async () => {
      await expect(fileExporter.exportFile(EXPORT_FILE)).resolves.toBe(expectedResult);
    });

    it('leaves no file in the cache', async () => {
      await fileExporter.exportFile(EXPORT_FILE);

      expect(listFiles(Paths.cache)).toEqual([]);
    });
  });

  it('leaves no file in the cache after the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('activity failed'));

    await expect(fileExporter.exportFile(EXPORT_FILE)).rejects.toThrow('activity failed');

    expect(listFiles(Paths.cache)).toEqual([]);
  });

  it('rejects with storageFailed after a failed write', async () => {
    failWrites();

    await expect(fileExporter.exportFile(EXPORT_FILE)).rejects.toThrow('storageFailed');
  });
}

describe(
  `fileExporter on ${Platform.OS}`,
  Platform.OS === 'android' ? describeAndroid : describeIos,
);
