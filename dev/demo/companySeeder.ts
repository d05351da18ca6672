import { randomUUID } from 'node:crypto';

import type {
  AttachedDocument,
  CollectionName,
  Company,
  CreateCompanyRequest,
  CreateMembershipRequest,
  HistoryEvent,
  Membership,
  Mutation,
  MutationPayload,
  MutationType,
  Role,
  TargetType,
} from '@/api/types';
import {
  addCalendarDays,
  addCalendarMonths,
  getCalendarDateInZone,
  type CalendarDate,
} from '@/lib/calendarDate';
import { findBuiltInCategory } from '@/lib/categories';

import type { ApiSession } from './apiSession';
import { PRODUCTS, type Product } from './products';
import { SAMPLE_FILES } from './sampleFiles';
import { SeedQueue } from './seedQueue';

/** The fields that a record was created with, and its id. */
export type Seeded<Type extends MutationType> = MutationPayload<Type> & { id: string };

/** The fields of a new record in a unit; every other field has a valid default. */
type Draft<Type extends MutationType> = Partial<MutationPayload<Type>> & { unitId: string };

export const DEFAULT_TIME_ZONE = 'Europe/Rome';

/**
 * Builds a company through the public API. The `add` and `enqueue` methods only queue their
 * changes and return at once; `flush` sends them.
 */
export class CompanySeeder {
  private constructor(
    readonly record: Company,
    readonly author: ApiSession,
    private readonly queue: SeedQueue,
    private readonly daysAgo: number,
  ) {}

  static async create(
    admin: ApiSession,
    fields: Partial<CreateCompanyRequest> & { name: string },
  ): Promise<CompanySeeder> {
    const defaults = { id: randomUUID(), country: 'IT', timeZone: DEFAULT_TIME_ZONE };
    const { company } = await admin.createCompany({ ...defaults, ...fields });
    return new CompanySeeder(company, admin, new SeedQueue(company.id), 0);
  }

  get id(): string {
    return this.record.id;
  }

  /** Returns a seeder on the same queue whose changes are made by `author`. */
  withAuthor(author: ApiSession): CompanySeeder {
    return new CompanySeeder(this.record, author, this.queue, this.daysAgo);
  }

  /** Returns a seeder on the same queue whose changes happened `daysAgo` days before today. */
  withDaysAgo(daysAgo: number): CompanySeeder {
    return new CompanySeeder(this.record, this.author, this.queue, daysAgo);
  }

  /** Returns this seeder's date in the company's time zone, moved by `dayOffset` days. */
  getDate(dayOffset = 0): CalendarDate {
    const today = getCalendarDateInZone(new Date(), this.record.timeZone);
    return addCalendarDays(today, dayOffset - this.daysAgo);
  }

  /** Returns the current instant, or a working hour of this seeder's date if that is in the past. */
  getInstant(): string {
    if (this.daysAgo === 0) return new Date().toISOString();
    const minuteOffset = (this.daysAgo * 37) % 180;
    const startTime = Date.parse(`${this.getDate()}T09:00:00Z`) + minuteOffset * 60_000;
    // The sequence number keeps one day's events in the order of their mutations.
    return new Date(startTime + this.queue.getNextNumber()).toISOString();
  }

  flush(): Promise<void> {
    return this.queue.flush();
  }

  /** Queues any mutation. An update or a delete needs the record's `baseVersion`. */
  enqueueMutation<Type extends MutationType>(
    type: Type,
    recordId: string,
    payload: MutationPayload<Type>,
    baseVersion?: number,
  ): void {
    const envelope = { id: randomUUID(), recordId, baseVersion, occurredAt: this.getInstant() };
    // The signature ties `payload` to `type`, which TypeScript cannot carry into the union.
    this.queue.addMutation(this.author, { ...envelope, type, payload } as Mutation);
  }

  /** Queues a `.create` mutation under a new id. */
  addRecord<Type extends MutationType & `${string}.create`>(
    type: Type,
    payload: MutationPayload<Type>,
  ): Seeded<Type> {
    const id = randomUUID();
    this.enqueueMutation(type, id, payload);
    return { ...payload, id };
  }

  /** Queues an upload and returns its file reference. */
  addFile(filePath: string): string {
    return this.queue.addFile(this.author, filePath);
  }

  addManual(): AttachedDocument {
    return { name: 'User manual', fileRef: this.addFile(SAMPLE_FILES.manual) };
  }

  /** Without a `kind`, a unit is a site, or a department if it has a parent. */
  addUnit(fields: Partial<MutationPayload<'unit.create'>> = {}): Seeded<'unit.create'> {
    const kind = fields.parentId ? 'department' : 'site';
    return this.addRecord('unit.create', { name: 'Main site', kind, ...fields });
  }

  addWorker(fields: Draft<'worker.create'>): Seeded<'worker.create'> {
    const employeeCode = `E-${formatNumber(this.queue.getNextNumber())}`;
    return this.addRecord('worker.create', { fullName: 'Marco Bellini', employeeCode, ...fields });
  }

  /** By default: a harness, first used 30 days ago and in service. */
  addItem({
    product = PRODUCTS.harness,
    ...fields
  }: Draft<'item.create'> & { product?: Product }): Seeded<'item.create'> {
    const { serialPrefix, ...productFields } = product;
    const firstUseOn = fields.firstUseOn ?? this.getDate(-30);
    const earliestUseOn = [firstUseOn, fields.priorInspectedOn ?? firstUseOn].sort()[0]!;
    const manufacturedOn = fields.manufacturedOn ?? addCalendarMonths(earliestUseOn, -3);
    const serviceLifeMonths = 12 * (product.serviceLifeYears ?? 0);
    return this.addRecord('item.create', {
      ...productFields,
      type: findBuiltInCategory(product.category)?.itemType ?? 'ppe',
      serial: `${serialPrefix}-${formatNumber(this.queue.getNextNumber())}`,
      manufacturedOn,
      firstUseOn,
      expiresOn: serviceLifeMonths ? addCalendarMonths(manufacturedOn, serviceLifeMonths) : null,
      intervalMonths: 12,
      ...fields,
    });
  }

  addKit(fields: Draft<'kit.create'>, members: { id: string }[] = []): Seeded<'kit.create'> {
    const kit = this.addRecord('kit.create', { name: 'Rope access kit', ...fields });
    for (const { id } of members) this.enqueueMutation('kit.addMember', kit.id, { itemId: id });
    return kit;
  }

  addFallSystem(
    fields: Draft<'fallSystem.create'>,
    components: { id: string }[] = [],
  ): Seeded<'fallSystem.create'> {
    const system = this.addRecord('fallSystem.create', {
      name: 'Roof lifeline',
      kind: 'horizontalLifeline',
      installedOn: this.getDate(-30),
      intervalMonths: 12,
      ...fields,
    });
    for (const { id } of components) {
      this.enqueueMutation('fallSystem.addComponent', system.id, { itemId: id });
    }
    return system;
  }

  addStock(
    fields: Partial<MutationPayload<'workwearStock.create'>> = {},
  ): Seeded<'workwearStock.create'> {
    const defaults = { garmentType: 'Shirt', size: 'M', quantity: 5 };
    return this.addRecord('workwearStock.create', { ...defaults, ...fields });
  }

  issueWorkwear(
    worker: { id: string },
    stock: { id: string },
    quantity: number,
  ): Seeded<'workwearIssue.create'> {
    const payload = { workerId: worker.id, stockId: stock.id, quantity, issuedOn: this.getDate() };
    return this.addRecord('workwearIssue.create', payload);
  }

  /** Binds a new seven-byte tag and returns its UID. */
  bindTag(target: { id: string }, targetType: TargetType = 'item'): string {
    const tagUid = `04${target.id.replaceAll('-', '').slice(-12)}`.toUpperCase();
    this.enqueueMutation('tag.bind', target.id, { targetType, tagUid });
    return tagUid;
  }

  /** Flushes, creates an invite and returns its code. The author must be an admin. */
  async createInviteCode(request: Omit<CreateMembershipRequest, 'companyId'>): Promise<string> {
    await this.flush();
    const { inviteCode } = await this.author.createInvite({ companyId: this.id, ...request });
    if (!inviteCode) throw new Error('POST /memberships answered without an inviteCode');
    return inviteCode;
  }

  /** Invites `member` and joins with the code. A manager needs the `unitId` of a branch. */
  async addMember(member: ApiSession, role: Role, unitId?: string): Promise<Membership> {
    const inviteCode = await this.createInviteCode({ role, unitId });
    return (await member.joinCompany({ inviteCode })).membership;
  }

  /** Flushes, and returns the records that the server shows to the author. */
  async listRecords<Name extends CollectionName>(collection: Name) {
    await this.flush();
    return this.author.listRecords(this.id, collection);
  }

  async getRecord<Name extends CollectionName>(collection: Name, id: string) {
    return (await this.listRecords(collection)).find((record) => record.id === id);
  }

  /** Flushes, and returns the events of one target or of the whole company, newest first. */
  async listEvents(targetId?: string): Promise<HistoryEvent[]> {
    await this.flush();
    return this.author.listEvents(this.id, targetId);
  }
}

function formatNumber(value: number): string {
  return String(value).padStart(4, '0');
}
