import { button, expect, jpegFile, openTab, pngFile, shown, type Phone } from '.';

/** Gives the newest sign-in code that was sent to an address. */
type ReadCode = (email: string) => Promise<string>;

const NOOR = { name: 'Noor Rahman', email: 'noor@example.com', app: 'Fernlog' };
const IMANI = { name: 'Imani Okoro', email: 'imani@example.com', app: 'Tideclock' };

const greetingOf = ({ name }) => `Hello from ${name}`;

async function signIn({ phone, email }, readCode: ReadCode) {
  await button(phone, 'Sign in with email').click();
  await phone.getByLabel('Email address', { exact: true }).fill(email);
  await button(phone, 'Send code').click();
  await expect(phone.getByLabel('Sign-in code')).toBeVisible();
  await phone.getByLabel('Sign-in code').fill(await readCode(email));
}

async function setUpProfile({ phone, name }) {
  await phone.getByLabel('Display name').fill(name);
  await button(phone, 'Continue').click();
}

async function listApp({ phone, app }) {
  await phone.getByLabel('App name').fill(app);
  await phone.getByLabel('Opt-in test link').fill(`https://play.google.com/apps/testing/io.${app}`);
  await phone.getByLabel('Package name').fill(`io.${app}`);
  await button(phone, /^Category/).click();
  await phone.getByRole('radio', { name: 'Tools' }).click();
  await button(phone, 'Save and list').click();
  await expect(phone.getByTestId('own-app')).toContainText('Listed');
}

async function agreeSwap(asker, asked) {
  await openTab(asker.phone, 'Discover');
  await shown(asker.phone, asked.app).click();
  await button(asker.phone, 'Request partnership').click();
  await button(asker.phone, 'Send request').click();
  await button(asker.phone, 'Back').click();
  await openTab(asked.phone, 'Requests');
  await button(asked.phone, `Accept ${asker.app}`).click();
}

async function openSwap({ phone }) {
  await openTab(phone, 'My Tests');
  await phone.getByTestId('swap').getByText('Day 1 of 14').click();
}

async function sendScreenshots({ phone }) {
  await button(phone, 'Submit today’s evidence').click();
  await phone.pickFiles(button(phone, 'Add screenshots'), [await pngFile(), await jpegFile()]);
  await button(phone, 'Send evidence').click();
  await expect(button(phone, 'Day 1, submitted').first()).toBeVisible();
}

async function seeScreenshot({ phone }) {
  const pictures = phone.locator('img[src^="blob:"]').visible();
  await expect
    .poll(() => pictures.evaluateAll((all) => all.map((picture) => picture.naturalWidth)))
    .toContain(1080);
}

async function approvePartner(person) {
  await button(person.phone, 'Review partner evidence').click();
  await seeScreenshot(person);
  await button(person.phone, 'Approve').click();
  await button(person.phone, 'Done').click();
}

async function sayHello(person) {
  await button(person.phone, 'Open chat').click();
  await person.phone.getByRole('textbox', { name: 'Message' }).fill(greetingOf(person));
  await button(person.phone, 'Send').click();
  await expect(person.phone.getByText(/· (Sent|Seen)$/)).toBeVisible();
}

const seeBothGreetings = ({ phone }) =>
  expect(phone.getByTestId('message')).toContainText([NOOR, IMANI].map(greetingOf));

const seeBothApprovals = ({ phone }) => expect(button(phone, 'Day 1, approved')).toHaveCount(2);

/**
 * Two newcomers, on two signed-out phones, sign in, list an app, agree a swap, send screenshots,
 * approve each other's and chat. The server's day must not end meanwhile.
 */
export async function runSwap([first, second]: Phone[], readCode: ReadCode) {
  const both = [
    { ...NOOR, phone: first },
    { ...IMANI, phone: second },
  ];
  const each = async (...steps) => {
    for (const step of steps) for (const person of both) await step(person);
  };

  await each((person) => signIn(person, readCode), setUpProfile, listApp);
  await agreeSwap(...both);
  await each(openSwap, sendScreenshots, approvePartner, seeBothApprovals);
  await each(sayHello, seeBothGreetings);
  expect(both.flatMap(({ phone }) => phone.consoleComplaints())).toEqual([]);
}

/** Finds all that `runSwap` did. A new phone has no cache, so what it shows is the server's. */
export async function findSwapAgain(newPhone: Phone, readCode: ReadCode) {
  const noor = { ...NOOR, phone: newPhone };
  await signIn(noor, readCode);
  await openSwap(noor);
  await seeBothApprovals(noor);
  await button(newPhone, 'Open chat').click();
  await seeBothGreetings(noor);
  await button(newPhone, 'Back').click();
  await button(newPhone, 'Day 1, approved').last().click();
  await button(newPhone, 'Open screenshot 1').click();
  await seeScreenshot(noor);
  expect(newPhone.consoleComplaints()).toEqual([]);
}
