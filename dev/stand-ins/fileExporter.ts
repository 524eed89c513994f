import type { FileExporter } from '@/device/fileExporter';

/** Saves the file as a browser download. */
export const fileExporter: FileExporter = {
  exportFile({ fileName, mimeType, text }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
    return Promise.resolve('saved');
  },
};
