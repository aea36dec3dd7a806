import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createPhotoService } from './createPhotoService';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const photos = createPhotoService();

function mockImage(width: number, height: number) {
  const createImage = (uri: string) => ({
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri })),
    release: jest.fn(),
  });
  const original = createImage('file:///cache/original.jpg');
  const scaled = createImage('file:///cache/scaled.jpg');
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(scaled),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, original, scaled };
}

describe('preparePhoto', () => {
  it.each([
    [4032, 3024, { width: 2048 }],
    [3024, 4032, { height: 2048 }],
  ])('scales the long edge of %i x %i to 2,048 px', async (width, height, expectedSize) => {
    const { context } = mockImage(width, height);
    await expect(photos.preparePhoto('file:///photo.heic')).resolves.toBe('file:///cache/scaled.jpg');
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a smaller image', async () => {
    const { context } = mockImage(2048, 900);
    await expect(photos.preparePhoto('file:///photo.png')).resolves.toBe('file:///cache/original.jpg');
    expect(context.resize).not.toHaveBeenCalled();
  });

  it('saves a JPEG at quality 0.8', async () => {
    const { scaled } = mockImage(4032, 3024);
    await photos.preparePhoto('file:///photo.heic');
    expect(scaled.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  it('releases every native object when saving fails', async () => {
    const { context, original, scaled } = mockImage(4032, 3024);
    scaled.saveAsync.mockRejectedValue(new Error('ENOSPC'));
    await expect(photos.preparePhoto('file:///photo.heic')).rejects.toThrow('ENOSPC');
    [context, original, scaled].forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
  });
});

describe('pickPhotos', () => {
  it('picks at most maxCount images', async () => {
    const assets = [{ uri: 'file:///a.jpg', width: 1, height: 1 }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
    await expect(photos.pickPhotos(3)).resolves.toEqual(['file:///a.jpg']);
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: 'images', selectionLimit: 3 }),
    );
  });

  it('resolves with no photos when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    await expect(photos.pickPhotos(3)).resolves.toEqual([]);
  });
});
