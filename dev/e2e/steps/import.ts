import { t, type Device } from '../harness';
import { matchNameStart } from './account';

/** As Excel saves CSV on Windows: a title, semicolons and windows-1252, with ambiguous dates and two faulty rows. */
export const WINDOWS_REGISTER = Buffer.from(
  [
    'Registro attrezzature;;;;;;;;',
    'Matricola;Marca;Modello;Data di fabbricazione;Ultimo controllo;Esito;Reparto;Assegnato a;Colore',
    '000456;Kestrel;Cima 3;05/2022;11/06/2025;Idoneo;Qualità;Niccolò Ferri;Rosso',
    '000457;Kestrel;Cima 3;05/2022;02/05/2025;Non idoneo;Qualità;;Blu',
    '4.51207E+15;Kestrel;Cima 3;05/2022;;;Qualità;;Blu',
    '000459;Kestrel;Cima 3;05/2022;;Da vedere;Qualità;;Blu',
  ].join('\r\n'),
  'latin1',
);

export async function pickRegister(device: Device, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.press(t('transfer:import.pick.action')),
  ]);
  await chooser.setFiles({ name: 'registro.csv', mimeType: 'text/csv', buffer });
}

export async function answerQuestions(device: Device): Promise<void> {
  await device.press(new RegExp(t('transfer:import.encoding.windows-1252')));
  await device.getButton(matchNameStart(t('transfer:import.encoding.label'))).waitFor();
  await device.press(new RegExp(t('transfer:import.dateOrder.dayFirst')));
  await device.getButton(matchNameStart(t('transfer:import.dateOrder.label'))).waitFor();
  await device.press(matchNameStart(t('transfer:import.fields.category')));
  await device.press(matchNameStart(t('catalog:category.fullBodyHarness')));
}

export async function confirmImport(device: Device, count: number): Promise<void> {
  await device.press(t('transfer:import.preview.action', { count, number: count }));
}
