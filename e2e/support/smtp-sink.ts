import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { freePort } from './free-port';
import { inbox, type ReadableMail } from './mail';

export interface ReceivedMail extends ReadableMail {
  messageId?: string;
  /** By the machine's clock, when the last byte came. */
  receivedAt: number;
}

export type SmtpSink = Awaited<ReturnType<typeof startSmtpSink>>;

const WORDS: Record<number, string> = { 451: 'Mailbox full', 550: 'No such user' };

/** A real mail server on loopback that keeps what it is sent, and can be told to misbehave. */
export async function startSmtpSink(options: SMTPServerOptions = {}) {
  const port = await freePort();
  const received: { to: string; raw: Buffer; receivedAt: number; parsed?: Promise<ReceivedMail> }[] = [];
  /** An SMTP status to answer an address with, or `hang` never to answer. */
  const answers = new Map<string, number | 'hang'>();
  const tries: string[] = [];
  let server: SMTPServer;

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo({ address }, _session, done) {
        tries.push(address);
        const answer = answers.get(address);
        if (answer !== 'hang')
          done(
            answer ? Object.assign(new Error(WORDS[answer] ?? 'No'), { responseCode: answer }) : undefined,
          );
      },
      onData(stream, { envelope }, done) {
        buffer(stream).then((raw) => {
          for (const { address } of envelope.rcptTo)
            received.push({ to: address, raw, receivedAt: Date.now() });
          done();
        }, done);
      },
      ...options,
    });
    // A client that is killed resets its connections.
    server.on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }
  const stop = () => new Promise<void>((resolve) => server.close(resolve));

  // Parsing waits until a mail is read, so that it takes no time from a measurement.
  const mails = () =>
    Promise.all(
      received.map(
        (mail) =>
          (mail.parsed ??= PostalMime.parse(mail.raw).then(({ subject = '', text = '', messageId }) => ({
            to: mail.to,
            receivedAt: mail.receivedAt,
            subject,
            text,
            messageId,
          }))),
      ),
    );

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    received,
    answers,
    tries,
    mails,
    ...inbox(mails),
    start,
    stop,
  };
}
