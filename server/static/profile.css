/* The public profile page and the client's pages under it. */

.hero { overflow: hidden; }
.hero .cover { width: calc(100% + 40px); max-width: none; aspect-ratio: 2; max-height: 240px; margin: -20px -20px -44px; object-fit: cover; }
.hero .avatar { width: 80px; height: 80px; margin-bottom: 4px; border: 3px solid var(--emerald); background: var(--cream); color: var(--emerald); font-size: 1.5rem; }
.link-page .hero h1 { font-size: 1.75rem; }
.hero .stars { color: var(--gold); }
.figures { display: flex; flex-wrap: wrap; gap: 8px 28px; margin: 0; }
.figures div { display: flex; flex-direction: column-reverse; margin-top: 12px; }
.figures dt { color: var(--secondary); font-size: 0.8125rem; }
.figures dd { margin: 0; font-size: 1.0625rem; font-weight: 700; line-height: 1.5; }

.section-title { margin-top: 12px; }
.card > :is(p, ul):empty { display: none; }
.tags { display: flex; flex-wrap: wrap; gap: 8px; margin: 0; padding: 0; list-style: none; }
.tags li { padding: 4px 12px; border-radius: 999px; background: var(--chip); font-size: 0.8125rem; overflow-wrap: anywhere; }
.gallery { display: grid; grid-template-columns: repeat(3, 1fr); gap: 4px; border-radius: 18px; overflow: hidden; }
.gallery img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; background: var(--chip); }
.inclusions { margin: 0; padding-inline-start: 20px; overflow-wrap: anywhere; }
.inclusions ::marker { color: var(--star); }
.stars { color: var(--star); white-space: nowrap; }
.divided > :not(:first-child, .button) { padding-top: 12px; border-top: 1px solid var(--chip); }

.action-bar.single-row .primary { flex: 2 1 auto; }
html:has(.single-row) { padding-bottom: 80px; }

.columns { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
input.code { font-size: 1.375rem; letter-spacing: 0.4em; text-align: center; }
.text-link { display: grid; place-items: center; min-height: 44px; font-weight: 700; text-decoration: none; }

.card.booking { gap: 4px; }
.booking > :is(.notice, .button, blockquote) { margin: 8px 0 0; }
.booking .text-link { align-self: start; }
.booking blockquote { padding-inline-start: 12px; border-inline-start: 2px solid var(--gold); }
.document { color: inherit; text-decoration: none; }
.document .pill { flex: none; }

.star-input { display: flex; gap: 4px; }
.star-input label { position: relative; display: grid; place-items: center; width: 48px; height: 48px; color: var(--star); font-size: 2.25rem; font-weight: 400; line-height: 1; }
.star-input label::before { content: "☆"; }
.star-input label:is(:has(:checked), :has(~ label :checked))::before { content: "★"; }
.star-input label:has(:focus-visible) { outline: 2px solid var(--accent); }
.star-input input { position: absolute; width: 100%; height: 100%; margin: 0; opacity: 0; cursor: pointer; }
