import type { Role, SyncRecords, User } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { isSignedIn } from '@/store/session.store';
import { createSessionManager } from '@/sync/session/sessionManager';
import type { SessionDevices } from '@/sync/session/userSession';

import type { FakeServer } from './fakeServer';

export interface CompanySeed {
  records?: Partial<SyncRecords> | CompanyRecords;
  role?: Role;
  /** A manager's branch. */
  unitId?: string;
  user?: Partial<User>;
}

/** Seeds the test company with the test user as its member, by default as admin. */
export function seedTestCompany(
  server: FakeServer,
  { records, role = 'admin', unitId, user }: CompanySeed = {},
): User {
  const seededUser = server.seedUser(user);
  const company = server.seedCompany(records);
  server.seedMember({ id: seededUser.id, companyId: company.id, role, unitId });
  return seededUser;
}

/** Leaves `devices` as a phone on which the user has signed in and synced, ready for the app to start on. */
export async function signInPhone(
  server: FakeServer,
  devices: SessionDevices,
  email: string,
): Promise<void> {
  const { store, actions, close } = createSessionManager({
    createApi: server.createApi,
    devices,
    shouldSyncAutomatically: false,
  });
  await actions.restoreSession();
  await actions.requestCode(email);
  await actions.verifyCode(email, server.getSignInCode(email));
  const session = store.getState();
  if (isSignedIn(session)) await session.services.engine.syncRecords();
  await close();
}
