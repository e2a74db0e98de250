.summary-card h1 { overflow-wrap: anywhere; }
.grand-total { font-size: min(2rem, 9vw); font-weight: 700; line-height: 1.3; }
.grand-total .money, .lines dt .money { white-space: normal; }
.fine-print { padding-inline: 20px; }

.events { margin: 0; padding: 0; list-style: none; }
.events li { position: relative; padding-inline-start: 24px; break-inside: avoid; }
.events li:not(:last-child) { padding-bottom: 16px; }
.events li::before, .events li:not(:last-child)::after { content: ""; position: absolute; }
.events li::before { inset-inline-start: 0; top: calc(0.5lh - 5px); width: 10px; height: 10px; background: var(--gold); transform: rotate(45deg); }
.events li:not(:last-child)::after { inset-inline-start: 4px; inset-block: calc(0.5lh + 10px) calc(10px - 0.5lh); width: 2px; background: var(--chip); }

.lines { display: flex; flex-direction: column; gap: 12px; margin: 0; }
.lines > div { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: flex-end; gap: 0 16px; break-inside: avoid; }
.lines dt { flex: 1 1 40%; min-width: 0; }
.lines dd { margin: 0; }
.totals { gap: 8px; padding-top: 12px; border-top: 1px solid var(--chip); break-inside: avoid; }
.total { font-size: 1.0625rem; font-weight: 700; }
