import { randomInt, randomUUID } from 'node:crypto';

import { isEmail } from 'class-validator';

import type { HoldfastApi } from '@/api/holdfastApi';
import type { Membership, UpdateMembershipRequest } from '@/api/types';
import { createCompanyRecords } from '@/lib/companyRecords';
import { canManageMembers } from '@/lib/permissions';

import { buildCompany } from '../builders';
import {
  addRevision,
  addUser,
  findMembership,
  getCompany,
  getMe,
  getRevisions,
  getUser,
  issueToken,
  listMemberships,
  putMembership,
  requireMembership,
  type FakeRequest,
} from './database';
import { createApiError } from './errors';

const INVITE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;

const normalizeEmail = (email: string) => email.trim().toLowerCase();
const normalizeInviteCode = (code: string) => code.toUpperCase().replace(/[\s-]/g, '');

function createInviteCode(): string {
  return randomUUID().slice(9, 23).toUpperCase();
}

function assertBranchMatchesRole({ role, unitId }: UpdateMembershipRequest): void {
  if ((role === 'manager') === Boolean(unitId)) return;
  throw createApiError(422, 'validationFailed', {
    fields: { unitId: unitId ? 'invalid' : 'required' },
  });
}

export function createAccountHandlers({ database, token, now, getUserId }: FakeRequest) {
  function requireAdmin(companyId: string): void {
    if (!canManageMembers(requireMembership(database, getUserId(), companyId).role)) {
      throw createApiError(403, 'forbidden');
    }
  }

  function getMembership(membershipId: string): Membership {
    const [membership] = listMemberships(database, ({ id }) => id === membershipId);
    if (!membership) throw createApiError(404, 'notFound');
    return membership;
  }

  function assertNotLastAdmin({ id, companyId }: Membership): void {
    const admins = listMemberships(
      database,
      (other) =>
        other.companyId === companyId && other.role === 'admin' && other.status === 'active',
    );
    if (admins.every((admin) => admin.id === id)) throw createApiError(409, 'lastAdmin');
  }

  function describeMembership(membership: Membership) {
    return {
      company: getCompany(database, membership.companyId),
      membership: getMembership(membership.id),
    };
  }

  return {
    async requestCode({ email }) {
      if (!isEmail(email))
        throw createApiError(422, 'validationFailed', { fields: { email: 'invalid' } });
      database.signInCodes.set(normalizeEmail(email), String(randomInt(100_000, 1_000_000)));
    },

    async verifyCode(request) {
      const email = normalizeEmail(request.email);
      if (database.signInCodes.get(email) !== request.code)
        throw createApiError(422, 'invalidCode');
      database.signInCodes.delete(email);
      const user =
        [...database.users.values()].find((other) => other.email === email) ??
        addUser(database, { email });
      return { token: issueToken(database, user.id), user };
    },

    refreshSession: async () => ({ token: issueToken(database, getUserId()) }),

    async signOut() {
      getUserId();
      database.userIdsByToken.delete(token ?? '');
    },

    getMe: async () => getMe(database, getUserId()),

    async updateMe(changes) {
      const user = addUser(database, { ...getUser(database, getUserId()), ...changes });
      return getMe(database, user.id);
    },

    async deleteMe() {
      const user = getUser(database, getUserId());
      const memberships = listMemberships(database, ({ userId }) => userId === user.id);
      const hasOtherMembers = ({ id, companyId }: Membership) =>
        listMemberships(
          database,
          (other) => other.companyId === companyId && other.id !== id && other.status === 'active',
        ).length > 0;
      memberships.filter(hasOtherMembers).forEach(assertNotLastAdmin);
      for (const membership of memberships)
        putMembership(database, { ...membership, status: 'removed' });
      addUser(database, { id: user.id, name: user.name, email: '' });
      database.userIdsByToken = new Map(
        [...database.userIdsByToken].filter(([, userId]) => userId !== user.id),
      );
    },

    async createCompany(request) {
      const userId = getUserId();
      const companyId = request.id;
      if (getRevisions(database, companyId).length === 0) {
        const company = buildCompany({ ...request, createdAt: now });
        addRevision(database, companyId, {
          records: createCompanyRecords({ companies: [company] }),
        });
        putMembership(database, { companyId, userId, role: 'admin', createdAt: now });
      }
      const membership = findMembership(database, userId, companyId);
      if (!membership) throw createApiError(409, 'duplicateId');
      return describeMembership(membership);
    },

    async joinCompany({ inviteCode }) {
      const userId = getUserId();
      const code = normalizeInviteCode(inviteCode);
      const [invite] = listMemberships(
        database,
        ({ id }) => id === database.inviteIdsByCode.get(code),
      );
      if (invite?.userId === userId) return describeMembership(invite);
      if (invite?.status !== 'invited' || (invite.inviteExpiresAt ?? now) <= now) {
        throw createApiError(422, 'invalidInviteCode');
      }
      if (findMembership(database, userId, invite.companyId))
        throw createApiError(409, 'alreadyMember');
      const { email } = getUser(database, userId);
      const otherInvites = listMemberships(
        database,
        (other) =>
          other.companyId === invite.companyId &&
          other.id !== invite.id &&
          other.status === 'invited' &&
          normalizeEmail(other.email ?? '') === email,
      );
      for (const other of otherInvites) putMembership(database, { ...other, status: 'removed' });
      return describeMembership(
        putMembership(database, {
          ...invite,
          userId,
          status: 'active',
          inviteCode: null,
          inviteExpiresAt: null,
        }),
      );
    },

    async listMemberships(companyId) {
      requireAdmin(companyId);
      return {
        memberships: listMemberships(database, (membership) => membership.companyId === companyId),
      };
    },

    async createMembership(request) {
      requireAdmin(request.companyId);
      assertBranchMatchesRole(request);
      const members = listMemberships(
        database,
        ({ companyId, userId }) => companyId === request.companyId && userId !== null,
      );
      const invitedEmail = request.email && normalizeEmail(request.email);
      if (invitedEmail && members.some(({ email }) => email === invitedEmail)) {
        throw createApiError(409, 'alreadyMember');
      }
      const inviteCode = createInviteCode();
      const inviteExpiresAt = new Date(Date.parse(now) + INVITE_LIFETIME_MS).toISOString();
      const invite = putMembership(database, {
        ...request,
        status: 'invited',
        inviteCode,
        inviteExpiresAt,
        createdAt: now,
      });
      database.inviteIdsByCode.set(normalizeInviteCode(inviteCode), invite.id);
      return invite;
    },

    async updateMembership(membershipId, { role, unitId = null }) {
      const membership = getMembership(membershipId);
      requireAdmin(membership.companyId);
      assertBranchMatchesRole({ role, unitId });
      if (role !== 'admin') assertNotLastAdmin(membership);
      return putMembership(database, { ...membership, role, unitId });
    },

    async deleteMembership(membershipId) {
      const membership = getMembership(membershipId);
      if (membership.userId !== getUserId()) requireAdmin(membership.companyId);
      assertNotLastAdmin(membership);
      putMembership(database, { ...membership, status: 'removed' });
    },
  } satisfies Partial<HoldfastApi>;
}
