import type { DemoLogin } from '../services/devServiceTypes';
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

export function InboxCard() {
  const messages = usePolledValue(fetchInbox, INBOX_POLL_INTERVAL_MS) ?? [];
  return (
    <PanelCard title="Inbox" hint="Mail from the server, with the sign-in codes.">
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
