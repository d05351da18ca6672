import { createPortal } from 'react-dom';

/** A phone's status bar and home indicator. While they are mounted, the app gets their insets. */
export function SystemBars() {
  return createPortal(
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        <span>9:41</span>
        <span className="battery" />
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
