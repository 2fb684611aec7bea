export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The name shown beside the server's own address. The one in MAIL_FROM, or "Sealpost", if left out. */
  fromName?: string;
  /** Letters, digits, `.` and `-`. The same value gives the same Message-ID, so mail programs fold a repeat. */
  messageId?: string;
  headers?: Record<string, string>;
}

export type MailResult =
  | { outcome: 'accepted' }
  | {
      /**
       * `refused`: the mail server says that this address does not exist.
       * `deferred`: it says that this mailbox is full, or cannot be found just now.
       * `unreachable`: any other failure, which is ours to mend.
       */
      outcome: 'refused' | 'deferred' | 'unreachable';
      /** A status code at most. A mail server's own words may quote the message, so they are never kept. */
      reason: string;
    };

export type MailFailure = Exclude<MailResult['outcome'], 'accepted'>;

export interface Mailer {
  /** Never rejects: every failure is an outcome. */
  send(mail: Mail): Promise<MailResult>;
  /** Whether the mail server lets us in just now. It sends nothing, and never rejects. */
  isReachable(): Promise<boolean>;
}
