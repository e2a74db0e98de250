import { lightColors as colors } from "@/constants/theme";

// With `line-height: normal`, each line is as tall as its fonts need, which Nastaliq depends on.
export const PRINT_STYLES = `
@page {
  size: A4; margin: 14mm;
  @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 8pt Inter; color: ${colors.secondary}; }
}
* { box-sizing: border-box; margin: 0; }
body {
  color: ${colors.text};
  font: 10pt/normal Inter, Devanagari, Nastaliq, sans-serif;
  font-synthesis: none;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header {
  display: flex; align-items: center; gap: 12pt; padding: 16pt 18pt; border-radius: 12pt;
  background: ${colors.emerald}; color: ${colors.cream};
}
header img { width: 52pt; height: 52pt; border-radius: 8pt; object-fit: contain; background: ${colors.white}; }
header .issuer { flex: 1; }
header .issuer strong { font-size: 15pt; color: ${colors.white}; }
header .document { max-width: 45%; text-align: end; }
h1 { font-size: 15pt; color: ${colors.gold}; }
h2 { margin-bottom: 4pt; font-size: 9pt; color: ${colors.accent}; break-after: avoid; }
main > * { margin-top: 16pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 6pt 8pt; text-align: start; vertical-align: middle; }
th { background: ${colors.screen}; color: ${colors.secondary}; font-size: 9pt; }
td { border-bottom: 0.5pt solid ${colors.divider}; }
tr, .panel, .totals, .unbroken { break-inside: avoid; }
.numeric { text-align: end; white-space: nowrap; }
.nowrap, .figure { white-space: nowrap; }
.figure { font-variant-numeric: tabular-nums; }
.user-text { white-space: pre-wrap; }
.secondary { color: ${colors.secondary}; font-size: 9pt; }
.footnote { break-before: avoid; }
.large { font-size: 14pt; font-weight: 700; }
.amount { font-size: 24pt; font-weight: 700; }
.columns { display: flex; align-items: flex-start; gap: 18pt; }
.columns > * { flex: 1; }
.tiles { display: flex; flex-wrap: wrap; gap: 8pt; }
.tiles > * { flex: 1 1 22%; }
.panel { padding: 12pt 14pt; border-radius: 10pt; background: ${colors.screen}; }
.signature { display: block; max-width: 100%; height: 54pt; margin-block: 6pt; object-fit: contain; }
.totals { width: 55%; margin-inline-start: auto; }
.columns .totals { width: 100%; }
.panel .totals td { padding-inline: 0; }
.totals td { padding-block: 3pt; border: 0; }
.totals .total td { padding-top: 6pt; border-top: 1pt solid ${colors.text}; font-size: 12pt; font-weight: 700; }
`;
