import type { ApiFactory } from '@/api/holdfastApi';
import type {
  CreateCompanyRequest,
  Language,
  Me,
  Session,
  UpdateProfileRequest,
} from '@/api/types';
import { createMutex } from '@/lib/mutex';
import { createSessionStore, type SessionStore } from '@/store/session.store';

import { countDamagedEntries, removeDamagedEntries } from '../outbox/outbox';
import { createUserStorage } from '../storage/userStorage';
import { createTokenStorage, type StoredToken } from './tokenStorage';
import { openUserSession, type SessionDevices, type UserSession } from './userSession';

/** An action that calls the server rejects with an `ApiError` and changes nothing. */
export interface SessionActions {
  /** Reads the stored session; call it again to leave `storageError`. */
  restoreSession(): Promise<void>;
  /** Leaves `storageError` by giving up the outbox entries that cannot be read. The others stay. */
  discardDamagedEntries(): Promise<void>;
  requestCode(email: string, language?: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  updateProfile(changes: UpdateProfileRequest): Promise<void>;
  /** Keep `id` the same across attempts, so that a lost answer cannot create two companies. */
  createCompany(request: CreateCompanyRequest): Promise<void>;
  joinCompany(inviteCode: string): Promise<void>;
  switchCompany(companyId: string): Promise<void>;
  /** Fetches the profile and the memberships again. */
  refreshAccount(): Promise<void>;
  /** Works offline and from `storageError`. Unsent work and drafts stay for this user's next sign-in. */
  signOut(): Promise<void>;
  /** Also erases this user's data from the phone, unsent work included. */
  deleteAccount(): Promise<void>;
}

export interface SessionManager {
  store: SessionStore;
  actions: SessionActions;
  /** Stops all activity and leaves the stored session as it is. */
  close(): Promise<void>;
}

interface SessionManagerOptions {
  createApi: ApiFactory;
  devices: SessionDevices;
  /** When false, nothing syncs unless the engine's `syncRecords` or `syncFiles` is called. */
  shouldSyncAutomatically?: boolean;
}

export function createSessionManager({
  createApi,
  devices,
  shouldSyncAutomatically = true,
}: SessionManagerOptions): SessionManager {
  const { crashReporter, reminderScheduler, fileStore, modalStack } = devices;
  const store = createSessionStore();
  const tokenStorage = createTokenStorage(devices);
  // One session opens or closes at a time, so two never use the same storage.
  const runExclusive = createMutex();
  let userSession: UserSession | undefined;
  // A code is single-use, so its answer is kept for a retry if a later step of the sign-in fails.
  let verification: { email: string; code: string; session: Session } | undefined;

  function createApiWithToken(token: string | null) {
    return createApi({ getToken: () => token, onUnauthorized: () => undefined }, fileStore);
  }

  function getUserSession(): UserSession {
    if (!userSession) throw new Error('This action needs a signed-in user');
    return userSession;
  }

  function publishSession(): void {
    if (userSession) store.setState(userSession.getState(), true);
  }

  async function openSession(storedToken: StoredToken | undefined, freshMe?: Me): Promise<void> {
    const session: UserSession | undefined =
      storedToken &&
      (await openUserSession({
        storedToken,
        freshMe,
        createApi,
        tokenStorage,
        devices,
        onChange: publishSession,
        onUnauthorized: () => void endSession(session, 'expired'),
      }));
    userSession = session;
    crashReporter.setUserId(session?.getState().user.id ?? null);
    store.setState(session?.getState() ?? { status: 'signedOut', expiredEmail: null }, true);
    if (shouldSyncAutomatically) session?.services.engine.start();
  }

  function endSession(
    session: UserSession | undefined,
    reason: 'expired' | 'signedOut' | 'deleted',
  ): Promise<void> {
    return runExclusive(async () => {
      if (!session || session !== userSession) return;
      const { email } = session.getState().user;
      const token = session.getToken();
      // The server already refuses the token, unless the user is the one who ends the session.
      if (reason === 'signedOut') await session.removeToken();
      else await session.removeToken().catch(crashReporter.recordError);

      await modalStack.dismissStacked();
      userSession = undefined;
      store.setState(
        { status: 'signedOut', expiredEmail: reason === 'expired' ? email : null },
        true,
      );
      if (reason === 'signedOut')
        createApiWithToken(token)
          .signOut()
          .catch(() => undefined);
      await reminderScheduler.replaceReminders([]).catch(crashReporter.recordError);
      await session.close({ shouldPurge: reason === 'signedOut' }).catch(crashReporter.recordError);
      crashReporter.setUserId(null);
    });
  }

  async function openStoredUserStorage() {
    const storedToken = await tokenStorage.readToken();
    return storedToken && createUserStorage(devices.keyValueStore, storedToken.userId);
  }

  /** Returns 0 if the storage cannot be read at all, which may be temporary. */
  function countStoredDamage(): Promise<number> {
    return openStoredUserStorage()
      .then((storage) => (storage ? countDamagedEntries(storage) : 0))
      .catch(() => 0);
  }

  function restoreSession({ shouldDiscardDamage }: { shouldDiscardDamage: boolean }) {
    return runExclusive(async () => {
      if (userSession) return;
      store.setState({ status: 'loading' }, true);
      try {
        const storage = shouldDiscardDamage && (await openStoredUserStorage());
        if (storage) await removeDamagedEntries(storage);
        await openSession(await tokenStorage.readToken());
      } catch (error) {
        crashReporter.recordError(error);
        const damagedEntryCount = await countStoredDamage();
        store.setState({ status: 'storageError', damagedEntryCount }, true);
      }
    });
  }

  const actions: SessionActions = {
    restoreSession: () => restoreSession({ shouldDiscardDamage: false }),
    discardDamagedEntries: () => restoreSession({ shouldDiscardDamage: true }),

    requestCode: (email, language) => createApiWithToken(null).requestCode({ email, language }),

    async verifyCode(email, code) {
      if (verification?.email !== email || verification.code !== code) {
        verification = {
          email,
          code,
          session: await createApiWithToken(null).verifyCode({ email, code }),
        };
      }
      const { token, user } = verification.session;
      const me = await createApiWithToken(token).getMe();
      await runExclusive(async () => {
        if (userSession) return;
        await openSession({ userId: user.id, token }, me).catch(async (error: unknown) => {
          const damagedEntryCount = await countStoredDamage();
          if (damagedEntryCount === 0) throw error;
          store.setState({ status: 'storageError', damagedEntryCount }, true);
        });
      });
      verification = undefined;
    },

    updateProfile: async (changes) => getUserSession().updateProfile(changes),

    async createCompany(request) {
      const session = getUserSession();
      await session.enterCompany(await session.services.api.createCompany(request));
    },

    async joinCompany(inviteCode) {
      const session = getUserSession();
      await session.enterCompany(await session.services.api.joinCompany({ inviteCode }));
    },

    switchCompany: async (companyId) => getUserSession().switchCompany(companyId),
    refreshAccount: async () => getUserSession().refreshAccount(),
    async signOut() {
      if (userSession) return endSession(userSession, 'signedOut');
      await tokenStorage.removeToken();
      store.setState({ status: 'signedOut', expiredEmail: null }, true);
    },

    async deleteAccount() {
      const session = getUserSession();
      await session.services.api.deleteMe();
      await endSession(session, 'deleted');
      // Apart from `endSession`, because a 401 of a running sync may have ended the session first.
      await runExclusive(session.eraseData).catch(crashReporter.recordError);
    },
  };

  return {
    store,
    actions,
    close: () =>
      runExclusive(async () => {
        const session = userSession;
        userSession = undefined;
        await session?.close({ shouldPurge: false });
      }),
  };
}
