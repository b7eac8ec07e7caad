import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { inRoot } from '../../scripts/lib/paths.mjs';
import { SCREENS } from './screens/catalogue';
import { findClippedTexts } from './screens/clipping';
import { pathOf, phoneFor, takeSteps, untilLoaded } from './screens/visit';
import { createScreenFixtures } from './screens/world';
import { button, expect, test } from './support';
import { LOOKS } from './support/looks';

const world = await createScreenFixtures();

async function seriousFaults(axe: AxeBuilder) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

test('the catalogue has every route', () => {
  const paths = SCREENS.map((screen) => pathOf(screen, world).split('?')[0]);
  const routes = readdirSync(inRoot('apps/mobile/app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file))
    .map(
      (file) =>
        `/${file.replaceAll('\\', '/')}`.replace(/\/\([^)]+\)|(\/index)?\.tsx$/g, '') || '/',
    );
  const isCovered = (route) =>
    paths.some((path) => path.match(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`));
  // That one is reached only by asking for a code, as "Sign in: code" does.
  expect(routes.filter((route) => !isCovered(route))).toEqual(['/code']);
});

test.for(SCREENS)(
  '$name is accessible, fits 320 px, and has a way back',
  async (screen, { browser, onTestFinished }) => {
    const phone = await phoneFor(screen, world, browser);
    onTestFinished(() => phone.context().close());

    await phone.emulateMedia({ reducedMotion: 'reduce' });
    await takeSteps(phone, screen, world);
    // Polled, because whatever is still fading in fails on contrast.
    const axe = () => new AxeBuilder({ page: phone });
    await expect.poll(() => seriousFaults(axe())).toEqual([]);
    await phone.setLook({ dark: true });
    await expect.poll(() => seriousFaults(axe().withRules('color-contrast'))).toEqual([]);
    await phone.setLook(LOOKS.narrow);
    await expect.poll(() => findClippedTexts(phone)).toEqual([]);

    if (screen.steps.length === 0) {
      const address = phone.url();
      await phone.reload();
      await untilLoaded(phone);
      expect(phone.url()).toBe(address);

      const back = button(phone, /^(Back|Close)$/);
      if (await back.count()) {
        await back.click();
        await expect(phone).not.toHaveURL(address);
        await untilLoaded(phone);
      }
    } else if (await phone.getByRole('dialog').count()) {
      const title = await phone.getByRole('dialog').getByRole('heading').first().textContent();
      await phone.keyboard.press('Escape');
      await expect(
        phone.getByRole('dialog').getByRole('heading', { name: title, exact: true }),
      ).toHaveCount(0);
    }
    expect(phone.consoleComplaints()).toEqual([]);
  },
);
