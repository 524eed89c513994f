import type { ComponentType } from 'react';

import type { FileExporter } from '@/device/fileExporter';
import type { PhotoPicker } from '@/device/photoPicker';
import type { Links, TextSharing } from '@/device/types';
import type { UpiApp } from '@/domain/settling/upi';
import type { DataServices } from '@/store/dataServices';

export interface DateTimePickerProps {
  isOpen: boolean;
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  onPick: (value: Date) => void;
  /** Called after a pick and after a cancellation. */
  onClose: () => void;
}

/** Everything outside the app's own code. An entry point builds it and hands it to `App`. */
export interface Services extends DataServices {
  /** The base URL of invite links and the public web pages. */
  linkOrigin: string;
  links: Links;
  /** The UPI apps to offer, if they are installed. */
  upiApps: readonly UpiApp[];
  textSharing: TextSharing;
  fileExporter: FileExporter;
  photoPicker: PhotoPicker;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
