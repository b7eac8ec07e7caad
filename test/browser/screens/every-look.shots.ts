import { sql } from 'drizzle-orm';
import { afterAll, describe } from 'vitest';
import { test } from '../support';
import { ContactSheet, stillShot } from '../support/contact-sheet';
import { LOOKS } from '../support/looks';
import { SCREENS } from './catalogue';
import { phoneFor, takeSteps, untilDrawn, untilLoaded } from './visit';
import { createScreenFixtures } from './world';

const LONGEST_PEOPLE = [
  'Maximiliana Featherstonehaugh-Ito Junior',
  'عبد الرحمن بن محمد بن خلدون الحضرمي',
  '🌿🌵 佐藤はるか・ガーデニング開発者 🌱🪴',
];
const LONGEST_APPS = [
  'W'.repeat(60),
  'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauamt',
  '毎日の水やりをかんたんに記録できる観葉植物のための日記アプリ',
];

const world = await createScreenFixtures();
const sheets: Record<string, ContactSheet> = {};
const shoot = (look: string, phone, { name }) =>
  (sheets[look] ??= new ContactSheet()).add(phone, name);

afterAll(() => Promise.all(Object.entries(sheets).map(([look, sheet]) => sheet.save(look))));

/** Starts again with nothing cached, and with every call but the account's answered by `answer`. */
async function restartWith(phone, answer) {
  await phone.route(({ pathname }) => !/^\/(web\/|me$|auth\/)/.test(pathname), answer);
  await phone.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (!key.endsWith('tokens')) localStorage.removeItem(key);
  });
  await phone.reload();
  await untilDrawn(phone);
}

/** Checks for a skeleton twice, because a dependent query shows its own after the first is gone. */
async function waitUntilStable(phone) {
  await untilLoaded(phone);
  await stillShot(phone);
  await untilLoaded(phone);
}

describe('in each look', () => {
  test.for(SCREENS)('$name', async (screen, { browser }) => {
    const phone = await phoneFor(screen, world, browser);
    await takeSteps(phone, screen, world);
    for (const look of ['light', 'dark', 'narrow', 'wide']) {
      await phone.setLook(LOOKS[look]);
      await shoot(look, phone, screen);
    }
    await phone.context().close();

    const enlarged = await phoneFor(screen, world, browser, LOOKS['doubled text']);
    await takeSteps(enlarged, screen, world);
    await shoot('doubled text', enlarged, screen);
    await enlarged.context().close();
  });
});

describe('without an answer', () => {
  const pages = SCREENS.filter(
    ({ name, who, steps }) => who === 'busy' && steps.length === 0 && !name.includes(','),
  );

  test.for(pages)('$name', async (screen, { browser }) => {
    const phone = await phoneFor(screen, world, browser);
    await waitUntilStable(phone);
    await phone.setOffline(true);
    await phone.reload();
    await untilLoaded(phone);
    await shoot('offline', phone, screen);
    await phone.setOffline(false);

    await phone.emulateMedia({ reducedMotion: 'reduce' });
    await restartWith(phone, () => undefined);
    await shoot('loading', phone, screen);

    const json = { code: 'server_error', message: 'Something went wrong on our side. Try again.' };
    await restartWith(phone, (route) => route.fulfill({ status: 500, json }));
    await waitUntilStable(phone);
    await shoot('error', phone, screen);
    await phone.context().close();
  });
});

describe('with the longest names', () => {
  test.beforeAll(async () => {
    const oneOf = (names: string[]) =>
      sql`(${sql.param(names)}::text[])[1 + abs(hashtext(id::text)) % ${names.length}]`;
    await world.server.db.execute(
      sql`update users set display_name = ${oneOf(LONGEST_PEOPLE)} where display_name is not null`,
    );
    await world.server.db.execute(sql`update apps set name = ${oneOf(LONGEST_APPS)}`);
  });

  test.for(SCREENS.filter(({ who }) => who === 'busy'))('$name', async (screen, { browser }) => {
    const phone = await phoneFor(screen, world, browser, LOOKS.narrow);
    await takeSteps(phone, screen, world);
    await shoot('longest names', phone, screen);
    await phone.context().close();
  });
});
