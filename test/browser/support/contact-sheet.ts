import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { LOOKS } from './looks';
import type { Phone } from './phone';

const SHOTS = join(import.meta.dirname, '../scratch/shots');
const COLUMNS = 4;
/** Any more on one sheet, and it is too small to read. */
const PER_SHEET = 8;
const GAP = 16;
const CAPTION = 32;

const slug = (text: string) => text.toLowerCase().replace(/[^a-z\d]+/g, '-');

/** Waits for the picture to stop changing. A spinner never does, so the wait has an end. */
export async function stillShot(phone: Phone) {
  await phone.evaluate(async () => void (await document.fonts.ready));
  let shot = await phone.screenshot();
  for (let tries = 0; tries < 15; tries++) {
    await phone.waitForTimeout(200);
    const previous = shot;
    shot = await phone.screenshot();
    if (shot.equals(previous)) break;
  }
  return shot;
}

/** Screenshots for a person to look at, saved one by one and side by side. */
export class ContactSheet {
  private readonly shots: { label: string; image: Buffer; width: number; height: number }[] = [];

  /** The page as it is now. */
  async add(phone: Phone, label: string) {
    this.shots.push({ label, image: await stillShot(phone), ...phone.viewportSize() });
  }

  /** A route in every look. `prepare` runs after each load, to wait for content or open a sheet. */
  async addLooks(phone: Phone, path: string, prepare?: () => Promise<unknown>) {
    for (const [name, look] of Object.entries(LOOKS)) {
      await phone.setLook(look);
      await phone.visit(path);
      await (prepare ? prepare() : phone.waitForNetworkIdle());
      await this.add(phone, `${name}: ${path}`);
    }
    await phone.setLook(LOOKS.light);
    await phone.visit(path);
  }

  async save(title: string) {
    if (this.shots.length === 0) return;
    const folder = join(SHOTS, slug(title));
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    for (const [index, { label, image }] of this.shots.entries()) {
      writeFileSync(join(folder, `${index + 1}-${slug(label)}.png`), image);
    }
    for (let first = 0; first < this.shots.length; first += PER_SHEET) {
      const file = join(folder, `sheet-${first / PER_SHEET + 1}.png`);
      await sideBySide(this.shots.slice(first, first + PER_SHEET)).toFile(file);
      console.log(`Contact sheet: ${file}`);
    }
  }
}

function caption(label: string, width: number) {
  const text = label.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return Buffer.from(
    `<svg width="${width}" height="${CAPTION}"><text y="24" font-family="sans-serif" font-size="15" fill="white">${text}</text></svg>`,
  );
}

function sideBySide(shots: ContactSheet['shots']) {
  const cellWidth = Math.max(...shots.map(({ width }) => width)) + GAP;
  const cellHeight = Math.max(...shots.map(({ height }) => height)) + CAPTION;
  const width = Math.min(shots.length, COLUMNS) * cellWidth + GAP;
  const height = Math.ceil(shots.length / COLUMNS) * cellHeight + GAP;

  return sharp({ create: { width, height, channels: 3, background: '#666f7e' } }).composite(
    shots.flatMap((shot, index) => {
      const left = GAP + (index % COLUMNS) * cellWidth;
      const top = Math.floor(index / COLUMNS) * cellHeight;
      return [
        { input: caption(shot.label, shot.width), left, top },
        { input: shot.image, left, top: top + CAPTION },
      ];
    }),
  );
}
