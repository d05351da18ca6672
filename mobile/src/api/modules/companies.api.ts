import type { ApiClient } from '../client';
import type {
  CompanyMembership,
  CreateCompanyRequest,
  CreateMembershipRequest,
  JoinCompanyRequest,
  Membership,
  MembershipList,
  UpdateMembershipRequest,
} from '../types';

export function createCompaniesApi(client: ApiClient) {
  return {
    createCompany: (data: CreateCompanyRequest) =>
      client.requestJson<CompanyMembership>('company', { method: 'POST', url: '/companies', data }),
    joinCompany: (data: JoinCompanyRequest) =>
      client.requestJson<CompanyMembership>('company', {
        method: 'POST',
        url: '/memberships/join',
        data,
      }),
    listMemberships: (companyId: string) =>
      client.requestJson<MembershipList>('memberships', {
        url: '/memberships',
        params: { companyId },
      }),
    createMembership: (data: CreateMembershipRequest) =>
      client.requestJson<Membership>('role', { method: 'POST', url: '/memberships', data }),
    updateMembership: (membershipId: string, data: UpdateMembershipRequest) =>
      client.requestJson<Membership>('role', {
        method: 'PATCH',
        url: `/memberships/${membershipId}`,
        data,
      }),
    deleteMembership: (membershipId: string) =>
      client.requestNoContent({ method: 'DELETE', url: `/memberships/${membershipId}` }),
  };
}
