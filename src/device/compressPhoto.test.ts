import { compressPhoto } from './compressPhoto';

const mockContext = { renderAsync: jest.fn(), resize: jest.fn(), release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));

describe('compressPhoto', () => {
  it.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [1600, 900, []],
    [600, 800, []],
  ])('for a %i × %i photo calls resize with %j', async (width, height, expectedCalls) => {
    mockContext.resize.mockClear();
    mockContext.renderAsync.mockResolvedValue({
      width,
      height,
      saveAsync: jest.fn(),
      release: jest.fn(),
    });

    await compressPhoto('file:///cache/photo.jpg');

    expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
  });
});
