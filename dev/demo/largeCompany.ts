import type { UnitKind } from '@/api/types';

import type { CompanySeeder, Seeded } from './companySeeder';
import { PRODUCTS } from './products';
import { SeededRandom } from './seededRandom';
import { failItem, passItem } from './signedRecords';

const FIRST_NAMES = ['Anna', 'Bruno', 'Carla', 'Dmitri', 'Élise', 'Farid', 'Greta', 'Hugo', 'Inès'];
const LAST_NAMES = ['Rossi', 'Müller', 'Novák', 'Silva', "O'Brien", 'Haddad', 'Bianchi', 'Kowal'];
const GARMENT_TYPES = ['Polo shirt', 'Work trousers', 'Winter jacket', 'Coverall', 'Fleece'];
const GARMENT_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'];
const ITEMS_PER_KIT = 5;
const ITEMS_PER_FALL_SYSTEM = 200;
const PRODUCT_LIST = Object.values(PRODUCTS);

type Unit = Seeded<'unit.create'>;
type Worker = Seeded<'worker.create'>;
type TaggedItem = Seeded<'item.create'> & { tagUid: string };

export interface LargeCompanySize {
  itemCount?: number;
  unitCount?: number;
  workerCount?: number;
  workwearIssueCount?: number;
  /** The same seed and counts give the same records, apart from their ids and tag UIDs. */
  seed?: number;
}

/** Adds a tree of three levels: a twentieth are sites, a fifth departments, the rest areas. */
function addUnits(company: CompanySeeder, random: SeededRandom, unitCount: number): Unit[] {
  const addLevel = (count: number, kind: UnitKind, label: string, parents?: Unit[]) =>
    Array.from({ length: count }, (_, index) =>
      company.addUnit({
        name: `${label} ${index + 1}`,
        kind,
        parentId: parents && random.pickElement(parents).id,
      }),
    );
  const sites = addLevel(Math.ceil(unitCount / 20), 'site', 'Site');
  const departments = addLevel(Math.floor(unitCount / 5), 'department', 'Department', sites);
  const areaCount = unitCount - sites.length - departments.length;
  const areas = addLevel(areaCount, 'area', 'Area', departments.length ? departments : sites);
  return [...sites, ...departments, ...areas];
}

/** Adds a tagged item whose due date lies between a month ago and a year ahead. */
function addItem(company: CompanySeeder, random: SeededRandom, unit: Unit): TaggedItem {
  const item = company.addItem({
    product: random.pickElement(PRODUCT_LIST),
    unitId: unit.id,
    firstUseOn: company.getDate(-random.getInteger(400, 1600)),
    priorInspectedOn: company.getDate(-random.getInteger(1, 395)),
    documents: [company.addManual()],
    notes: random.getBoolean(0.1) ? 'Keep in the dry store between jobs.' : null,
  });
  return { ...item, tagUid: company.bindTag(item) };
}

function addItemHistory(
  company: CompanySeeder,
  random: SeededRandom,
  item: TaggedItem,
  workers: Worker[],
): void {
  const recentDay = company.withDaysAgo(random.getInteger(1, 300));
  if (random.getBoolean(0.02)) {
    failItem(recentDay, item, 'Worn beyond the limit in the manual');
  } else if (random.getBoolean(0.02)) {
    recentDay.enqueueMutation('item.retire', item.id, { reason: 'endOfLife' });
  } else if (random.getBoolean(0.4)) {
    // An item that has just passed is never overdue, so the assignment cannot be refused.
    passItem(recentDay, item);
    if (workers.length > 0 && random.getBoolean(0.8)) {
      recentDay.enqueueMutation('item.assign', item.id, {
        workerId: random.pickElement(workers).id,
      });
    }
  }
}

function addWorkwear(
  company: CompanySeeder,
  random: SeededRandom,
  workers: Worker[],
  issueCount: number,
) {
  const stocks = GARMENT_TYPES.flatMap((garmentType) =>
    GARMENT_SIZES.map((size) =>
      company.addStock({ garmentType, size, quantity: 3 * issueCount, lowStockLevel: 10 }),
    ),
  );
  for (let index = 0; index < issueCount; index += 1) {
    const quantity = random.getInteger(1, 3);
    const issue = company
      .withDaysAgo(random.getInteger(1, 1500))
      .issueWorkwear(random.pickElement(workers), random.pickElement(stocks), quantity);
    if (random.getBoolean(0.3)) {
      const type = random.getBoolean(0.5) ? 'workwearIssue.return' : 'workwearIssue.dismiss';
      company.enqueueMutation(type, issue.id, { quantity, reason: 'End of season' });
    }
  }
  return stocks;
}

/**
 * Fills `company` for a benchmark and flushes it. Items cover every status; a tenth are in kits,
 * and about a third are held by a worker.
 */
export async function fillLargeCompany(company: CompanySeeder, size: LargeCompanySize) {
  const { itemCount = 0, unitCount = 50, workerCount = 200, workwearIssueCount = 0 } = size;
  const random = new SeededRandom(size.seed ?? 1);

  const units = addUnits(company, random, unitCount);
  const workers = Array.from({ length: workerCount }, () =>
    company.addWorker({
      fullName: `${random.pickElement(FIRST_NAMES)} ${random.pickElement(LAST_NAMES)}`,
      unitId: random.pickElement(units).id,
    }),
  );
  const items = Array.from({ length: itemCount }, () =>
    addItem(company, random, random.pickElement(units)),
  );

  const kitCount = Math.floor(itemCount / 10 / ITEMS_PER_KIT);
  const kits = Array.from({ length: kitCount }, (_, index) =>
    company.addKit(
      { name: `Kit ${index + 1}`, unitId: random.pickElement(units).id },
      items.slice(index * ITEMS_PER_KIT, (index + 1) * ITEMS_PER_KIT),
    ),
  );
  for (const item of items.slice(kitCount * ITEMS_PER_KIT)) {
    addItemHistory(company, random, item, workers);
  }

  const systemCount = Math.floor(itemCount / ITEMS_PER_FALL_SYSTEM);
  const systems = Array.from({ length: systemCount }, (_, index) =>
    company.addFallSystem({
      name: `Lifeline ${index + 1}`,
      unitId: random.pickElement(units).id,
      installedOn: company.getDate(-random.getInteger(1, 395)),
    }),
  );
  const stocks = addWorkwear(company, random, workers, workwearIssueCount);

  await company.flush();
  return { units, workers, items, kits, systems, stocks };
}
