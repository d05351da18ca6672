import { addCalendarMonths, countDaysBetween } from '@/lib/calendarDate';

import type { ApiSession } from './apiSession';
import type { CompanySeeder } from './companySeeder';
import { FOUNDING_DAYS_AGO } from './demoOrganization';
import type { Product } from './products';
import { passFallSystem, passItem, passKit } from './signedRecords';

type Unit = { id: string };
type Worker = { id: string; unitId: string };
type ItemFields = Partial<Parameters<CompanySeeder['addItem']>[0]>;

/** Registers a company's equipment in the past and gives it a history that ends today. */
export class EquipmentHistory {
  readonly past: CompanySeeder;

  constructor(
    readonly company: CompanySeeder,
    private readonly inspector: ApiSession,
  ) {
    this.past = company.withDaysAgo(FOUNDING_DAYS_AGO);
  }

  /** Returns the inspector's seeder for the day `daysAgo`. */
  getInspectionDay(daysAgo: number): CompanySeeder {
    return this.company.withAuthor(this.inspector).withDaysAgo(daysAgo);
  }

  /** Returns the last two yearly inspection days of something that is next due in `dueInDays`. */
  listInspectionDays(dueInDays: number): CompanySeeder[] {
    const dueOn = this.company.getDate(dueInDays);
    return [-24, -12].map((monthOffset) => {
      const inspectedOn = addCalendarMonths(dueOn, monthOffset);
      return this.getInspectionDay(countDaysBetween(inspectedOn, this.company.getDate()));
    });
  }

  addTaggedItem(product: Product, unit: Unit, fields: ItemFields = {}) {
    const documents = [this.past.addManual()];
    const item = this.past.addItem({ product, unitId: unit.id, documents, ...fields });
    return { ...item, tagUid: this.past.bindTag(item) };
  }

  addInspectedItem(product: Product, unit: Unit, dueInDays: number, fields: ItemFields = {}) {
    const item = this.addTaggedItem(product, unit, fields);
    for (const day of this.listInspectionDays(dueInDays)) passItem(day, item);
    return item;
  }

  addHeldItem(product: Product, worker: Worker, dueInDays: number) {
    const item = this.addInspectedItem(product, { id: worker.unitId }, dueInDays);
    this.past.enqueueMutation('item.assign', item.id, { workerId: worker.id });
    return item;
  }

  addInspectedKit(name: string, code: string, unit: Unit, products: Product[], dueInDays: number) {
    const members = products.map((product) => this.addTaggedItem(product, unit));
    const kit = this.past.addKit({ name, code, unitId: unit.id }, members);
    for (const day of this.listInspectionDays(dueInDays)) passKit(day, kit, members);
    return { ...kit, members, tagUid: this.past.bindTag(kit, 'kit') };
  }

  addInspectedSystem(
    fields: Parameters<CompanySeeder['addFallSystem']>[0],
    products: Product[],
    dueInDays: number,
  ) {
    const documents = [this.past.addManual()];
    const components = products.map((product) =>
      this.past.addItem({ product, unitId: fields.unitId }),
    );
    const system = this.past.addFallSystem({ documents, ...fields }, components);
    for (const day of this.listInspectionDays(dueInDays)) passFallSystem(day, system, components);
    return { ...system, components, tagUid: this.past.bindTag(system, 'fallSystem') };
  }
}
