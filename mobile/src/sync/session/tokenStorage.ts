import type { DeviceAdapters } from '@/device/types';

const FORMAT_VERSION = 1;
const TOKEN_KEY = 'session';
const INSTALL_MARKER_KEY = 'installMarker';

/** Stored as one value, so that no crash can pair one user's token with another's outbox. */
export interface StoredToken {
  userId: string;
  token: string;
}

export type TokenStorage = ReturnType<typeof createTokenStorage>;

export function createTokenStorage({
  secureStore,
  keyValueStore,
  crashReporter,
}: Pick<DeviceAdapters, 'secureStore' | 'keyValueStore' | 'crashReporter'>) {
  const removeToken = () => secureStore.removeItem(TOKEN_KEY);

  return {
    /** An unreadable token counts as absent: signing in again replaces it, and loses nothing. */
    async readToken(): Promise<StoredToken | undefined> {
      // The iOS keychain outlives an uninstall, and the key-value store does not.
      if ((await keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
        await removeToken();
        await keyValueStore.setItem(INSTALL_MARKER_KEY, String(FORMAT_VERSION));
      }
      try {
        const text = await secureStore.getItem(TOKEN_KEY);
        const envelope: { version: number; value: StoredToken } | null = JSON.parse(text ?? 'null');
        return envelope?.version === FORMAT_VERSION ? envelope.value : undefined;
      } catch (cause) {
        crashReporter.recordError(new Error('Reading the session token failed', { cause }));
        return undefined;
      }
    },
    writeToken: (value: StoredToken) =>
      secureStore.setItem(TOKEN_KEY, JSON.stringify({ version: FORMAT_VERSION, value })),
    removeToken,
  };
}
