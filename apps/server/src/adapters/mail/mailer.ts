export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The name shown beside the server's own address. "Sealpost" if left out. */
  fromName?: string;
  /** Letters, digits, `.` and `-`. The same value gives the same Message-ID, so mail programs fold a repeat. */
  messageId?: string;
  headers?: Record<string, string>;
}

export type MailResult =
  | { outcome: 'accepted' }
  | {
      /**
       * `refused`: this address or message was rejected for good (5xx).
       * `deferred`: the mail server is up, but put this address off (4xx) or stalled on it.
       * `unreachable`: nothing was learnt about the address: no connection, or our login or sender was rejected.
       */
      outcome: 'refused' | 'deferred' | 'unreachable';
      /** A status code at most. A mail server's own words may quote the message, so they are never kept. */
      reason: string;
    };

export interface Mailer {
  /** Never rejects: every failure is an outcome. */
  send(mail: Mail): Promise<MailResult>;
}
