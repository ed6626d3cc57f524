:root {
  color-scheme: light dark;
  --background: light-dark(#f5f5f7, #111214);
  --surface: light-dark(#ffffff, #1d1f23);
  --text: light-dark(#191919, #f2f2f3);
  --muted: light-dark(#5f6368, #a9adb4);
  --border: light-dark(#dcdde1, #363940);
  --accent: light-dark(#0b5cd5, #82b1ff);
  --on-accent: light-dark(#ffffff, #0b1b33);
}

* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.2; overflow-wrap: anywhere; }
h2 { margin: 24px 0 8px; font-size: 18px; }
a { color: var(--accent); }
main { max-width: 1040px; margin: 0 auto; padding: 20px 16px 48px; }

.banner { padding: 8px 16px; background: #ffe8a3; color: #4a3600; font-size: 13px; text-align: center; }
.header { display: flex; gap: 20px; align-items: center; padding: 0 16px; background: var(--surface); border-bottom: 1px solid var(--border); }
.header a { padding: 14px 0; color: var(--text); text-decoration: none; }
.brand { margin-right: auto; padding: 12px 0; font-size: 20px; font-weight: 700; letter-spacing: -0.02em; }
.panel { margin-bottom: 16px; padding: 20px; background: var(--surface); border: 1px solid var(--border); border-radius: 16px; }
.narrow { max-width: 440px; margin-inline: auto; }
.muted { color: var(--muted); font-size: 14px; }
.price { font-size: 20px; font-weight: 700; }
.chip { padding: 2px 10px; border: 1px solid var(--border); border-radius: 12px; font-size: 13px; white-space: nowrap; }

.permissions { margin: 16px 0; padding: 0; list-style: none; }
.permissions li { display: flex; padding: 9px 0; border-top: 1px solid var(--border); font-size: 15px; }
.permissions li::before { content: '✓'; margin-right: 10px; color: var(--accent); font-weight: 700; }

label { display: block; font-size: 14px; font-weight: 600; }
input:not([type='checkbox']) { width: 100%; min-height: 48px; margin: 4px 0; padding: 0 14px; background: none; border: 1px solid var(--muted); border-radius: 10px; color: inherit; font: inherit; font-size: 16px; font-weight: 400; }
input[type='checkbox'] { width: 20px; height: 20px; margin: 12px 8px 12px 0; vertical-align: middle; }
button { min-height: 48px; padding: 0 20px; background: none; border: 1px solid var(--accent); border-radius: 24px; color: var(--accent); font: inherit; font-weight: 600; cursor: pointer; }
button.primary { background: var(--accent); color: var(--on-accent); }
button:active { opacity: 0.7; }
.stack { display: grid; gap: 10px; margin-top: 16px; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; align-items: end; margin-top: 12px; }

.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(150px, 1fr)); gap: 20px 16px; margin: 16px 0; }
.grid a { color: inherit; font-size: 14px; text-decoration: none; overflow-wrap: anywhere; }
.photo { display: block; width: 100%; aspect-ratio: 5 / 7; margin-bottom: 8px; object-fit: contain; background: var(--border); border-radius: 12px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(280px, 100%), 1fr)); gap: 24px; align-items: start; }
.photos { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }

table { width: 100%; border-collapse: collapse; font-size: 15px; }
th, td { padding: 8px 0; border-top: 1px solid var(--border); text-align: left; font-weight: 400; }
th { color: var(--muted); }
td:last-child { padding-left: 16px; text-align: right; font-variant-numeric: tabular-nums; }
iframe { width: 100%; height: 240px; background: #ffffff; border: 1px solid var(--border); border-radius: 12px; }
