/** The JSON that the dev service exchanges with the preview. Types only: the preview imports it. */

export interface DemoLogin {
  email: string;
  name: string;
  description: string;
}

export interface DemoTag {
  tagUid: string;
  label: string;
}

/** Response of `GET /dev/config`. */
export interface PreviewConfig {
  apiUrl: string;
  logins: DemoLogin[];
  tags: DemoTag[];
}

/** `GET /dev/inbox` responds with an array of these, newest first. */
export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
  signInCode: string | null;
}
