import type { Clock } from '../platform/clock/clock';
import type { Mail, Mailer, MailResult } from '../platform/mail/mailer';
import type { KeptMail, Mailbox } from '../platform/mailbox/mailbox';

/** Keeps mail in memory, and can play a mail server that refuses, defers or is down. */
export class CapturedMailbox implements Mailbox {
  /** Accepted mail, oldest first. */
  readonly mails: KeptMail[] = [];
  /** Every try, accepted or not. */
  readonly attempts: { to: string; subject: string; at: Date; outcome: MailResult['outcome'] }[] = [];
  /** While true, no mail gets through. */
  unreachable = false;
  readonly #answers = new Map<string, () => Promise<MailResult>>();
  readonly #clock: Clock;
  readonly #relay?: Mailer;

  /** With a relay, mail counts as accepted only once that has taken it. */
  constructor(clock: Clock, relay?: Mailer) {
    this.#clock = clock;
    this.#relay = relay;
  }

  refuse(address: string): void {
    this.#answers.set(address, async () => ({ outcome: 'refused', reason: '550' }));
  }

  defer(address: string): void {
    this.#answers.set(address, async () => ({ outcome: 'deferred', reason: '451' }));
  }

  accept(address: string): void {
    this.#answers.delete(address);
  }

  to(address: string): KeptMail[] {
    return this.mails.filter((mail) => mail.to === address);
  }

  async newest(count: number): Promise<KeptMail[]> {
    return this.mails.slice(-count).reverse();
  }

  async send(mail: Mail): Promise<MailResult> {
    const result = await this.#answer(mail);
    const at = this.#clock.now();
    this.attempts.push({ to: mail.to, subject: mail.subject, at, outcome: result.outcome });
    if (result.outcome === 'accepted') this.mails.push({ ...mail, sentAt: at });
    return result;
  }

  async isReachable(): Promise<boolean> {
    return !this.unreachable && (this.#relay?.isReachable() ?? true);
  }

  async #answer(mail: Mail): Promise<MailResult> {
    if (this.unreachable) return { outcome: 'unreachable', reason: 'ECONNECTION' };
    return this.#answers.get(mail.to)?.() ?? this.#relay?.send(mail) ?? { outcome: 'accepted' };
  }
}
