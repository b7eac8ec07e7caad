import { numbered, openChat } from '../support/chat';
import { expect, test, type Phone } from './support';

const bubble = (phone: Phone, text: string) =>
  phone.getByRole('article', { name: new RegExp(`: ${text}$`) });
const toNewest = (phone: Phone) => phone.getByRole('button', { name: /Go to newest/ });

/** Turns the wheel until `target` is in view. */
async function scrollTo(phone: Phone, target, step: number) {
  await phone.getByTestId('thread').hover();
  await expect(async () => {
    await phone.mouse.wheel(0, step);
    await expect(target).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 90_000 });
}

/** Where a message is, once it has stopped moving. */
async function restingPlace(phone: Phone, text: string) {
  const places = [];
  await expect
    .poll(async () => {
      places.unshift((await bubble(phone, text).boundingBox()).y);
      return places[0] === places[1] && places[1] === places[2];
    })
    .toBe(true);
  return places[0];
}

test('a long chat opens on one page, and loads history without moving the reader', async ({
  server,
  open,
}) => {
  const { id, ada, ben } = await openChat(server);
  await ben.sayAll(numbered(130));
  await ada.read();
  const phone = await open({ as: ada, path: `/chat/${id}` });
  const earlierPage = new Promise((resolve) => void phone.route(/upToSeq=80$/, resolve));
  await expect(bubble(phone, 'Message 130')).toBeInViewport({ ratio: 1 });

  await ben.say('At the end');
  await expect(bubble(phone, 'At the end')).toBeInViewport({ ratio: 1 });
  expect(
    await phone.evaluate(
      () =>
        performance.getEntriesByType('resource').filter(({ name }) => name.includes('/messages'))
          .length,
    ),
  ).toBe(1);

  await scrollTo(phone, phone.getByLabel('Loading earlier messages'), -500);
  const place = await restingPlace(phone, 'Message 83');
  await (await earlierPage).continue();
  await expect(bubble(phone, 'Message 80')).toBeAttached();
  expect(await restingPlace(phone, 'Message 83')).toBeCloseTo(place, -0.5);

  await ben.say('While reading');
  await expect(toNewest(phone)).toHaveAccessibleName('Go to newest, 1 new');
  expect(await restingPlace(phone, 'Message 83')).toBeCloseTo(place, -0.5);

  await toNewest(phone).click();
  await expect(bubble(phone, 'While reading')).toBeInViewport({ ratio: 1 });
  await expect(toNewest(phone)).toBeHidden();
  await ben.socket.next('seen', ({ upToSeq }) => upToSeq === 132);
});

test('a chat opens at its first unread message, and reads only what is shown', async ({
  server,
  open,
}) => {
  const { ada, ben } = await openChat(server);
  await ben.sayAll(numbered(200));
  await ada.read(60);
  const phone = await open({ as: ada, path: '/inbox' });

  await phone.getByRole('link', { name: /unread/ }).click();

  await expect(phone.getByText('140 new')).toBeInViewport();
  await expect(bubble(phone, 'Message 61')).toBeInViewport({ ratio: 1 });
  const { upToSeq } = await ben.socket.next('seen', (frame) => frame.upToSeq > 60);
  await expect(bubble(phone, `Message ${upToSeq}`)).toBeInViewport();

  await scrollTo(phone, bubble(phone, 'Message 100'), 250);
  expect((await ada.conversation()).unreadCount).toBeGreaterThan(60);

  await phone.getByRole('textbox', { name: 'Message' }).fill('Caught up');
  await phone.keyboard.press('Enter');
  await expect(bubble(phone, 'Caught up')).toBeInViewport({ ratio: 1 });
});

test('a search opens the thread at its match, and a quote leads to the original', async ({
  server,
  open,
}) => {
  const { ada, ben } = await openChat(server);
  const original = await ada.say('Which city?');
  await ben.sayAll(numbered(150, 'Before'));
  await ben.say('Tromsø', { replyTo: { kind: 'message', id: original.id } });
  await ben.sayAll(numbered(150, 'After'));
  const phone = await open({ as: ada, path: '/inbox' });

  await phone.getByRole('searchbox').fill('TROMSO');
  await phone.getByRole('link', { name: /Tromsø/ }).click();

  await expect(bubble(phone, 'After 1')).toBeInViewport();
  await restingPlace(phone, 'Tromsø');
  await expect(bubble(phone, 'Tromsø')).toBeInViewport({ ratio: 1 });
  await phone.getByRole('link', { name: /Which city\?/ }).click();
  await expect(bubble(phone, 'Which city\\?')).toBeInViewport({ ratio: 1 });
  await toNewest(phone).click();
  await expect(bubble(phone, 'After 150')).toBeInViewport({ ratio: 1 });
});
