import sharp from 'sharp';

interface Options {
  /** The same seed gives the same pixels. Without one, every picture differs. */
  seed?: number;
  width?: number;
  height?: number;
}

let nextSeed = 1000;

/** A drawing of an app's screen: a header, a chart and a list. */
function drawScreen({ seed = nextSeed++, width = 1080, height = 2340 }: Options) {
  const hue = (seed * 47) % 360;
  const [strong, soft] = [`hsl(${hue}, 55%, 42%)`, `hsl(${hue}, 60%, 94%)`];
  const bottom = Math.ceil((360 * height) / width);

  const bars = Array.from({ length: 7 }, (_, index) => {
    const size = 24 + ((seed * 31 + index * index * 17) % 89);
    return `<rect x="${38 + index * 42}" y="${240 - size}" width="28" height="${size}" rx="6" fill="${strong}"/>`;
  });
  const rows = Array.from({ length: Math.floor(bottom / 64) }, (_, index) => {
    return `<g transform="translate(20 ${284 + index * 64})">
      <circle cx="20" cy="20" r="20" fill="${soft}"/><circle cx="20" cy="20" r="7" fill="${strong}"/>
      <rect x="56" y="6" width="${110 + ((seed + index * 53) % 120)}" height="11" rx="5" fill="#565f6e"/>
      <rect x="56" y="25" width="90" height="9" rx="4" fill="#d5d9e1"/></g>`;
  });

  return sharp(
    Buffer.from(`<svg width="${width}" height="${height}" viewBox="0 0 360 ${bottom}" preserveAspectRatio="none">
      <rect width="360" height="${bottom}" fill="white"/><rect width="360" height="88" fill="${strong}"/>
      <rect x="20" y="48" width="130" height="18" rx="9" fill="white"/>
      <rect x="20" y="108" width="320" height="152" rx="16" fill="${soft}"/>
      ${[...bars, ...rows].join('')}</svg>`),
  );
}

const fileMaker =
  (format: 'png' | 'jpeg') =>
  async (options: Options = {}) => ({
    name: `screenshot.${format}`,
    mimeType: `image/${format}`,
    buffer: await drawScreen(options).toFormat(format).toBuffer(),
  });

/** Real image files, in the shape that `pickFiles` takes. */
export const pngFile = fileMaker('png');
export const jpegFile = fileMaker('jpeg');
