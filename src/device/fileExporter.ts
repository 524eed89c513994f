import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

import { ActionError } from '@/domain/actionError';

export interface ExportFile {
  /** One path segment, as `buildFileName` returns. */
  fileName: string;
  mimeType: string;
  text: string;
}

type ExportResult = 'saved' | 'cancelled';

export interface FileExporter {
  /** Lets the user choose a destination. Rejects with `storageFailed` if the write fails. */
  exportFile: (file: ExportFile) => Promise<ExportResult>;
}

const CACHE_DIRECTORY_NAME = 'exports';
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

/** Writes bytes, so that no native string conversion can drop a byte order mark. */
function writeText(file: File, text: string): void {
  try {
    file.write(new TextEncoder().encode(text));
  } catch (error) {
    // A truncated file could be mistaken for a complete export.
    if (file.exists) file.delete();
    throw new ActionError({ reason: 'storageFailed' }, { cause: error });
  }
}

/** Resolves to null if the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_CODE) {
      return null;
    }
    throw error;
  }
}

async function saveToDirectory({ fileName, mimeType, text }: ExportFile): Promise<ExportResult> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  writeText(directory.createFile(fileName, mimeType), text);
  return 'saved';
}

async function shareFromCache({ fileName, text }: ExportFile): Promise<ExportResult> {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  try {
    const file = new File(directory, fileName);
    writeText(file, text);
    const { action } = await Share.share({ url: file.uri });
    return action === Share.sharedAction ? 'saved' : 'cancelled';
  } finally {
    // This also removes the file of an export during which the app was terminated.
    directory.delete();
  }
}

/** Android's `Share` sends text only, so there the user picks a directory instead. */
export const fileExporter: FileExporter = {
  exportFile: Platform.OS === 'android' ? saveToDirectory : shareFromCache,
};
