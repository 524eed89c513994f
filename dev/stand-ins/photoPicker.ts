import { photoPicker as phonePhotoPicker, type PhotoPicker } from '@/device/photoPicker';

/** Opens the browser's file chooser, and follows the site's camera permission. */
export const photoPicker: PhotoPicker = {
  ...phonePhotoPicker,
  requestCameraPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
};
