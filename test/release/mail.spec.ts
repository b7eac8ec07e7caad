import { expect, it } from 'vitest';
import { createMailer } from '../../infra/src/mail/smtp.adapter';
import { startMailServer } from './support/mail-server';

const MAIL = { to: "o'neil+x@example.com", subject: 'Hello', text: 'Hello' };

it('delivers a user’s words as text, to one recipient, with a one-click stop link', async () => {
  const { mails, settings } = await startMailServer();
  const text = '佐藤 はるか\n.\nQUIT\n<b>ليلى</b>\n';
  const stopLink = 'https://turnabout.example/mail/stop?key=a.b';
  await createMailer(settings).send({
    ...MAIL,
    subject: 'Zoë\r\nBcc: eve@example.com',
    text,
    stopLink,
  });

  expect(mails).toMatchObject([
    { recipients: [MAIL.to], subject: 'Zoë Bcc: eve@example.com', text },
  ]);
  expect(Object.fromEntries(mails[0].headers.map(({ key, value }) => [key, value]))).toMatchObject({
    'content-type': expect.stringContaining('text/plain'),
    'list-unsubscribe': `<${stopLink}>`,
    'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
  });
});

it.each([
  ['in the clear, unless told to', { SMTP_SECURITY: undefined }],
  ['with a wrong password', { SMTP_PASSWORD: 'wrong' }],
])('sends nothing %s', async (_, change) => {
  const { mails, settings } = await startMailServer();
  await expect(createMailer({ ...settings, ...change }).send(MAIL)).rejects.toThrow('did not take');
  expect(mails).toEqual([]);
});
