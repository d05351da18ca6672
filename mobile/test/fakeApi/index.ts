export { createApiError } from './errors';
export { createFakeServer, TEST_USER_EMAIL, type FakeServer } from './fakeServer';
export { seedTestCompany, signInPhone, type CompanySeed } from './signedInPhone';
