import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const printMock = jest.mocked(printToFileAsync);
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  printMock.mockReset().mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
});
afterEach(() => jest.useRealTimers());

test('printToPdf sets A4 margins by option on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createPdfPrinter().printToPdf('<p>Report</p>');

  expect(printMock).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('printToPdf sets A4 margins by CSS, and a fixed text size, on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createPdfPrinter().printToPdf('<p>Report</p>');

  expect(printMock).toHaveBeenCalledWith({
    html: expect.stringContaining('@page { size: A4; margin: 14mm; }'),
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('printToPdf does not start a job while another is running', async () => {
  printMock.mockImplementationOnce(createPendingPromise);
  const printer = createPdfPrinter();

  void printer.printToPdf('first');
  void printer.printToPdf('second');
  await jest.advanceTimersByTimeAsync(1000);

  expect(printMock).toHaveBeenCalledTimes(1);
});

test('printToPdf rejects a hung job and then runs the next', async () => {
  printMock.mockImplementationOnce(createPendingPromise);
  const printer = createPdfPrinter();

  const results = Promise.allSettled([printer.printToPdf('first'), printer.printToPdf('second')]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
