/* Tokens and components of every page. The values are those of constants/theme.ts. */

/* A browser downloads a font only if the page has a character in its range. */
@font-face { font-family: Lamha; font-display: swap; src: url(/static/inter-400.woff2); }
@font-face { font-family: Lamha; font-display: swap; font-weight: 700; src: url(/static/inter-700.woff2); }
@font-face { font-family: "Lamha Devanagari"; font-display: swap; src: url(/static/devanagari-400.woff2); unicode-range: U+900-97F, U+200C-200D; }
@font-face { font-family: "Lamha Devanagari"; font-display: swap; font-weight: 700; src: url(/static/devanagari-700.woff2); unicode-range: U+900-97F, U+200C-200D; }
@font-face { font-family: "Lamha Nastaliq"; font-display: swap; font-weight: 400 700; src: url(/static/nastaliq-400.woff2); unicode-range: U+600-6FF, U+750-77F, U+FB50-FDFF; }

:root {
  --screen: #f2f2f7; --card: #fff; --chip: #e5e5ea; --text: #1a1a1a; --secondary: #666;
  --control-border: #84848a; --accent: #7a5a00; --star: #b38600;
  --success: #1b6e37; --warning: #8f4e00; --error: #b8231a; --info: #0058c4;
  --emerald: #1a3c34; --gold: #e8b930; --cream: #f0ead6; --ink: #0b0b0b;
  --page-width: 680px; --line-height: 1.5;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --screen: #121212; --card: #1e1e20; --chip: #2e2e31; --text: #fff; --secondary: #a0a0a0;
    --accent: #e8b930; --star: #e8b930;
    --success: #34c759; --warning: #ff9500; --error: #ff7b72; --info: #5ca9ff;
  }
}
:root:lang(ur) { --line-height: 2.3; }

*, ::before, ::after { box-sizing: border-box; }
[hidden] { display: none !important; }
body {
  max-width: var(--page-width); margin: 0 auto; padding: 0 20px;
  background: var(--screen); color: var(--text); overflow-wrap: break-word;
  font: 0.9375rem/var(--line-height) Lamha, "Lamha Devanagari", "Lamha Nastaliq", system-ui, sans-serif;
}
h1, h2, h3, p { margin: 0; }
h1 { font-size: 1.75rem; line-height: calc(var(--line-height) - 0.25); }
h2, h3 { font-size: 1.0625rem; }
a { color: var(--accent); }
img { max-width: 100%; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.site-header { display: flex; align-items: center; justify-content: space-between; gap: 8px; padding-block: 12px; }
.brand { display: flex; align-items: center; gap: 8px; font-size: 1.0625rem; font-weight: 700; }
/* System fonts and one tiny subset, so that the switcher alone downloads no script's whole font. */
@font-face { font-family: "Hindi Name"; font-display: swap; src: url(/static/language-name-hi.woff2); unicode-range: U+900-97F; }
.languages { display: flex; font: 0.8125rem/1 "Hindi Name", system-ui, sans-serif; }
.languages a { display: grid; place-items: center; min-width: 44px; min-height: 44px; padding-inline: 8px; color: var(--secondary); text-decoration: none; }
.languages [aria-current] { color: var(--text); font-weight: 700; box-shadow: inset 0 -2px var(--gold); }
.site-footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px; padding-block: 24px; font-size: 0.8125rem; }
.site-footer a { display: grid; place-items: center; min-height: 44px; color: var(--secondary); }

.stack, .card, .summary-card, .field { display: flex; flex-direction: column; gap: 12px; min-width: 0; }
.row { display: flex; align-items: center; gap: 12px; }
.row.spread { justify-content: space-between; }
.row.wrap { flex-wrap: wrap; }
.card, .summary-card { padding: 20px; border-radius: 18px; background: var(--card); }
.summary-card { --text: #fff; --secondary: var(--cream); --accent: var(--gold); background: var(--emerald); color: var(--text); }
.empty { align-items: center; padding-block: 48px; text-align: center; }
.empty h1 { font-size: 1.375rem; }

.secondary { color: var(--secondary); }
.small { font-size: 0.8125rem; }
.money { font-variant-numeric: tabular-nums; white-space: nowrap; direction: ltr; unicode-bidi: isolate; }
/* Text that a user wrote. Give the element dir="auto". */
.user-text { white-space: pre-wrap; overflow-wrap: anywhere; }
.user-text:dir(rtl) { line-height: 2.3; }
.user-text:dir(ltr) { line-height: 1.5; }
.avatar { display: grid; place-items: center; flex: none; width: 48px; height: 48px; border-radius: 50%; object-fit: cover; background: var(--emerald); color: var(--cream); font-weight: 700; }

.pill, .notice { --tone: var(--secondary); color: var(--tone); background: color-mix(in srgb, var(--tone) 12%, transparent); }
.pill { display: inline-block; width: fit-content; padding: 2px 10px; border-radius: 999px; font-size: 0.75rem; font-weight: 700; }
.notice { padding: 12px 16px; border-radius: 12px; }
.success { --tone: var(--success); }
.warning { --tone: var(--warning); }
.error { --tone: var(--error); }
.info { --tone: var(--info); }

.field { gap: 4px; font-size: 0.8125rem; font-weight: 700; }
.field-error { color: var(--error); font-weight: 400; }
input, select, textarea, button { font: inherit; color: inherit; }
input:not([type="checkbox"], [type="radio"]), select, textarea {
  width: 100%; min-height: 52px; padding: 8px 16px; border: 1px solid var(--control-border); border-radius: 12px;
  background: var(--card); font-size: 1rem; font-weight: 400;
}
[type="checkbox"], [type="radio"] { flex: none; width: 22px; height: 22px; accent-color: var(--gold); }
:is(input, select, textarea)[aria-invalid="true"] { border-color: var(--error); }
.button {
  display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 52px; padding: 4px 24px;
  border: 1px solid var(--control-border); border-radius: 999px; background: none; color: var(--text);
  font-weight: 700; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { transform: scale(0.98); }
.button:disabled { opacity: 0.45; cursor: default; }
.button.primary { border-color: var(--gold); background: var(--gold); color: var(--ink); }
.button.danger { border-color: var(--error); color: var(--error); }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 12px 8px; border-bottom: 1px solid var(--chip); text-align: start; }
th { color: var(--secondary); font-size: 0.8125rem; }

@media print {
  :root { --screen: #fff; }
  .site-header, .site-footer, .button, .no-print { display: none; }
}
