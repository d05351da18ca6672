import { colors } from '@/constants/tokens';

/** System fonts only: the print engine loads no asset. */
export const PDF_STYLES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0; color: ${colors.textPrimary}; overflow-wrap: anywhere;
    font: 9.5pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  }
  h1, h2, h3, p, figure { margin: 0; }
  h1 { font-size: 20pt; line-height: 1.15; letter-spacing: -0.5pt; }
  h2 { margin: 14pt 0 5pt; font-size: 11.5pt; break-after: avoid; }
  h3 { margin: 9pt 0 3pt; font-size: 9.5pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, figure, .keep { break-inside: avoid; }
  th, td { padding: 3.5pt 6pt; text-align: left; vertical-align: top; }
  .page > thead > tr > td, .page > tbody > tr > td { padding: 0; }
  .page > tbody > tr { break-inside: auto; }
  .page > thead .running { padding-bottom: 8pt; }
  .running, .masthead { display: flex; justify-content: space-between; gap: 16pt; }
  .running { font-size: 7.5pt; color: ${colors.textSecondary}; }
  .running > :last-child { flex: none; }
  .masthead { padding-bottom: 9pt; margin-bottom: 10pt; border-bottom: 1.5pt solid; }
  .masthead > div { flex: 3; }
  .masthead > .company { flex: 2; text-align: right; }
  .label, th {
    font-size: 7.5pt; font-weight: 600; letter-spacing: 0.3pt; text-transform: uppercase;
    color: ${colors.textSecondary};
  }
  .secondary { color: ${colors.textSecondary}; }
  .note { white-space: pre-wrap; }
  .success { color: ${colors.success}; }
  .danger { color: ${colors.danger}; }
  .facts { display: flex; flex-wrap: wrap; }
  .facts > div { width: 25%; padding: 3pt 8pt 3pt 0; break-inside: avoid; }
  .facts > .wide { width: 100%; }
  .grid th { background: ${colors.surfaceMuted}; }
  .grid td { border-bottom: 0.5pt solid ${colors.track}; }
  .grid tr.failed { background: ${colors.dangerTint}; }
  .banner {
    display: flex; align-items: center; gap: 16pt; padding: 10pt 14pt;
    border: 1pt solid; border-radius: 7pt; break-inside: avoid;
  }
  .banner > div { flex: 1; }
  .banner > .aside { flex: none; text-align: right; color: ${colors.textPrimary}; }
  .banner strong { font-size: 16pt; line-height: 1.2; }
  .banner.success { background: ${colors.successTint}; }
  .banner.danger { background: ${colors.dangerTint}; }
  .photos figure { display: inline-block; width: 33.3%; padding: 4pt 6pt 4pt 0; vertical-align: top; }
  .photos img { width: 100%; height: 44mm; object-fit: contain; background: ${colors.surfaceMuted}; }
  .signature {
    display: flex; align-items: flex-end; gap: 20pt; margin-top: 14pt; padding: 10pt 14pt;
    border: 0.5pt solid ${colors.borderControl}; border-radius: 7pt; break-inside: avoid;
  }
  .signature > div { flex: 1; }
  .signature img { display: block; height: 20mm; max-width: 100%; object-fit: contain; }
  .signature > figure { width: 62mm; }
  .signature figcaption { margin-top: 3pt; padding-top: 3pt; border-top: 0.5pt solid; }
`;
