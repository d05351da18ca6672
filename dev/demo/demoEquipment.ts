import { addCalendarMonths } from '@/lib/calendarDate';

import type { DemoOrganization } from './demoOrganization';
import type { EquipmentHistory } from './equipmentHistory';
import { PRODUCTS } from './products';
import { failItem, passBatch } from './signedRecords';

/** Adds one item in each state, and enough others to fill the lists and the deadline chart. */
export function addDemoItems(history: EquipmentHistory, { units, workers }: DemoOrganization) {
  const { company } = history;
  const { ropeAccess, roofing, store, turbines } = units;
  const expiresOn = company.getDate(-12);
  const manufacturedOn = addCalendarMonths(expiresOn, -120);

  const items = {
    inService: history.addHeldItem(PRODUCTS.harness, workers.giulia, 240),
    available: history.addInspectedItem(PRODUCTS.harness, ropeAccess, 190),
    due: history.addHeldItem(PRODUCTS.lanyard, workers.giulia, 9),
    overdue: history.addHeldItem(PRODUCTS.retractable, workers.andrei, -16),
    expired: history.addInspectedItem(PRODUCTS.helmet, roofing, 80, { manufacturedOn, expiresOn }),
    outOfService: history.addInspectedItem(PRODUCTS.harness, ropeAccess, 40),
    fallArrest: history.addHeldItem(PRODUCTS.energyAbsorber, workers.luca, 130),
    recalled: history.addInspectedItem(PRODUCTS.ascender, store, 160, { serial: 'AS-2214' }),
    retired: history.addInspectedItem(PRODUCTS.rope, ropeAccess, 20),
    garment: history.addHeldItem(PRODUCTS.highVisibilityJacket, workers.marco, 210),
    neverInspected: company.withDaysAgo(5).addItem({ product: PRODUCTS.pulley, unitId: store.id }),
  };

  const failureNote = 'Cut of about 8 mm in the edge of the left leg strap';
  failItem(history.getInspectionDay(3), items.outOfService, failureNote);
  company.withDaysAgo(1).enqueueMutation('item.quarantine', items.fallArrest.id, {
    reason: 'fallArrest',
    note: 'Slip on the warehouse roof; the absorber opened in part',
  });
  company.withDaysAgo(45).enqueueMutation('item.retire', items.retired.id, {
    reason: 'damage',
    note: 'Sheath worn through at 22 m',
  });
  company.withDaysAgo(120).enqueueMutation('item.service', items.overdue.id, {
    reason: 'manufacturerService',
    note: 'Brake and cable checked',
  });
  for (const daysAgo of [90, 60, 30, 8]) {
    company.withDaysAgo(daysAgo).enqueueMutation('item.service', items.garment.id, {
      reason: 'wash',
    });
  }
  company.enqueueMutation('item.update', items.garment.id, { washLimit: 25 }, 1);
  const recall = company.withDaysAgo(6).addRecord('recall.create', {
    manufacturer: PRODUCTS.ascender.manufacturer,
    model: PRODUCTS.ascender.model,
    serialFrom: 'AS-2200',
    serialTo: 'AS-2350',
    note: 'The cam rivet can work loose. Return to the manufacturer.',
  });

  history.addHeldItem(PRODUCTS.harness, workers.luca, 130);
  history.addHeldItem(PRODUCTS.helmet, workers.amina, 24);
  history.addHeldItem(PRODUCTS.harness, workers.chiara, 55);
  history.addHeldItem(PRODUCTS.guidedArrester, workers.chiara, -4);
  history.addInspectedItem(PRODUCTS.tripod, store, 100);
  history.addInspectedItem(PRODUCTS.respirator, turbines, 70);
  const connectors = Array.from({ length: 8 }, () =>
    history.addTaggedItem(PRODUCTS.connector, store),
  );
  const batchId = passBatch(history.getInspectionDay(21), connectors);

  return { items, connectors, batchId, recall };
}

export function addDemoKits(history: EquipmentHistory, { units, workers }: DemoOrganization) {
  const { harness, sitHarness, helmet, descender, connector, rope, sling, pulley } = PRODUCTS;
  const { ropeAccess, roofing, store, turbines } = units;
  const ropeProducts = [sitHarness, helmet, descender, connector, rope];
  const towerProducts = [harness, PRODUCTS.guidedArrester, helmet];

  const kits = {
    inService: history.addInspectedKit('Rope access kit 1', 'RA-01', ropeAccess, ropeProducts, 270),
    due: history.addInspectedKit('Tower climbing kit', 'TC-01', turbines, towerProducts, 18),
    available: history.addInspectedKit('Rescue kit', 'RS-01', store, [rope, pulley, sling], 150),
    outOfService: history.addInspectedKit('Roof kit', 'RF-01', roofing, [harness, sling], 95),
    empty: history.past.addKit({ name: 'Spare bag', code: 'SP-01', unitId: store.id }),
  };

  history.past.enqueueMutation('kit.assign', kits.inService.id, { workerId: workers.marco.id });
  history.past.enqueueMutation('kit.assign', kits.due.id, { workerId: workers.tomas.id });
  failItem(history.getInspectionDay(10), kits.outOfService.members[1]!, 'Cut through the edge');
  return kits;
}

export function addDemoSystems(history: EquipmentHistory, { units }: DemoOrganization) {
  const { anchor, horizontalLine, verticalLine, rail } = PRODUCTS;

  const systems = {
    due: history.addInspectedSystem(
      {
        name: 'Warehouse roof lifeline',
        kind: 'horizontalLifeline',
        unitId: units.depot.id,
        locationNote: 'Along the ridge. Access by the caged ladder on the east wall.',
      },
      [anchor, anchor, anchor, horizontalLine],
      10,
    ),
    inService: history.addInspectedSystem(
      {
        name: 'Loading bay rail',
        kind: 'rigidRail',
        unitId: units.depot.id,
        locationNote: 'Above bays 1 to 3',
      },
      [rail],
      200,
    ),
    overdue: history.addInspectedSystem(
      {
        name: 'Turbine 4 ladder line',
        kind: 'verticalLifeline',
        unitId: units.northRidge.id,
        locationNote: 'Inside the tower, from the base to the yaw deck',
      },
      [anchor, verticalLine],
      -27,
    ),
    outOfService: history.addInspectedSystem(
      { name: 'Turbine 2 nacelle anchor', kind: 'anchorPoint', unitId: units.northRidge.id },
      [anchor],
      120,
    ),
  };

  history.getInspectionDay(14).enqueueMutation('fallSystem.quarantine', systems.outOfService.id, {
    reason: 'damage',
    note: 'Corrosion around the base plate bolts',
  });
  return systems;
}
