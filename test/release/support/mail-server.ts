import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { relayTo } from './relay';

const LOGIN = { SMTP_USER: 'turnabout', SMTP_PASSWORD: 'a password for tests' };

/** A real SMTP server that wants a login, offers no TLS, and keeps what it is sent. */
export async function startMailServer() {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username: user, password }, _session, done) =>
      password === LOGIN.SMTP_PASSWORD ? done(null, { user }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await PostalMime.parse(await buffer(stream))), recipients });
      done();
    },
  }).on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const network = await relayTo(server.server.address().port);

  return {
    mails,
    network,
    codeFor: async (email: string) =>
      /\d{8}/.exec(mails.findLast(({ recipients }) => recipients.includes(email)).text)[0],
    settings: {
      ...LOGIN,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(network.port),
      SMTP_SECURITY: 'none',
      MAIL_FROM: 'mail@turnabout.example',
    },
  };
}
