import type { ApiFactory } from '@/api/holdfastApi';
import type { CompanyMembership, Me, UpdateProfileRequest } from '@/api/types';
import type { DeviceAdapters } from '@/device/types';
import { createMutex } from '@/lib/mutex';
import type { SignedInSession } from '@/store/session.store';

import { openSyncEngine, type SyncDevices } from '../engine';
import { createUserStorage } from '../storage/userStorage';
import type { StoredToken, TokenStorage } from './tokenStorage';

const FORMAT_VERSION = 1;
const ACCOUNT_KEY = 'account';
const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

export type SessionDevices = SyncDevices &
  Pick<DeviceAdapters, 'secureStore' | 'keyValueStore' | 'modalStack'> & {
    reminderScheduler: Pick<DeviceAdapters['reminderScheduler'], 'replaceReminders'>;
  };

/** What the app needs to start offline. */
interface Account {
  me: Me;
  selectedCompanyId: string | null;
  tokenRefreshedAt: string;
}

interface UserSessionOptions {
  storedToken: StoredToken;
  /** Given at sign-in; otherwise the stored copy is used. */
  freshMe?: Me;
  createApi: ApiFactory;
  tokenStorage: TokenStorage;
  devices: SessionDevices;
  onChange(): void;
  onUnauthorized(): void;
}

export type UserSession = NonNullable<Awaited<ReturnType<typeof openUserSession>>>;

function getCurrentCompanyId({ me, selectedCompanyId }: Account): string | null {
  const selected = me.memberships.find(({ company }) => company.id === selectedCompanyId);
  return (selected ?? me.memberships[0])?.company.id ?? null;
}

function getStatus({ user, memberships }: Me): SignedInSession['status'] {
  if (!user.name) return 'profileMissing';
  return memberships.length === 0 ? 'noCompany' : 'ready';
}

/** Returns undefined if the phone has a token but no account to go with it. */
export async function openUserSession(options: UserSessionOptions) {
  const { storedToken, freshMe, createApi, tokenStorage, devices, onChange, onUnauthorized } =
    options;
  const { userId } = storedToken;
  const { clock, crashReporter, modalStack } = devices;
  const storage = createUserStorage(devices.keyValueStore, userId);
  const accountStorage = storage.openNamespace<Account>('session', FORMAT_VERSION);
  const runExclusive = createMutex();
  let token: string | null = storedToken.token;

  // A damaged account leads to sign-in, which writes it again.
  let storedAccount = await accountStorage.read(ACCOUNT_KEY).catch(crashReporter.recordError);
  if (freshMe) {
    const selectedCompanyId = storedAccount?.selectedCompanyId ?? null;
    storedAccount = { me: freshMe, selectedCompanyId, tokenRefreshedAt: clock.now().toISOString() };
    await accountStorage.write(ACCOUNT_KEY, storedAccount);
    await tokenStorage.writeToken(storedToken);
  }
  if (!storedAccount) return undefined;
  let account = storedAccount;

  const credentials = {
    getToken: () => token,
    onUnauthorized(rejectedToken: string) {
      if (rejectedToken === token) onUnauthorized();
    },
  };
  const api = createApi(credentials, devices.fileStore);
  const engine = await openSyncEngine({ me: account.me, api, storage, devices, refreshAccount });
  const services = { api, engine };
  await loadCompany(getCurrentCompanyId(account));

  async function loadCompany(companyId: string | null): Promise<void> {
    if (companyId) await engine.views.loadView(companyId);
  }

  /** The server has the truth, so a failed write is reported and does not fail the user's action. */
  async function updateAccount(changes: Partial<Account>): Promise<void> {
    // Another current company unmounts every screen.
    if (getCurrentCompanyId({ ...account, ...changes }) !== getCurrentCompanyId(account))
      await modalStack.dismissStacked();
    if (token === null) return;
    account = { ...account, ...changes };
    // In one tick, so that React never renders a current company that has no view.
    const purge = engine.setMe(account.me);
    onChange();
    await runExclusive(() => accountStorage.write(ACCOUNT_KEY, account)).catch(
      crashReporter.recordError,
    );
    await purge;
  }

  async function refreshTokenIfDue(): Promise<void> {
    const ageMs = Math.abs(clock.now().getTime() - Date.parse(account.tokenRefreshedAt));
    if (ageMs < TOKEN_REFRESH_INTERVAL_MS) return;
    const refreshed = await api.refreshSession();
    await runExclusive(async () => {
      if (token === null) return;
      await tokenStorage.writeToken({ userId, token: refreshed.token });
      token &&= refreshed.token;
    });
    await updateAccount({ tokenRefreshedAt: clock.now().toISOString() });
  }

  async function refreshAccount(): Promise<void> {
    const meBefore = account.me;
    const me = await api.getMe();
    // An answer that a profile edit or a join has overtaken would undo it.
    if (account.me === meBefore && JSON.stringify(me) !== JSON.stringify(meBefore))
      await updateAccount({ me });
    await refreshTokenIfDue();
  }

  return {
    services,
    refreshAccount,
    getToken: credentials.getToken,

    getState(): SignedInSession {
      const { me } = account;
      return { status: getStatus(me), ...me, companyId: getCurrentCompanyId(account), services };
    },

    async updateProfile(changes: UpdateProfileRequest): Promise<void> {
      await updateAccount({ me: await api.updateMe(changes) });
    },

    async enterCompany(joined: CompanyMembership): Promise<void> {
      const others = account.me.memberships.filter(
        ({ company }) => company.id !== joined.company.id,
      );
      const me = { ...account.me, memberships: [...others, joined] };
      await updateAccount({ me, selectedCompanyId: joined.company.id });
    },

    async switchCompany(companyId: string): Promise<void> {
      await loadCompany(companyId);
      await updateAccount({ selectedCompanyId: companyId });
    },

    /** After this, no request carries the token and nothing more is written. */
    async close({ shouldPurge }: { shouldPurge: boolean }): Promise<void> {
      token = null;
      await runExclusive(() => engine.stop({ shouldPurge }));
    },

    /** Waits for a running token refresh, which would store the token again. */
    removeToken: () =>
      runExclusive(async () => {
        await tokenStorage.removeToken();
        token = null;
      }),

    async eraseData(): Promise<void> {
      await storage.erase();
      await devices.fileStore.deleteDirectory(userId);
    },
  };
}
