import { compressPhoto } from './compressPhoto';

const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhotoSize(width: number, height: number) {
  mockContext.renderAsync.mockResolvedValue({
    width,
    height,
    saveAsync: jest.fn(),
    release: jest.fn(),
  });
}

afterEach(() => jest.clearAllMocks());

describe('compressPhoto', () => {
  it.each([
    [4000, 3000, { width: 1600 }],
    [3000, 4000, { height: 1600 }],
  ])('resizes a %i × %i photo to %j', async (width, height, expectedSize) => {
    mockPhotoSize(width, height);

    await compressPhoto('file:///cache/photo.jpg');

    expect(mockContext.resize.mock.calls).toEqual([[expectedSize]]);
  });

  it.each([
    [1600, 900],
    [600, 800],
  ])('does not resize a %i × %i photo', async (width, height) => {
    mockPhotoSize(width, height);

    await compressPhoto('file:///cache/photo.jpg');

    expect(mockContext.resize).not.toHaveBeenCalled();
  });
});
