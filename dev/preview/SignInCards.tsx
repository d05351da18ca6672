import type { DemoLogin, InboxMessage } from '../services/devServiceTypes';
import { fetchInbox } from './devServiceClient';
import { CopyRow, PanelCard } from './PanelCard';
import { usePolledValue } from './usePolledValue';

const INBOX_POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 4;

export function LoginsCard({ logins }: { logins: DemoLogin[] }) {
  return (
    <PanelCard title="Test logins" hint="Any other address signs in as a new user.">
      {logins.map(({ email, name, description }) => (
        <CopyRow key={email} title={email} detail={`${name} · ${description}`} />
      ))}
    </PanelCard>
  );
}

/** Codes from before this page loaded, such as those that loaded the demo data, are spent. */
function isSpentCode({ signInCode, receivedAt }: InboxMessage): boolean {
  return signInCode !== null && Date.parse(receivedAt) < performance.timeOrigin;
}

export function InboxCard() {
  const inbox = usePolledValue(fetchInbox, INBOX_POLL_INTERVAL_MS) ?? [];
  const messages = inbox.filter((message) => !isSpentCode(message));
  return (
    <PanelCard title="Inbox" hint="Ask for a sign-in code in the app, and it appears here.">
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map((message) => {
        const detail = `${message.to} · ${new Date(message.receivedAt).toLocaleTimeString()}`;
        return message.signInCode ? (
          <CopyRow key={message.id} title={message.signInCode} detail={detail} />
        ) : (
          <details key={message.id}>
            <summary>
              <strong>{message.subject}</strong>
              <small>{detail}</small>
            </summary>
            <pre>{message.text}</pre>
          </details>
        );
      })}
    </PanelCard>
  );
}
