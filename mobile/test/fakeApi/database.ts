import { randomUUID } from 'node:crypto';

import type {
  Company,
  HistoryEvent,
  Inspection,
  Me,
  Membership,
  StockMovement,
  User,
} from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';

import { createApiError } from './errors';

/** A company's state after one change. Its index in `revisions` is its sequence number. */
export interface Revision {
  records: CompanyRecords;
  mutation?: { id: string; userId: string; recordVersion: number | undefined };
}

export interface FakeDatabase {
  epoch: string;
  users: Map<string, User>;
  userIdsByToken: Map<string, string>;
  signInCodes: Map<string, string>;
  memberships: Map<string, Membership>;
  /** Each membership as it was before a change. */
  formerMemberships: Membership[];
  inviteIdsByCode: Map<string, string>;
  revisionsByCompanyId: Map<string, readonly Revision[]>;
  /** Oldest first, as are `stockMovements`. */
  events: HistoryEvent[];
  stockMovements: StockMovement[];
  inspections: Map<string, Inspection>;
  files: Map<string, { companyId: string; content: Buffer }>;
}

export function createDatabase(): FakeDatabase {
  return {
    epoch: randomUUID(),
    users: new Map(),
    userIdsByToken: new Map(),
    signInCodes: new Map(),
    memberships: new Map(),
    formerMemberships: [],
    inviteIdsByCode: new Map(),
    revisionsByCompanyId: new Map(),
    events: [],
    stockMovements: [],
    inspections: new Map(),
    files: new Map(),
  };
}

/** A shallow copy is enough, because stored values are replaced and never changed. */
export function copyDatabase(database: FakeDatabase): FakeDatabase {
  return {
    epoch: database.epoch,
    users: new Map(database.users),
    userIdsByToken: new Map(database.userIdsByToken),
    signInCodes: new Map(database.signInCodes),
    memberships: new Map(database.memberships),
    formerMemberships: [...database.formerMemberships],
    inviteIdsByCode: new Map(database.inviteIdsByCode),
    revisionsByCompanyId: new Map(database.revisionsByCompanyId),
    events: [...database.events],
    stockMovements: [...database.stockMovements],
    inspections: new Map(database.inspections),
    files: new Map(database.files),
  };
}

export function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new Error(`The fake server has no ${description}`);
  return value;
}

export function getRevisions(database: FakeDatabase, companyId: string): readonly Revision[] {
  return database.revisionsByCompanyId.get(companyId) ?? [];
}

export function addRevision(database: FakeDatabase, companyId: string, revision: Revision): void {
  database.revisionsByCompanyId.set(companyId, [...getRevisions(database, companyId), revision]);
}

export function getRecords(database: FakeDatabase, companyId: string): CompanyRecords {
  return requireValue(getRevisions(database, companyId).at(-1), `company ${companyId}`).records;
}

export function getCompany(database: FakeDatabase, companyId: string): Company {
  return requireValue(
    getRecords(database, companyId).companies.get(companyId),
    `company ${companyId}`,
  );
}

export function getUser(database: FakeDatabase, userId: string): User {
  return requireValue(database.users.get(userId), `user ${userId}`);
}

export function addUser(database: FakeDatabase, fields: Partial<User>): User {
  const id = fields.id ?? randomUUID();
  const user: User = {
    id,
    email: `${id}@example.com`,
    name: null,
    firm: null,
    qualification: null,
    qualificationExpiresOn: null,
    language: null,
    reminderDays: 30,
    weeklyDigest: true,
    ...fields,
  };
  database.users.set(id, user);
  return user;
}

export function issueToken(database: FakeDatabase, userId: string): string {
  const token = randomUUID();
  database.userIdsByToken.set(token, userId);
  return token;
}

export function putMembership(
  database: FakeDatabase,
  fields: Pick<Membership, 'companyId' | 'role' | 'createdAt'> & Partial<Membership>,
): Membership {
  const membership: Membership = {
    id: randomUUID(),
    userId: null,
    unitId: null,
    status: 'active',
    name: null,
    email: null,
    inviteCode: null,
    inviteExpiresAt: null,
    ...fields,
  };
  const previous = database.memberships.get(membership.id);
  if (previous) database.formerMemberships.push(previous);
  database.memberships.set(membership.id, membership);
  return addUserFields(database, membership);
}

function addUserFields(database: FakeDatabase, membership: Membership): Membership {
  if (!membership.userId) return membership;
  const { name, email } = getUser(database, membership.userId);
  return { ...membership, name, email };
}

/** Active and invited. */
export function listMemberships(
  database: FakeDatabase,
  isIncluded: (membership: Membership) => boolean,
): Membership[] {
  return [...database.memberships.values()]
    .filter((membership) => membership.status !== 'removed' && isIncluded(membership))
    .map((membership) => addUserFields(database, membership));
}

export function findMembership(
  database: FakeDatabase,
  userId: string,
  companyId: string,
): Membership | undefined {
  return listMemberships(
    database,
    (membership) => membership.userId === userId && membership.companyId === companyId,
  )[0];
}

export function requireMembership(
  database: FakeDatabase,
  userId: string,
  companyId: string,
): Membership {
  const membership = findMembership(database, userId, companyId);
  if (!membership) throw createApiError(403, 'membershipInactive');
  return membership;
}

export function getMe(database: FakeDatabase, userId: string): Me {
  return {
    user: getUser(database, userId),
    memberships: listMemberships(database, (membership) => membership.userId === userId).map(
      (membership) => ({
        company: getCompany(database, membership.companyId),
        membership,
      }),
    ),
  };
}

/** What a handler knows of its request. */
export interface FakeRequest {
  database: FakeDatabase;
  token: string | null;
  now: string;
  /** Throws a 401 unless the token is valid. */
  getUserId(): string;
}
