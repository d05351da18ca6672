import fc from 'fast-check';

import { parsePastedSerials } from './pastedSerials';

describe('parsePastedSerials', () => {
  it.each([
    ['a column with blank lines', 'K-01\r\n\r\n K-02 \r\n'],
    ['a spreadsheet row', 'K-01\tK-02'],
    ['commas and a trailing separator', 'K-01, K-02;'],
    ['spaces', 'K-01  K-02'],
    ['bullets', '• K-01\n- K-02'],
    ['a numbered list', '1. K-01\n2) K-02'],
    ['quotes', '"K-01",“K-02”'],
    ['spreadsheet text markers', '="K-01"\n\'K-02'],
    ['invisible characters', '\ufeffK-01\u00a0\n\u200bK-02'],
    ['a heading', 'Serial numbers:\nK-01\nK-02'],
    ['an Italian heading', 'N° di serie\nK-01\nK-02'],
    ['a label on each line', 'S/N: K-01\nS/N K-02'],
    ['a table with a serial heading', 'Model\tSerial no.\tYear\nOval\tK-01\t2026\n\tK-02\t2026'],
    ['a CSV file with a serial heading', 'matricola;modello\nK-01;Oval\nK-02;Oval'],
  ])('reads %s', (_, text) => {
    expect(parsePastedSerials(text)).toEqual({ serials: ['K-01', 'K-02'] });
  });

  it.each(['16 C 2368951 124', '1234 5678', 'SN 00412', '000123', '1.5-22'])(
    'keeps the serial %s whole',
    (serial) => {
      expect(parsePastedSerials(serial)).toEqual({ serials: [serial] });
    },
  );

  it('reads a grid whose cells are all serials', () => {
    expect(parsePastedSerials('K-01\tK-02\nK-03\tK-04').serials).toHaveLength(4);
  });

  it.each([
    ['severalColumns', 'Oval\tK-01\nOval\tK-02'],
    ['severalColumns', 'Oval;K-01\nOval;K-02'],
    ['empty', ' \n,;\n--'],
    ['tooMany', 'K-1\n'.repeat(1001)],
    ['tooMany', 'K-1,'.repeat(1001)],
  ])('refuses text as %s', (error, text) => {
    expect(parsePastedSerials(text)).toEqual({ error });
  });

  it('never throws, and gives no blank serial', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\n\t ,;"'K1.•-]*$/));
    fc.assert(
      fc.property(text, (pastedText) =>
        (parsePastedSerials(pastedText).serials ?? []).every((serial) => serial.trim() !== ''),
      ),
      { numRuns: 2000 },
    );
  });
});
