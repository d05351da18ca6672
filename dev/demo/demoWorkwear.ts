import type { CompanySeeder } from './companySeeder';
import type { DemoOrganization } from './demoOrganization';
import type { EquipmentHistory } from './equipmentHistory';
import { PRODUCTS } from './products';
import { addHandover } from './signedRecords';

function addStocks(company: CompanySeeder) {
  const addStock = (garmentType: string, size: string, quantity: number) =>
    company.addStock({ garmentType, size, quantity, lowStockLevel: 4 });

  addStock('Polo shirt', 'S', 12);
  addStock('Polo shirt', 'XL', 8);
  addStock('Work trousers', '48', 9);
  addStock('Safety boots', '42', 7);
  return {
    shirtM: addStock('Polo shirt', 'M', 20),
    shirtL: addStock('Polo shirt', 'L', 16),
    trousers: addStock('Work trousers', '50', 10),
    low: addStock('Safety boots', '43', 4),
    empty: addStock('Winter jacket', 'L', 1),
  };
}

/** Adds stock at every level, issues in every state, and one signed handover. */
export function addDemoWorkwear(history: EquipmentHistory, { units, workers }: DemoOrganization) {
  const { company } = history;
  const stocks = addStocks(history.past);

  const issueDay = company.withDaysAgo(280);
  const issues = {
    issued: issueDay.issueWorkwear(workers.marco, stocks.shirtL, 3),
    returned: issueDay.issueWorkwear(workers.marco, stocks.trousers, 1),
    dismissed: issueDay.issueWorkwear(workers.marco, stocks.low, 1),
    partlyReturned: issueDay.issueWorkwear(workers.giulia, stocks.shirtM, 3),
  };
  issueDay.issueWorkwear(workers.tomas, stocks.empty, 1);

  const returnDay = company.withDaysAgo(70);
  returnDay.enqueueMutation('workwearIssue.return', issues.returned.id, { quantity: 1 });
  returnDay.enqueueMutation('workwearIssue.return', issues.partlyReturned.id, { quantity: 1 });
  returnDay.enqueueMutation('workwearIssue.dismiss', issues.dismissed.id, {
    quantity: 1,
    reason: 'Sole worn through',
  });
  returnDay.enqueueMutation('workwearStock.adjust', stocks.shirtM.id, {
    quantityDelta: 10,
    reason: 'receive',
    note: 'Delivery note 4471',
  });

  const handover = addHandover(company.withDaysAgo(12), workers.andrei, {
    items: [history.addInspectedItem(PRODUCTS.helmet, units.ropeAccess, 300)],
    stocks: [stocks.shirtM, stocks.trousers, stocks.low],
  });

  return { stocks, issues, handover };
}
