import { DAY_MS, HOUR_MS, todayEndsAt } from '@turnabout/shared';
import { expect } from 'vitest';
import { activeSwap, listApp, toNextDay } from './swaps';

/** An owner and an app on day 1, at 01:00 UTC. Times are told as a day of that test and an hour. */
export async function closedTest(server, appFields = {}) {
  await toNextDay(server);
  const owner = await server.developer({ displayName: 'Noor Rahman' });
  const app = await listApp(owner, appFields);
  const path = `/apps/${app.id}`;
  const firstMidnight = todayEndsAt(server.clock.now()).getTime() - DAY_MS;
  const timeOf = (day: number, hour: number) =>
    new Date(firstMidnight + (day - 1) * DAY_MS + hour * HOUR_MS);

  /** Starts a swap, with a new partner unless one is given. */
  async function swapWith(requester?, requesterApp?) {
    const swap = await activeSwap(server, {
      recipient: owner,
      recipientApp: app,
      requester,
      requesterApp,
    });
    const move =
      (method: string, action: string) =>
      async (body = {}) => {
        expect(
          await swap.requester[method](`/partnerships/${swap.id}/${action}`, body),
        ).toMatchObject({ status: 200 });
      };
    return {
      ...swap,
      tester: swap.requester,
      optIn: move('post', 'opt-in'),
      promise: move('post', 'stay'),
      takeBack: move('delete', 'stay'),
      leave: move('post', 'leave'),
    };
  }

  /** Checks on the way that My Apps gives the same count. */
  async function readiness() {
    const { body } = await owner.get(`${path}/readiness`);
    const mine = (await owner.get('/me/apps')).body.items.find(({ id }) => id === app.id);
    expect(mine.testerCount).toBe(body.testerCount);
    return body;
  }

  return {
    owner,
    app,
    path,
    timeOf,
    swapWith,
    readiness,
    goTo: (day: number, hour: number) => server.advance(timeOf(day, hour) - server.clock.now()),
    /** "day 15, 9:00" */
    tell(instant: string | null) {
      if (instant === null) return null;
      const hours = Math.floor((Date.parse(instant) - firstMidnight) / HOUR_MS);
      return `day ${Math.floor(hours / 24) + 1}, ${((hours % 24) + 24) % 24}:00`;
    },
    async optedIn(count: number, { promising = true } = {}) {
      const swaps = [];
      while (swaps.length < count) {
        const swap = await swapWith();
        await swap.optIn();
        if (promising) await swap.promise();
        swaps.push(swap);
      }
      return swaps;
    },
    async addFriends(count: number, day: number, hour: number) {
      for (let n = 1; n <= count; n += 1) {
        const friend = { label: `Friend ${n} of day ${day}`, optedInAt: timeOf(day, hour) };
        expect(await owner.post(`${path}/outside-testers`, friend)).toMatchObject({ status: 201 });
      }
    },
    entryOf: async ({ tester }) => (await readiness()).partners.find(({ id }) => id === tester.id),
    noticesOf: async (type: string, person = owner) =>
      (await person.get('/notifications')).body.items.filter((notice) => notice.type === type),
  };
}
