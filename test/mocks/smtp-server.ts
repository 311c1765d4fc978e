import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const PASSWORD = 'p@ss word';

/** Starts an SMTP server that requires a login and refuses recipients at `refused.example`. */
export async function startSmtpServer() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === PASSWORD ? callback(null, { user: username }) : callback(new Error('Invalid password')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith('@refused.example') ? new Error(`Unknown recipient ${address}`) : undefined),
    async onData(stream, { envelope }, callback) {
      const [headers, ...paragraphs] = (await text(stream)).split('\r\n\r\n');
      if (mock.isStalled) return;
      const encoding = headers.includes('Content-Transfer-Encoding: base64') ? 'base64' : 'utf8';
      const body = Buffer.from(paragraphs.join('\n\n'), encoding).toString();
      messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), headers, body });
      callback();
    },
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const mock = {
    messages,
    /** If true, a message gets no reply. */
    isStalled: false,
    environment: {
      SMTP_URL: `smtp://mailer:${encodeURIComponent(PASSWORD)}@127.0.0.1:${server.server.address().port}`,
      SMTP_FROM: 'Pressure Log <codes@example.com>',
    },
    readLatestCode: () => messages.at(-1).body.match(/\d{8}/)[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return mock;
}
