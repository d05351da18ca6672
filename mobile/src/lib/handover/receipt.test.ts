import { renderReceipt } from './receipt';

const LINE = { category: null, serial: null, kitName: null, size: null, expiresOn: null };

function render(snapshotFields) {
  const handover = {
    id: 'handover-1',
    issuedOn: '2027-01-11',
    signedAt: '2027-01-10T23:30:00.000Z',
    snapshot: {
      language: 'en',
      company: { name: 'Test Co', address: null, timeZone: 'Europe/Rome' },
      workerName: 'Marta Conti',
      employeeCode: 'E-17',
      unitName: 'Depot',
      issuerName: 'Sam Rivera',
      statement: 'I have received the items listed.',
      lines: [{ ...LINE, type: 'workwear', name: 'Shirt', size: 'M', quantity: 2 }],
      ...snapshotFields,
    },
  };
  return renderReceipt(handover, 'data:image/png;base64,AAAA');
}

describe('renderReceipt', () => {
  test.each(['Test Co', 'Marta Conti', 'E-17', 'Sam Rivera', 'base64,AAAA'])(
    'prints %s',
    (expectedText) => {
      expect(render({})).toContain(expectedText);
    },
  );

  test('prints the type, model, serial and expiry of an item', () => {
    const item = { type: 'item', name: 'Altura Summit', serial: 'H-1', expiresOn: '2033-04-01' };

    const receipt = render({
      lines: [{ ...LINE, ...item, category: 'fullBodyHarness', quantity: 1 }],
    });

    expect(receipt).toMatch(/Altura Summit.*harness.*H-1.*1 Apr 2033/is);
  });

  test("prints the time of signing in the company's time zone", () => {
    expect(render({})).toMatch(/11 Jan 2027.{1,4}00:30 \(Europe\/Rome\)/);
  });

  test('prints the declaration as it was worded at signing', () => {
    expect(render({ statement: 'An earlier wording.' })).toContain('An earlier wording.');
  });

  test('uses the language in which it was signed', () => {
    expect(render({ language: 'it' })).toContain('Verbale di consegna');
  });

  test('prints markup in a name as text', () => {
    expect(render({ workerName: '<img src=x>' })).not.toContain('<img src=x>');
  });
});
