import type { Account, ApiSession } from '../../../demo/apiSession';
import { addHandover, CompanySeeder, failItem, passBatch, PRODUCTS } from '../../harness';
import type { RecordIds } from './routes';

const ADMIN: Account = {
  email: 'maria.antonietta.castelbarco-pindemonte@offshore-maintenance.example.com',
  name: 'Maria Antonietta Castelbarco-Pindemonte della Rovere',
  firm: 'Castelbarco-Pindemonte & Partners Height Safety Consulting Engineers',
  qualification: 'Competent person for the periodic examination of PPE against falls (EN 365)',
};
const MANAGER: Account = {
  email: 'maximilian.wolfeschlegelsteinhausen@offshore-maintenance.example.com',
  name: 'Maximilian Alexander Wolfeschlegelsteinhausen',
};
const PRODUCT = {
  ...PRODUCTS.retractable,
  manufacturer: 'Nordhaken Absturzsicherungssysteme International',
  model: 'Reel Evolution 30 m stainless steel cable with integrated rescue winch',
  serviceLifeYears: 10,
};
const SERIAL_PREFIX = 'NH-2026-RF30-EU-00417-B';
const NOTE =
  'The cable has three broken strands about two metres above the swivel hook, and the housing is cracked beside the carrying handle.';

/** Seeds one record of each kind, with a long text in every field. */
export async function seedLongNameCompany(signIn: (account: Account) => Promise<ApiSession>) {
  const company = await CompanySeeder.create(await signIn(ADMIN), {
    name: 'Consorzio Nazionale Manutenzioni Industriali e Lavori in Quota Società Cooperativa',
  });
  const site = company.addUnit({
    name: 'Northern Adriatic offshore wind farm and service harbour',
  });
  const { id: unitId } = company.addUnit({
    name: 'Turbine blade maintenance and rope access department, night shift',
    parentId: site.id,
  });
  const membership = await company.addMember(await signIn(MANAGER), 'manager', unitId);
  const worker = company.addWorker({
    unitId,
    fullName: 'Oluwaseun Adebayo-Featherstonehaugh de la Cruz Fernández',
    employeeCode: 'EMP-OFFSHORE-2026-000417-NIGHT',
  });

  const addItem = (number: number, firstUseDaysAgo = 30) =>
    company.addItem({
      unitId,
      product: PRODUCT,
      serial: `${SERIAL_PREFIX}-${number}`,
      batchNumber: 'LOT-2026-W47-LINE-03-SHIFT-B-000128',
      firstUseOn: company.getDate(-firstUseDaysAgo),
      notes: NOTE,
    });
  const heldItem = addItem(1001);
  const failedItem = addItem(1002);
  const dueItem = addItem(1003, 355);
  const kit = company.addKit(
    {
      unitId,
      name: 'Nacelle evacuation and casualty rescue kit for two technicians',
      code: 'KIT-EVAC-NACELLE-2026-0004',
    },
    [dueItem, addItem(1004)],
  );
  const fallSystem = company.addFallSystem(
    {
      unitId,
      name: 'Transformer platform perimeter lifeline, north and east walkways',
      locationNote:
        'From the boat landing ladder, along the cable deck, to the helicopter hoist area',
    },
    [addItem(1005, 400)],
  );
  const stock = company.addStock({
    garmentType: 'Flame-retardant antistatic high-visibility winter coverall',
    size: 'XXXL extra long (64–66)',
    quantity: 12_500,
  });
  const handover = addHandover(company, worker, { items: [heldItem], stocks: [stock] });
  const recall = company.addRecord('recall.create', {
    manufacturer: PRODUCT.manufacturer,
    model: PRODUCT.model,
    serialFrom: addItem(2001).serial,
    serialTo: `${SERIAL_PREFIX}-2999`,
    note: NOTE,
  });

  const ids: RecordIds = {
    itemId: heldItem.id,
    kitId: kit.id,
    fallSystemId: fallSystem.id,
    unitId,
    workerId: worker.id,
    stockId: stock.id,
    recallId: recall.id,
    inspectionId: failItem(company, failedItem, NOTE).id,
    batchId: passBatch(company, [heldItem]),
    handoverId: handover.id,
    membershipId: membership.id,
  };
  return { company, ids, worker, stock, failedItem, dueItem };
}
