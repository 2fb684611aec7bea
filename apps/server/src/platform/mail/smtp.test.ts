import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from './smtp';

async function mailerTo(handlers) {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  const listening = server.listen(0, '127.0.0.1');
  await once(listening, 'listening');
  const url = `smtp://127.0.0.1:${listening.address().port}`;
  const mailer = smtpMailer({ url, timeoutSeconds: 60 }, 'post@example.org');
  onTestFinished(() => {
    mailer.close();
    server.close();
  });
  return (to) => mailer.send({ to, subject: 'Hello', text: 'Hello', html: 'Hello' });
}

test.for([
  ['RCPT', '550 5.1.1 User unknown', 'refused'],
  ['RCPT', '550 5.2.1 Mailbox disabled', 'refused'],
  ['RCPT', '550 No such user <relay@example.org>', 'refused'],
  ['RCPT', '550 5.1.1 Recipient address rejected: User unknown in relay recipient table', 'refused'],
  ['RCPT', '450 4.1.2 Recipient address rejected: Domain not found', 'deferred'],
  ['RCPT', '552 5.2.2 Mailbox full', 'deferred'],
  ['RCPT', '552 Mailbox full', 'deferred'],
  ['RCPT', '550 User is over quota', 'deferred'],
  ['RCPT', '550 SMTP AUTH is required for message submission on port 587', 'unreachable'],
  ['RCPT', '550 Outgoing mail from "example.org" has been suspended', 'unreachable'],
  ['DATA', '554 Message rejected: Email address is not verified', 'unreachable'],
  ['RCPT', '550 Administrative prohibition', 'unreachable'],
  ['RCPT', '550 5.1.1 Sender address rejected: User unknown', 'unreachable'],
  ['RCPT', '451 4.7.1 Greylisted', 'unreachable'],
  ['RCPT', '450 4.2.0 Sender address rejected: Greylisted', 'unreachable'],
  ['DATA', '554 5.2.2 Mailbox full', 'unreachable'],
  ['DATA', '554 5.7.1 Looks like spam', 'unreachable'],
  ['RCPT', '454 4.7.1 Relay access denied', 'unreachable'],
  ['RCPT', '554 5.7.1 Relay access denied', 'unreachable'],
  ['RCPT', '550 relay not permitted', 'unreachable'],
  ['RCPT', '553 5.1.8 Domain of sender address does not exist', 'unreachable'],
  ['DATA', '550 5.4.5 Daily user sending quota exceeded', 'unreachable'],
  ['DATA', '554 Message rejected: Sending paused for this account', 'unreachable'],
  ['RCPT', '530 5.7.0 Authentication required', 'unreachable'],
  ['MAIL', '550 5.7.1 Not allowed', 'unreachable'],
])('%s answered with “%s” counts as %s', async ([step, answer, outcome]) => {
  const at = (now) =>
    now === step ? Object.assign(new Error(answer.slice(4)), { responseCode: parseInt(answer) }) : undefined;
  const send = await mailerTo({
    onMailFrom: (_address, _session, done) => done(at('MAIL')),
    onRcptTo: (_address, _session, done) => done(at('RCPT')),
    onData: (stream, _session, done) => stream.resume().on('end', () => done(at('DATA'))),
  });
  expect(await send('ana@example.org')).toEqual({ outcome, reason: answer.slice(0, 3) });
});

test('two mails to one address both go, however long the queue before them', async () => {
  const send = await mailerTo({
    onRcptTo: ({ address }, _session, done) => setTimeout(done, address.startsWith('slow') ? 3000 : 0),
  });
  const queue = Array.from({ length: 32 }, (_, index) => `slow${index}@example.org`);
  const results = await Promise.all([...queue, 'ana@example.org', 'ana@example.org'].map(send));
  expect(results).toEqual(Array(34).fill({ outcome: 'accepted' }));
});
