import { ImageManipulator } from 'expo-image-manipulator';
import { galleryPages } from '@/components/organisms/evidence/galleryPages';
import { fitForUpload } from '@/pictures/fitForUpload';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: { manipulate: jest.fn() },
}));

/** Stands in for Android's decoder: it knows only the upright size, and scales it. */
const decodeAs = (upright) => {
  let size = upright;
  const context = {
    release: jest.fn(),
    resize: ({ width, height }) => {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    renderAsync: async () => ({
      ...size,
      release: jest.fn(),
      saveAsync: async () => ({ uri: `file:///redrawn-${size.width}x${size.height}` }),
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
};

const asset = (mimeType, width, height, fileSize = 3e6) => {
  return { uri: 'file:///picked', mimeType, width, height, fileSize };
};

describe('a picked picture', () => {
  it.each([
    ['image/png', 1440, 3200, 'image/webp', 1080, 2400],
    ['image/jpeg', 4000, 3000, 'image/jpeg', 1440, 1080],
    ['image/heic', 720, 1280, 'image/webp', 720, 1280],
    ['image/png', 1080, 20_000, 'image/jpeg', 1080, 20_000],
  ])(
    'of %s at %i × %i goes as %s at %i × %i',
    async (from, fromWidth, fromHeight, type, width, height) => {
      decodeAs({ width: fromWidth, height: fromHeight });
      const file = await fitForUpload(asset(from, fromWidth, fromHeight), 1080);
      expect(file).toMatchObject({ uri: `file:///redrawn-${width}x${height}`, type });
    },
  );

  it('goes untouched when it is already small', async () => {
    const file = await fitForUpload(asset('image/png', 1080, 2400, 200_000), 1080);
    expect(file).toMatchObject({ uri: 'file:///picked', type: 'image/png' });
  });

  it('is refused before it is decoded when it has too many pixels', async () => {
    const outcome = await fitForUpload(asset('image/jpeg', 12_000, 9000), 1080);
    expect(outcome).toEqual({ problem: expect.stringMatching(/50 megapixels/) });
    expect(ImageManipulator.manipulate).not.toHaveBeenCalled();
  });
});

describe('the viewer’s pages', () => {
  it('show any phone’s screen whole', () => {
    const screens = [
      { width: 1080, height: 2640 },
      { width: 2400, height: 1080 },
    ];
    expect(galleryPages(screens)).toMatchObject([{ partCount: 1 }, { partCount: 1 }]);
  });

  it.each([3000, 7000, 65_500])('cover all of a screenshot that is %i pixels tall', (height) => {
    let covered = 0;
    for (const page of galleryPages([{ width: 1000, height }])) {
      expect(page.top).toBeLessThanOrEqual(covered + 1e-9);
      covered = page.top + page.height;
    }
    expect(covered).toBeCloseTo(height / 1000);
  });
});
