import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type {
  CollectionName,
  CompanyMembership,
  CreateCompanyRequest,
  CreateMembershipRequest,
  EventPage,
  HistoryEvent,
  InspectionDetail,
  JoinCompanyRequest,
  Me,
  Membership,
  PullResponse,
  PushRequest,
  PushResponse,
  Session,
  SyncRecords,
  UpdateProfileRequest,
  User,
} from '@/api/types';

import type { Inbox } from '../services/inbox';

export interface ApiEndpoint {
  apiUrl: string;
  inbox: Inbox;
}

export type Account = { email: string } & UpdateProfileRequest;

interface RequestOptions {
  token?: string;
  /** Sent as JSON, unless it is a form. */
  body?: object;
}

async function sendRequest(
  method: string,
  url: string,
  { token, body }: RequestOptions,
): Promise<Response> {
  const isForm = body instanceof FormData;
  const response = await fetch(url, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && !isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** A signed-in user of the public API. Every method rejects on a status other than 2xx. */
export class ApiSession {
  private constructor(
    private readonly apiUrl: string,
    readonly token: string,
    readonly user: User,
  ) {}

  /** Signs in with an emailed code, as the app does, and saves the account's profile fields. */
  static async signIn(
    { apiUrl, inbox }: ApiEndpoint,
    { email, ...profile }: Account,
  ): Promise<ApiSession> {
    await sendRequest('POST', `${apiUrl}/auth/request-code`, { body: { email } });
    const code = await inbox.takeSignInCode(email);
    const response = await sendRequest('POST', `${apiUrl}/auth/verify`, { body: { email, code } });
    const { token, user }: Session = await response.json();
    await sendRequest('PATCH', `${apiUrl}/me`, { token, body: profile });
    return new ApiSession(apiUrl, token, { ...user, ...profile });
  }

  sendRequest(method: string, pathname: string, body?: object): Promise<Response> {
    return sendRequest(method, this.apiUrl + pathname, { token: this.token, body });
  }

  async fetchJson<T>(method: string, pathname: string, body?: object): Promise<T> {
    return (await this.sendRequest(method, pathname, body)).json();
  }

  getMe(): Promise<Me> {
    return this.fetchJson('GET', '/me');
  }

  createCompany(request: CreateCompanyRequest): Promise<CompanyMembership> {
    return this.fetchJson('POST', '/companies', request);
  }

  createInvite(request: CreateMembershipRequest): Promise<Membership> {
    return this.fetchJson('POST', '/memberships', request);
  }

  joinCompany(request: JoinCompanyRequest): Promise<CompanyMembership> {
    return this.fetchJson('POST', '/memberships/join', request);
  }

  pushMutations(request: PushRequest): Promise<PushResponse> {
    return this.fetchJson('POST', '/sync/push', request);
  }

  async uploadFile(companyId: string, fileRef: string, filePath: string): Promise<void> {
    const form = new FormData();
    form.append('companyId', companyId);
    form.append('id', fileRef);
    form.append('file', new Blob([await readFile(filePath)]), path.basename(filePath));
    await this.fetchJson('POST', '/files', form);
  }

  async downloadFile(fileRef: string): Promise<Buffer> {
    const response = await this.sendRequest('GET', `/files/${fileRef}`);
    return Buffer.from(await response.arrayBuffer());
  }

  getInspection(inspectionId: string): Promise<InspectionDetail> {
    return this.fetchJson('GET', `/inspections/${inspectionId}`);
  }

  /** Pulls the company from the beginning and returns one collection's current records. */
  async listRecords<Name extends CollectionName>(
    companyId: string,
    collection: Name,
  ): Promise<SyncRecords[Name][number][]> {
    const recordsById = new Map<string, SyncRecords[Name][number]>();
    const query = new URLSearchParams({ companyId });
    for (;;) {
      const page = await this.fetchJson<PullResponse>('GET', `/sync?${query}`);
      for (const record of page.records[collection]) recordsById.set(record.id, record);
      for (const { id } of page.removals) recordsById.delete(id);
      if (!page.hasMore) return [...recordsById.values()];
      query.set('since', page.cursor);
    }
  }

  /** Returns the events of one target, or of the whole company, newest first. */
  async listEvents(companyId: string, targetId?: string): Promise<HistoryEvent[]> {
    const events: HistoryEvent[] = [];
    const query = new URLSearchParams({ companyId, ...(targetId && { targetId }) });
    for (;;) {
      const page = await this.fetchJson<EventPage>('GET', `/events?${query}`);
      events.push(...page.events);
      if (!page.nextCursor) return events;
      query.set('cursor', page.nextCursor);
    }
  }
}
