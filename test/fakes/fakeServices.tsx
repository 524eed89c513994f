import { TextInput } from 'react-native';

import type { FileExporter } from '@/device/fileExporter';
import type { PhotoPicker } from '@/device/photoPicker';
import type { Links, TextSharing } from '@/device/types';
import { upiApps } from '@/device/upiApps';
import { getLocalDate, parseLocalDate } from '@/domain/dates';
import type { DateTimePickerProps, Services } from '@/services/types';

import { createFakeDataServices } from './fakeDataServices';
import type { FakeServer } from './fakeServer';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** While open, an input that picks the `YYYY-MM-DD` date or `HH:mm` time typed into it. */
function FakeDateTimePicker({ isOpen, mode, initialValue, onPick, onClose }: DateTimePickerProps) {
  function pickValue(text: string) {
    onClose();
    onPick(
      mode === 'date' ? parseLocalDate(text) : parseLocalDate(getLocalDate(initialValue), text),
    );
  }
  return isOpen && <TextInput aria-label={`${mode} picker`} onChangeText={pickValue} />;
}

/** Every service of one phone. The device functions are Jest mocks that succeed by default. */
export function createFakeServices(server: FakeServer) {
  const links: jest.Mocked<Links> = {
    getInitialUrl: jest.fn().mockResolvedValue(null),
    subscribe: jest.fn().mockReturnValue(() => undefined),
    canOpenUrl: jest.fn().mockResolvedValue(true),
    openUrl: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
  };
  const textSharing: jest.Mocked<TextSharing> = {
    shareText: jest.fn().mockResolvedValue(undefined),
    copyText: jest.fn().mockResolvedValue(undefined),
    readClipboard: jest.fn().mockResolvedValue(''),
  };
  const photoPicker: jest.Mocked<PhotoPicker> = {
    requestCameraPermission: jest.fn().mockResolvedValue(true),
    takePhoto: jest.fn().mockResolvedValue(['file:///cache/camera.jpg']),
    pickFromGallery: jest.fn().mockResolvedValue(['file:///cache/gallery.jpg']),
    getPendingPhotos: jest.fn().mockResolvedValue([]),
  };
  const fileExporter: jest.Mocked<FileExporter> = {
    exportFile: jest.fn().mockResolvedValue('saved'),
  };

  return {
    ...createFakeDataServices(server),
    linkOrigin: 'https://kafila.example',
    links,
    upiApps,
    textSharing,
    photoPicker,
    fileExporter,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}
