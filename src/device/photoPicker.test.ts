import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
}));

const PICKED_RESULT: ImagePickerResult = {
  canceled: false,
  assets: [{ uri: 'file:///cache/a.jpg', width: 3000, height: 4000 }],
};

describe('photoPicker', () => {
  it('reports a denied camera permission', async () => {
    expect(await photoPicker.requestCameraPermission()).toBe(false);
  });

  it('returns no URI when the camera is cancelled', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto()).toEqual([]);
  });

  it('limits the gallery selection to maxCount', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(PICKED_RESULT);

    await photoPicker.pickFromGallery(3);

    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  it.each([
    [PICKED_RESULT, ['file:///cache/a.jpg']],
    [{ code: 'ERR_PICKER', message: 'failed' }, []],
    [null, []],
  ])('maps the pending result %j to %j', async (result, expectedUris) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual(expectedUris);
  });
});
