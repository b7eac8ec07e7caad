import { button, expect, type Phone } from '../support';
import { openPhone } from '../support/phone';

export const pathOf = ({ path }, world): string => (typeof path === 'string' ? path : path(world));

export const untilDrawn = (phone: Phone) => expect(phone.getByRole('main').first()).toBeVisible();

export async function untilLoaded(phone: Phone) {
  await untilDrawn(phone);
  await expect(phone.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}

/** A new phone at a screen's page. */
export async function phoneFor(screen, world, browser, look = {}) {
  const { server, people } = world;
  const tokens = screen.who ? await people[screen.who].tokens() : undefined;
  return openPhone(browser, server.url, tokens, { ...look, path: pathOf(screen, world) });
}

export async function takeSteps(phone: Phone, { steps }, world) {
  // A screen with dependent queries shows no skeleton for a moment between them.
  await phone.waitForNetworkIdle();
  await untilLoaded(phone);
  for (const step of steps) {
    await (typeof step === 'function' ? step(phone, world) : button(phone, step).first().click());
  }
  await expect(phone.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
}
