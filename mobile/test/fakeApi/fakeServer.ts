import { randomUUID } from 'node:crypto';

import { ApiError } from '@/api/ApiError';
import type { Credentials } from '@/api/client';
import type { ApiFactory, HoldfastApi } from '@/api/holdfastApi';
import type { Company, Membership, Role, RuleSet, SyncRecords, User } from '@/api/types';
import type { Clock, FileStore } from '@/device/types';
import { putRecords, type CompanyRecords } from '@/lib/companyRecords';
import { getAppliedRuleSet } from '@/lib/compliance/ruleSets';
import type { MutationInput } from '@/sync/enqueue';

import {
  buildCompany,
  buildCompanyRecords,
  TEST_COMPANY_ID,
  TEST_USER_ID,
  TEST_USER_NAME,
} from '../builders';
import { createAccountHandlers } from './accounts';
import {
  addRevision,
  addUser,
  copyDatabase,
  createDatabase,
  getCompany,
  getRecords,
  putMembership,
  requireMembership,
  requireValue,
  type FakeDatabase,
  type FakeRequest,
} from './database';
import { createApiError } from './errors';
import { createExportHandlers } from './exports';
import { createFileHandlers } from './files';
import { importHandlers } from './imports';
import { pullChanges } from './pull';
import { pushMutations } from './push';
import { createReadHandlers } from './reads';

export const TEST_USER_EMAIL = 'sam@example.com';

type Operation = keyof HoldfastApi;

/** Stands between a phone and the server: `respond` performs the request. */
export type Interceptor = (
  respond: () => Promise<unknown>,
  ...parameters: unknown[]
) => Promise<unknown>;

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory server for any number of phones. Its domain rules are the app's own reducers. */
export function createFakeServer({ clock, pageSize = 1000 }: { clock: Clock; pageSize?: number }) {
  const interceptors = new Map<Operation, Interceptor>();
  const requests: { operation: Operation; parameters: unknown[] }[] = [];
  let database = createDatabase();
  let isOffline = false;
  let isConflictForced = false;

  function createRequest(token: string | null): FakeRequest {
    return {
      database,
      token,
      now: clock.now().toISOString(),
      getUserId() {
        const userId = database.userIdsByToken.get(token ?? '');
        if (!userId) throw createApiError(401, 'unauthorized');
        return userId;
      },
    };
  }

  function createHandlers(token: string | null, fileStore: FileStore): HoldfastApi {
    const request = createRequest(token);
    return {
      ...createAccountHandlers(request),
      ...createReadHandlers(request),
      ...createFileHandlers(request, fileStore),
      ...importHandlers,
      ...createExportHandlers(request, fileStore),
      pullChanges: async (companyId, since) => pullChanges(request, { companyId, since, pageSize }),
      pushMutations: async (body) => pushMutations(request, body, isConflictForced),
    };
  }

  async function sendRequest(
    operation: Operation,
    parameters: unknown[],
    credentials: Credentials,
    fileStore: FileStore,
  ) {
    const token = credentials.getToken();
    requests.push({ operation, parameters });
    if (isOffline) throw ApiError.fromNetworkFailure();
    const respond = async () =>
      copyAsJson(
        await Reflect.apply(
          createHandlers(token, fileStore)[operation],
          undefined,
          parameters.map(copyAsJson),
        ),
      );
    try {
      return await (interceptors.get(operation)?.(respond, ...parameters) ?? respond());
    } catch (error) {
      if (error instanceof ApiError && error.kind === 'unauthorized' && token)
        credentials.onUnauthorized(token);
      throw error;
    }
  }

  const createApi: ApiFactory = (credentials, fileStore) => {
    const api = createHandlers(null, fileStore);
    for (const operation of Object.keys(api) as Operation[]) {
      Object.assign(api, {
        [operation]: (...parameters: unknown[]) =>
          sendRequest(operation, parameters, credentials, fileStore),
      });
    }
    return api;
  };

  function seedMember(
    fields: Partial<User> & { role: Role; companyId?: string; unitId?: string | null },
  ): Membership {
    const { role, companyId = TEST_COMPANY_ID, unitId = null, ...userFields } = fields;
    const user =
      database.users.get(userFields.id ?? '') ??
      addUser(database, { name: 'Giulia Ferri', ...userFields });
    return putMembership(database, {
      companyId,
      userId: user.id,
      role,
      unitId,
      createdAt: clock.now().toISOString(),
    });
  }

  return {
    createApi,
    /** Every request so far, those made while offline included. */
    requests,

    setOffline(value: boolean): void {
      isOffline = value;
    },
    /** While on, every update and delete is answered with 409. */
    setConflictForced(value: boolean): void {
      isConflictForced = value;
    },
    /** Applies to every later request of `operation`; pass no interceptor to end it. */
    intercept(operation: Operation, interceptor?: Interceptor): void {
      if (interceptor) interceptors.set(operation, interceptor);
      else interceptors.delete(operation);
    },

    /** Adds the user `TEST_USER_ID`, unless `fields` names another. */
    seedUser: (fields: Partial<User> = {}) =>
      addUser(database, {
        id: TEST_USER_ID,
        email: TEST_USER_EMAIL,
        name: TEST_USER_NAME,
        ...fields,
      }),
    /** Adds a company without members; by default `TEST_COMPANY_ID` with the unit `TEST_UNIT_ID`. */
    seedCompany(
      records: Partial<SyncRecords> | CompanyRecords = {},
      companyFields: Partial<Company> = {},
    ): Company {
      const company = buildCompany(companyFields);
      const companyRecords = isCompanyRecords(records)
        ? records
        : buildCompanyRecords({ companies: [company], ...records });
      const storedCompany = requireValue(
        companyRecords.companies.toArray()[0],
        'company in the seeded records',
      );
      addRevision(database, storedCompany.id, { records: companyRecords });
      return storedCompany;
    },
    /** Adds a membership, and its user unless `id` names an existing one. */
    seedMember,
    seedFile(fileRef: string, content: Uint8Array | string, companyId = TEST_COMPANY_ID): void {
      database.files.set(fileRef, { companyId, content: Buffer.from(content) });
    },

    /** Applies changes as if another phone had pushed them; by default one of the test user. Throws on a refusal. */
    applyMutations(
      inputs: readonly MutationInput[],
      { userId = TEST_USER_ID, companyId = TEST_COMPANY_ID } = {},
    ): void {
      const request = { ...createRequest(null), getUserId: () => userId };
      const mutations = inputs.map((input) => ({
        ...input,
        id: randomUUID(),
        occurredAt: request.now,
      }));
      pushMutations(request, { companyId, mutations }, false);
    },
    changeMembership(
      changes: Partial<Membership>,
      { userId = TEST_USER_ID, companyId = TEST_COMPANY_ID } = {},
    ): void {
      putMembership(database, { ...requireMembership(database, userId, companyId), ...changes });
    },
    /** Offers `ruleSet` to the company as the latest for its country. */
    publishRuleSet(ruleSet: RuleSet, companyId = TEST_COMPANY_ID): void {
      const company = getCompany(database, companyId);
      const ruleSets = [getAppliedRuleSet(company), ruleSet];
      const records = putRecords(getRecords(database, companyId), 'companies', [
        { ...company, ruleSets },
      ]);
      addRevision(database, companyId, { records });
    },
    revokeSessions: () => database.userIdsByToken.clear(),
    createBackup: () => copyDatabase(database),
    restoreBackup(backup: FakeDatabase): void {
      database = { ...copyDatabase(backup), epoch: randomUUID() };
    },

    getSignInCode: (email: string) =>
      requireValue(database.signInCodes.get(email), `code for ${email}`),
    getRecords: (companyId = TEST_COMPANY_ID) => getRecords(database, companyId),
    getUser: (userId = TEST_USER_ID) => database.users.get(userId),
    listEvents: () => [...database.events],
    listInspections: () => [...database.inspections.values()],
    getFile: (fileRef: string) => database.files.get(fileRef)?.content,
  };
}

/** As on the wire: nothing is shared between phone and server, and undefined fields are dropped. */
function copyAsJson(value: unknown): unknown {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

function isCompanyRecords(
  records: Partial<SyncRecords> | CompanyRecords,
): records is CompanyRecords {
  return records.companies !== undefined && !Array.isArray(records.companies);
}
