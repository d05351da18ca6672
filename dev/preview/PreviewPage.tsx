import { useCallback, useEffect, useRef, useState } from 'react';

import type { PreviewConfig } from '../services/devServiceTypes';
import { RemindersCard, SettingsCard, SharedTextCard } from './PhoneCards';
import type { PreviewControl } from './previewControl.types';
import { BarcodesCard, TagsCard } from './ScanCards';
import { InboxCard, LoginsCard } from './SignInCards';

const REFRESH_INTERVAL_MS = 200;

/**
 * The app beside the panel. The app runs in a frame, so that its window has a phone's size and its
 * modals stay inside it. The frame can restart at any time, so the panel polls its control.
 */
export function PreviewPage({ config }: { config: PreviewConfig }) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The wrapper object is new on each refresh, which renders the control's current state.
  const [{ control }, setFrameState] = useState<{ control?: PreviewControl }>({});

  const refreshPanel = useCallback(() => {
    const frameControl = frameRef.current?.contentWindow?.holdfastPreview;
    if (frameControl) setFrameState({ control: frameControl });
  }, []);

  useEffect(() => {
    const intervalId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshPanel]);

  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Holdfast" src="?panel=off&systemBars=on" />
      <aside>
        <header>
          <h1>Holdfast preview</h1>
          <p className="hint">The app with simulated devices, on the server at {config.apiUrl}</p>
        </header>
        {control && (
          <div className="columns">
            <div>
              <LoginsCard logins={config.logins} />
              <SettingsCard
                control={control}
                onSettingsChange={refreshPanel}
                onRestart={restartApp}
              />
              <RemindersCard control={control} />
            </div>
            <div>
              <InboxCard />
              <SharedTextCard control={control} />
              <TagsCard control={control} tags={config.tags} />
              <BarcodesCard control={control} />
            </div>
          </div>
        )}
      </aside>
    </main>
  );
}
