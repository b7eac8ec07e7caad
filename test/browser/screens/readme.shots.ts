import sharp from 'sharp';
import { inRoot } from '../../../scripts/lib/paths.mjs';
import { test } from '../support';
import { stillShot } from '../support/contact-sheet';
import { SCREENS } from './catalogue';
import { phoneFor, takeSteps } from './visit';
import { createSampleWorld } from './world';

const SHOWN = ['Discover', 'My Tests', 'Review', 'Chat', 'Owner’s page'];

const world = await createSampleWorld();

test('the row of screens in the README', async ({ browser }) => {
  const shots = [];
  for (const name of SHOWN) {
    const screen = SCREENS.find((one) => one.name === name);
    const phone = await phoneFor(screen, world, browser);
    await takeSteps(phone, screen, world);
    shots.push(await stillShot(phone));
    await phone.context().close();
  }
  const row = await sharp(shots, {
    join: { across: shots.length, shim: 16, background: '#e6e8ee' },
  })
    .png()
    .toBuffer();
  await sharp(row)
    .extend({ top: 16, bottom: 16, left: 16, right: 16, background: '#e6e8ee' })
    .png({ palette: true })
    .toFile(inRoot('docs/screens.png'));
});
