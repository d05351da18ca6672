import type { Account } from './apiSession';

/** Development and test logins. They sign in with an emailed code, like any other address. */
export const ACCOUNTS = {
  admin: {
    email: 'admin@example.com',
    name: 'Elena Marchetti',
    qualification: 'Health and safety manager',
  },
  manager: { email: 'manager@example.com', name: 'Davide Conti' },
  inspector: {
    email: 'inspector@example.com',
    name: 'Sara Lindqvist',
    firm: 'Lindqvist Height Safety',
    qualification: 'Competent person for PPE (EN 365)',
  },
  secondAdmin: { email: 'harbour@example.com', name: 'Paolo Ferraris' },
} satisfies Record<string, Account>;
