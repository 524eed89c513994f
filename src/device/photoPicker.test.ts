import { photoPicker } from './photoPicker';

const mockPicker = jest.fn();

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: (options: object): unknown => mockPicker(options),
  launchImageLibraryAsync: (options: object): unknown => mockPicker(options),
  getPendingResultAsync: (): unknown => mockPicker(),
  requestCameraPermissionsAsync: () => Promise.resolve({ granted: false }),
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/a.jpg' }] };

describe('photoPicker', () => {
  it('reports a denied camera permission', async () => {
    expect(await photoPicker.requestCameraPermission()).toBe(false);
  });

  it('returns no URI when the camera is cancelled', async () => {
    mockPicker.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.takePhoto()).toEqual([]);
  });

  it('limits the gallery selection to maxCount', async () => {
    mockPicker.mockResolvedValue(PICKED_RESULT);

    await photoPicker.pickFromGallery(3);

    expect(mockPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
    );
  });

  it.each([
    [PICKED_RESULT, ['file:///cache/a.jpg']],
    [{ code: 'ERR_PICKER', message: 'failed' }, []],
    [null, []],
  ])('maps the pending result %j to %j', async (result, expectedUris) => {
    mockPicker.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual(expectedUris);
  });
});
