.staff-sign-in { max-width: 440px; padding-block: 12vh 24px; }

.console { display: grid; grid-template-columns: 240px minmax(0, 1fr); max-width: none; min-height: 100vh; padding: 0; }
.console main { width: 100%; max-width: 1080px; gap: 16px; padding: 32px; }

.sidebar { --accent: var(--gold); display: flex; flex-direction: column; gap: 24px; padding: 24px 16px; background: var(--emerald); color: var(--cream); }
.sidebar .brand, .sidebar form { padding-inline: 12px; }
.sidebar nav { display: flex; flex-direction: column; gap: 4px; }
.sidebar nav a { display: flex; align-items: center; justify-content: space-between; gap: 8px; min-height: 44px; padding-inline: 12px; border-radius: 12px; color: inherit; font-weight: 700; text-decoration: none; }
.sidebar nav a:is(:hover, [aria-current]) { background: rgb(255 255 255 / 12%); color: #fff; }
.count { min-width: 24px; padding: 2px 6px; border-radius: 999px; background: var(--gold); color: var(--ink); font-size: 0.75rem; text-align: center; }
.sign-out { min-height: 44px; padding: 0; border: 0; background: none; color: var(--gold); font-weight: 700; cursor: pointer; }

.filters { gap: 8px; }
.filters a { display: grid; place-items: center; min-height: 44px; padding-inline: 20px; border-radius: 999px; background: var(--chip); color: var(--text); font-weight: 700; text-decoration: none; }
.filters [aria-current] { background: var(--text); color: var(--screen); }

.rows { margin: 0; padding: 0; border-radius: 18px; background: var(--card); list-style: none; overflow: hidden; }
.rows li + li { border-top: 1px solid var(--chip); }
.rows a { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 16px; min-height: 60px; padding: 12px 20px; color: inherit; text-decoration: none; outline-offset: -2px; }
.rows a:hover { background: color-mix(in srgb, var(--text) 3%, transparent); }
.rows time { min-width: 84px; text-align: end; }
.row-text { display: flex; flex: 1 1 200px; flex-direction: column; min-width: 0; }

.columns { display: grid; grid-template-columns: minmax(0, 3fr) minmax(0, 2fr); gap: 16px; align-items: start; }
.document, .thumbnail { border-radius: 12px; }
.thumbnail { max-height: 200px; }
td { overflow-wrap: anywhere; }
fieldset { margin: 0; padding: 0; border: 0; }
legend { padding: 0 0 8px; }
fieldset label { min-height: 32px; }

@media (max-width: 860px) {
  .console { grid-template: auto 1fr / minmax(0, 1fr); }
  .console main { padding: 20px; }
  .sidebar { gap: 8px; padding: 16px 8px 4px; }
  .sidebar nav { flex-flow: row wrap; }
  .columns { grid-template-columns: minmax(0, 1fr); }
}
