import type { InboxMessage } from './devServiceTypes';
import { waitUntil } from './waitUntil';

const DELIVERY_TIMEOUT_MS = 30_000;
const SIGN_IN_CODE_PATTERN = /^\s*(\d{6})\s*$/m;

/** The messages that the SMTP sink has received, in memory. */
export class Inbox {
  private readonly messages: InboxMessage[] = [];
  private readonly lastTakenIdByEmail = new Map<string, number>();

  addMessage({ to, subject, text }: Pick<InboxMessage, 'to' | 'subject' | 'text'>): InboxMessage {
    const message = {
      id: this.messages.length + 1,
      to: to.toLowerCase(),
      subject,
      text,
      receivedAt: new Date().toISOString(),
      signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[1] ?? null,
    };
    this.messages.unshift(message);
    return message;
  }

  /** Returns the messages, newest first. */
  listMessages(): readonly InboxMessage[] {
    return this.messages;
  }

  /** Waits for a sign-in code for `email` that is newer than the last one taken. */
  takeSignInCode(email: string): Promise<string> {
    const recipient = email.toLowerCase();
    const takeNewestCode = () => {
      const lastTakenId = this.lastTakenIdByEmail.get(recipient) ?? 0;
      const message = this.messages.find(
        ({ id, to, signInCode }) => id > lastTakenId && to === recipient && signInCode,
      );
      if (message) this.lastTakenIdByEmail.set(recipient, message.id);
      return message?.signInCode;
    };
    return waitUntil(takeNewestCode, {
      description: `a sign-in code for ${email}`,
      timeoutMs: DELIVERY_TIMEOUT_MS,
    });
  }
}
