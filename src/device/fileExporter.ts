import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';

export interface ExportFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface FileExporter {
  exportFile: (file: ExportFile) => Promise<'saved' | 'cancelled'>;
}

export const fileExporter: FileExporter = {
  async exportFile({ fileName, mimeType, text }) {
    if (Platform.OS === 'android') {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(fileName, mimeType).write(text);
      return 'saved';
    }
    const file = new File(Paths.cache, fileName);
    file.write(text);
    const { action } = await Share.share({ url: file.uri });
    return action === Share.sharedAction ? 'saved' : 'cancelled';
  },
};
