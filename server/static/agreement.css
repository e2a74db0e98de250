.clauses { gap: 20px; }
.clauses h2 { font-size: 1rem; break-after: avoid; }
.evidence { break-inside: avoid; }
.evidence code { display: block; overflow-wrap: anywhere; line-height: 1.5; }

/* Signatures are dark ink, so their ground stays white in the dark theme. */
.paper { width: 100%; border: 1px solid var(--control-border); border-radius: 12px; background: #fff; }
canvas.paper { max-width: 480px; touch-action: none; cursor: crosshair; background: linear-gradient(#84848a, #84848a) 50% 78% / 86% 1px no-repeat #fff; }
img.paper { max-width: 360px; height: 120px; padding: 16px; object-fit: contain; }

.history { display: grid; gap: 12px; margin: 0; padding: 0; list-style: none; }
.history li { display: grid; padding-inline-start: 12px; border-inline-start: 2px solid var(--gold); }

@media print {
  .history { gap: 4px; }
  .history li { display: flex; align-items: baseline; gap: 12px; }
}
