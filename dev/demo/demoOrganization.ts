import type { CompanySeeder } from './companySeeder';

/** How long ago the demo companies began to use Holdfast. */
export const FOUNDING_DAYS_AGO = 800;

export type DemoOrganization = ReturnType<typeof addDemoOrganization>;

export function addDemoOrganization(company: CompanySeeder) {
  const past = company.withDaysAgo(FOUNDING_DAYS_AGO);

  const depot = past.addUnit({ name: 'Verona depot' });
  const windFarm = past.addUnit({ name: 'Monte Alto wind farm' });
  const turbines = past.addUnit({ name: 'Turbine maintenance', parentId: windFarm.id });
  const units = {
    depot,
    ropeAccess: past.addUnit({ name: 'Rope access', parentId: depot.id }),
    roofing: past.addUnit({ name: 'Roofing', parentId: depot.id }),
    store: past.addUnit({ name: 'Equipment store', parentId: depot.id, kind: 'area' }),
    windFarm,
    turbines,
    northRidge: past.addUnit({ name: 'North ridge', parentId: turbines.id, kind: 'area' }),
    empty: past.addUnit({ name: 'Training centre' }),
  };

  const addWorker = (fullName: string, unit: { id: string }, active = true) =>
    past.addWorker({ fullName, unitId: unit.id, active });
  const workers = {
    marco: addWorker('Marco Bellini', units.ropeAccess),
    giulia: addWorker('Giulia Romano', units.ropeAccess),
    andrei: addWorker('Andrei Popescu', units.ropeAccess),
    luca: addWorker('Luca De Santis', units.roofing),
    amina: addWorker('Amina El Idrissi', units.roofing),
    tomas: addWorker('Tomáš Novák', units.turbines),
    chiara: addWorker('Chiara Maria Castelfranco-Villanova', units.turbines),
    newStarter: addWorker('Samuel Okafor', units.ropeAccess),
    inactive: addWorker('Franco Greco', units.roofing, false),
  };

  return { units, workers };
}
