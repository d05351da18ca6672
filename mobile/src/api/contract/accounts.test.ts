import { randomUUID } from 'node:crypto';

import {
  createCompany,
  createDownloadingFileStore,
  createUser,
} from '../../../test/contract/contractServers';
import { describeContract } from '../../../test/contract/describeContract';
import { buildInspection, setUpItem } from '../../../test/contract/scenarios';

describeContract((server) => {
  describe('accounts', () => {
    const email = 'sam@example.com';
    const createApi = (token = null, onUnauthorized = () => {}) =>
      server.createApi({ getToken: () => token, onUnauthorized }, createDownloadingFileStore());

    it('creates a user without a name or a company at the first sign-in', async () => {
      await createApi().requestCode({ email });

      const { token, user } = await createApi().verifyCode({
        email,
        code: await server.takeSignInCode(email),
      });

      expect(user).toEqual({
        id: user.id,
        email,
        name: null,
        firm: null,
        qualification: null,
        qualificationExpiresOn: null,
        language: null,
        reminderDays: 30,
        weeklyDigest: true,
      });
      expect(await createApi(token).getMe()).toEqual({ user, memberships: [] });
    });

    it('refuses a code that was used', async () => {
      await createApi().requestCode({ email });
      const code = await server.takeSignInCode(email);
      await createApi().verifyCode({ email, code });

      await expect(createApi().verifyCode({ email, code })).rejects.toMatchObject({
        kind: 'refused',
        code: 'invalidCode',
      });
    });

    it('names the field of a malformed address', async () => {
      await expect(createApi().requestCode({ email: 'sam' })).rejects.toMatchObject({
        status: 422,
        fields: { email: 'invalid' },
      });
    });

    it('reports an unknown token to the credentials', async () => {
      const onUnauthorized = jest.fn();

      await expect(createApi('stale', onUnauthorized).getMe()).rejects.toMatchObject({
        kind: 'unauthorized',
      });

      expect(onUnauthorized).toHaveBeenCalledWith('stale');
    });

    it('accepts the old and the new token after a refresh', async () => {
      const { api, user } = await createUser(server);

      const { token } = await api.refreshSession();

      expect([(await api.getMe()).user, (await createApi(token).getMe()).user]).toEqual([
        user,
        user,
      ]);
    });

    it.each(['signOut', 'deleteMe'])('refuses the token after %s', async (operation) => {
      const { api } = await createUser(server);

      await api[operation]();

      await expect(api.getMe()).rejects.toMatchObject({ kind: 'unauthorized' });
    });
  });

  describe('memberships', () => {
    it('creates one company, with its creator as admin, when the request is repeated', async () => {
      const { api } = await createUser(server);
      const request = { id: randomUUID(), name: 'Test Co', country: 'IT', timeZone: 'Europe/Rome' };

      await api.createCompany(request);
      await api.createCompany(request);

      expect((await api.getMe()).memberships).toMatchObject([
        { company: { ...request, version: 1 }, membership: { role: 'admin', status: 'active' } },
      ]);
    });

    it('accepts an invite code in lower case and without hyphens, twice from one user', async () => {
      const { admin, companyId } = await createCompany(server);
      const invite = await admin.api.createMembership({ companyId, role: 'inspector' });
      const inviteCode = invite.inviteCode.toLowerCase().replaceAll('-', '');
      const { api } = await createUser(server);

      await api.joinCompany({ inviteCode });

      expect(await api.joinCompany({ inviteCode })).toMatchObject({
        membership: { role: 'inspector', inviteCode: null },
      });
    });

    it("revokes a new member's other invite to the same address", async () => {
      const { admin, companyId } = await createCompany(server);
      const { api } = await createUser(server);
      const request = { companyId, role: 'inspector', email: (await api.getMe()).user.email };
      await admin.api.createMembership(request);
      const { inviteCode } = await admin.api.createMembership(request);

      await api.joinCompany({ inviteCode });

      const { memberships } = await admin.api.listMemberships(companyId);
      expect(memberships.map(({ status }) => status)).toEqual(['active', 'active']);
    });

    it('refuses a revoked invite', async () => {
      const { admin, companyId } = await createCompany(server);
      const { id, inviteCode } = await admin.api.createMembership({ companyId, role: 'inspector' });
      await admin.api.deleteMembership(id);
      const { api } = await createUser(server);

      await expect(api.joinCompany({ inviteCode })).rejects.toMatchObject({
        code: 'invalidInviteCode',
      });
    });

    it('lists members and invites to an admin', async () => {
      const { admin, companyId, addMember } = await createCompany(server);
      await addMember('inspector');
      await admin.api.createMembership({ companyId, role: 'admin' });

      const { memberships } = await admin.api.listMemberships(companyId);

      expect(memberships.map(({ status }) => status).sort()).toEqual([
        'active',
        'active',
        'invited',
      ]);
    });

    it('refuses to list members to an inspector', async () => {
      const { companyId, addMember } = await createCompany(server);
      const inspector = await addMember('inspector');

      await expect(inspector.api.listMemberships(companyId)).rejects.toMatchObject({
        code: 'forbidden',
      });
    });

    it('keeps the last admin', async () => {
      const { admin } = await createCompany(server);
      const [{ membership }] = (await admin.api.getMe()).memberships;

      await expect(admin.api.deleteMembership(membership.id)).rejects.toMatchObject({
        status: 409,
        code: 'lastAdmin',
      });
    });

    it("deletes the account of a company's only member", async () => {
      const { admin } = await createCompany(server);

      await admin.api.deleteMe();

      await expect(admin.api.getMe()).rejects.toMatchObject({ kind: 'unauthorized' });
    });

    it('refuses the push and the pull of a removed member as a whole', async () => {
      const { admin, addMember, item } = await setUpItem(server);
      const inspector = await addMember('inspector');
      await admin.api.deleteMembership(inspector.membership.id);

      const refusal = { status: 403, failure: { code: 'membershipInactive' } };
      await expect(inspector.push(buildInspection(item.id))).rejects.toMatchObject(refusal);
      await expect(inspector.pull()).rejects.toMatchObject(refusal);
    });
  });
});
