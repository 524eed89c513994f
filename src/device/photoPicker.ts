import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

/** Each picker resolves to the URIs of temporary files, and to none if the user cancels. */
export interface PhotoPicker {
  requestCameraPermission: () => Promise<boolean>;
  takePhoto: () => Promise<string[]>;
  /** `maxCount` must be at least 1. The system picker needs no permission. */
  pickFromGallery: (maxCount: number) => Promise<string[]>;
  /** Returns the result of a picker that was open when Android killed the app. */
  getPendingPhotos: () => Promise<string[]>;
}

function getUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  takePhoto: async () => getUris(await launchCameraAsync({ mediaTypes: 'images' })),
  pickFromGallery: async (maxCount) =>
    getUris(
      await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'canceled' in result ? getUris(result) : [];
  },
};
