export { expect } from '@playwright/test';

export { ACCOUNTS } from '../../demo/accounts';
export { CompanySeeder } from '../../demo/companySeeder';
export { UNKNOWN_TAG_UID } from '../../demo/loadDemo';
export { PRODUCTS } from '../../demo/products';
export { SAMPLE_FILES } from '../../demo/sampleFiles';
export * from '../../demo/signedRecords';
export type { Device } from './device';
export { t } from './display';
export { test } from './fixtures';
export { PdfDocument } from './pdfDocument';
