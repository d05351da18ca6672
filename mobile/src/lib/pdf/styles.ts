import { BRAND_MARK } from '@/constants/brandMark';
import { colors } from '@/constants/tokens';

/** System fonts only: the print engine loads no asset. */
export const PDF_STYLES = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0; color: ${colors.textPrimary}; overflow-wrap: anywhere;
    font: 9.5pt/1.35 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  }
  h1, h2, h3, p, figure { margin: 0; }
  h1 { font-size: 18pt; line-height: 1.15; letter-spacing: -0.5pt; }
  h2 { margin: 14pt 0 5pt; font-size: 11.5pt; break-after: avoid; }
  h3 { margin: 9pt 0 3pt; font-size: 9.5pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr, figure, .keep { break-inside: avoid; }
  th, td { padding: 3pt 6pt; text-align: left; vertical-align: top; }
  .page > thead > tr > td, .page > tbody > tr > td { padding: 0; }
  .page > tbody > tr { break-inside: auto; }
  .page > thead .running { padding-bottom: 12pt; }
  .symbol {
    flex: none; fill: none; stroke: currentColor; stroke-width: ${BRAND_MARK.stroke.strokeWidth};
    stroke-linecap: round; stroke-linejoin: round;
  }
  .running, .masthead { display: flex; justify-content: space-between; gap: 16pt; }
  .running { align-items: center; gap: 10pt; font-size: 7.5pt; color: ${colors.textSecondary}; }
  .running > b { display: flex; align-items: center; gap: 2pt; font-size: 9.5pt; color: ${colors.textPrimary}; }
  .running .symbol { width: 13pt; height: 13pt; }
  .running > * { flex: none; }
  .running > .subject { flex: 1; }
  .subtitle { margin-top: 3pt; font-size: 11pt; font-weight: 600; line-height: 1.25; }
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
  .facts {
    display: flex; flex-wrap: wrap; padding: 3pt 0;
    border: 0.5pt solid ${colors.track}; border-radius: 5pt;
  }
  .banner + .facts { margin-top: 10pt; }
  .facts > div { width: 25%; padding: 3pt 2pt 3pt 7pt; break-inside: avoid; }
  .facts > .double { width: 50%; }
  .facts > .wide { width: 100%; }
  .grid th { background: ${colors.surfaceMuted}; }
  .grid td { border-bottom: 0.5pt solid ${colors.track}; }
  .grid tr.failed { background: ${colors.dangerTint}; }
  .banner {
    display: flex; align-items: center; gap: 16pt; padding: 10pt 14pt;
    border: 1pt solid; border-radius: 7pt; break-inside: avoid;
  }
  .banner > .symbol { width: 26pt; height: 26pt; margin-right: -6pt; }
  .banner > div { flex: 1; }
  .banner > .aside { flex: none; text-align: right; color: ${colors.textPrimary}; }
  .banner strong { font-size: 16pt; line-height: 1.2; }
  .banner.success { background: ${colors.successTint}; }
  .banner.danger { background: ${colors.dangerTint}; }
  .member > h2 { display: flex; gap: 16pt; margin-top: 12pt; padding-top: 5pt; border-top: 1pt solid; }
  .member > h2 > span { flex: 1; }
  .member .grid td { padding-top: 2pt; padding-bottom: 2pt; }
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
