export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The part of the Message-ID before the @. The same one marks a repeat. */
  id: string;
  /** Adds the one-click headers of RFC 8058. */
  unsubscribeUrl?: string;
}

export type MailFailure = {
  /** `address`: for good. `message`: this one, for now. `server`: all mail, for now. */
  fault: "address" | "message" | "server";
  /** Codes alone, which are safe to log. */
  reason: string;
  /** The server's own words, which may quote the address. */
  detail: string;
};

export interface Mailer {
  /** Resolves with null once the mail server has taken the message. */
  send(mail: Mail): Promise<MailFailure | null>;
  close(): void;
}
