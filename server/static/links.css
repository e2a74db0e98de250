/* The link pages of quotations and agreements. */

.issuer { padding-block: 16px; }
.issuer-text { flex: 1; min-width: 0; }
.issuer-name { font-size: 1.0625rem; font-weight: 700; line-height: 1.3; }
.verified-mark { width: 14px; height: 14px; }
.verified-mark circle { fill: var(--accent); }
.verified-mark path { fill: none; stroke: var(--screen); stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }

.language-menu { position: relative; flex: none; }
.language-menu summary {
  display: flex; align-items: center; gap: 8px; height: 44px; padding-inline: 14px; border-radius: 999px;
  background: var(--chip); font-size: 0.8125rem; font-weight: 700; list-style: none; cursor: pointer;
}
.language-menu summary::-webkit-details-marker { display: none; }
.language-menu summary::after { content: ""; width: 7px; height: 7px; border: solid; border-width: 0 1.5px 1.5px 0; transform: translateY(-2px) rotate(45deg); }
.language-menu .languages {
  position: absolute; z-index: 1; top: 52px; inset-inline-end: 0; flex-direction: column; min-width: 132px;
  border-radius: 12px; overflow: hidden; background: var(--card); box-shadow: 0 4px 12px rgb(0 0 0 / 22%);
  font-family: inherit; font-size: 1rem;
}
.language-menu .languages [aria-current] { background: var(--chip); box-shadow: none; }
@media (max-width: 359px) {
  .issuer { gap: 8px; }
  .issuer-name { font-size: 0.9375rem; }
}

.link-page .summary-card { gap: 4px; }
.link-page h1 { font-size: 1.375rem; }
.eyebrow { color: var(--accent); font-size: 0.8125rem; font-weight: 700; }
.card-heading { color: var(--secondary); font-size: 0.8125rem; }
.notice strong { display: block; }
.notice p { color: var(--text); }
.emblem { width: 96px; height: 96px; border: 8px solid var(--chip); border-radius: 50%; background: var(--emerald); }
.emblem path { fill: none; stroke: var(--gold); stroke-width: 2; stroke-linecap: round; }
.text-button { min-width: 44px; min-height: 44px; border: 0; background: none; color: var(--accent); font-weight: 700; cursor: pointer; }

/* Keeps the answers in view, unless the keyboard or a landscape screen leaves too little height. */
.action-bar {
  position: fixed; inset: auto 0 0; display: flex; flex-wrap: wrap; gap: 8px;
  padding: 12px max(20px, (100vw - var(--page-width)) / 2 + 20px) calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--chip); background: var(--card);
}
.action-bar .button { flex: 1 1 auto; padding-inline: 12px; }
.action-bar .primary { flex-basis: 100%; }
html:has(.action-bar) { padding-bottom: 140px; scroll-padding-bottom: 160px; }
@media (max-height: 480px) {
  .action-bar { position: static; padding: 0; border: 0; background: none; }
  html:has(.action-bar) { padding-bottom: 0; }
}

@media print {
  html:has(.action-bar) { padding-bottom: 0; }
  .link-page { print-color-adjust: exact; }
  .link-page .card { padding: 8px 20px; }
  .action-bar, .text-button { display: none; }
}
