import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { RuleSet } from '@/api/types';

import type { CompanySeeder } from '../../demo/companySeeder';
import type { Backend } from '../../services/backend';
import { SERVER_DIRECTORY } from '../../services/paths';
import { expect } from '../harness';

const ITALY_PATH = path.join(SERVER_DIRECTORY, 'internal/rulesets/defaults/it.1.json');

/** Publishes version 2 of the Italian rules, which allows a harness 6 months, and waits until `company` is offered it. */
export async function publishStricterRuleSet(
  { ruleSetDirectory }: Pick<Backend, 'ruleSetDirectory'>,
  company: CompanySeeder,
): Promise<void> {
  const ruleSet: RuleSet = JSON.parse(await readFile(ITALY_PATH, 'utf8'));
  ruleSet.version = 2;
  ruleSet.rules.push({
    source: 'Example Decree, art. 4',
    edition: null,
    force: 'law',
    categories: ['fullBodyHarness', 'sitHarness'],
    maxIntervalMonths: 6,
    defaultIntervalMonths: null,
    inspector: { en: 'A competent person.', it: 'Una persona competente.' },
    note: null,
  });
  // Renamed into place, so that the server never reads half a file.
  const filePath = path.join(ruleSetDirectory, 'it.2.json');
  await writeFile(`${filePath}.tmp`, JSON.stringify(ruleSet));
  await rename(`${filePath}.tmp`, filePath);
  await expect
    .poll(() => company.getRecord('companies', company.id))
    .toMatchObject({ ruleSets: [{ version: 1 }, { version: 2 }] });
}
