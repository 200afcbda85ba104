:root { --accent: #22201d; --muted: #645f58; --border: #e4e0d9; --surface: #f7f5f1; }
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
body { color: #22201d; background: #fff; font: 16px/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
main, section, form { display: grid; gap: 12px; align-content: start; }
main { max-width: 960px; margin: 0 auto; padding: 20px 16px 32px; gap: 16px; }
main.narrow { max-width: 560px; }
header { border-bottom: 1px solid var(--border); text-align: center; }
header a { display: inline-block; padding: 12px; font: 700 22px Georgia, serif; text-decoration: none; }
footer { padding: 20px 16px; border-top: 1px solid var(--border); color: var(--muted); font-size: 14px; text-align: center; }
footer a { display: inline-block; padding: 12px; }
h1 { font: 400 28px/1.15 Georgia, serif; }
h2 { font-size: 17px; }
a { color: var(--accent); }
ul { list-style: none; }
img { display: block; width: 100%; aspect-ratio: 1; border-radius: 6px; background: var(--surface); }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 6px 16px; font-size: 15px; }
dt { color: var(--muted); }
dd { text-align: right; }
input, button { width: 100%; height: 48px; border-radius: 6px; font: inherit; }
input { padding: 0 12px; border: 1px solid #918b82; }
button { border: 0; color: #fff; background: var(--accent); font-weight: 600; cursor: pointer; }
button:active { opacity: 0.8; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

.banner { padding: 6px 16px; color: #fff; background: var(--accent); font-size: 13px; text-align: center; }
.muted { color: var(--muted); font-size: 14px; }
.brand { color: var(--accent); font-size: 13px; font-weight: 600; letter-spacing: 0.06em; text-transform: uppercase; }
.price { font-size: 20px; }
.total { color: inherit; font-size: 18px; font-weight: 700; }
.panel { padding: 16px; border-radius: 8px; background: var(--surface); }
.notice { padding: 12px 16px; border-radius: 6px; color: #8a2112; background: #fcebe7; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr)); gap: 20px 40px; align-items: start; }
.options { display: flex; flex-wrap: wrap; gap: 8px; }
.options a { padding: 11px 14px; border: 1px solid var(--border); border-radius: 6px; color: inherit; font-size: 14px; text-decoration: none; }
.options a[aria-current] { border-color: var(--accent); color: #fff; background: var(--accent); }
.products { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(200px, 45%), 1fr)); gap: 20px 12px; font-size: 14px; }
.products a { color: inherit; text-decoration: none; }
.products img { margin-bottom: 8px; }
.buy { grid-template-columns: 72px 1fr; }
.lines { display: grid; gap: 12px; padding-bottom: 12px; border-bottom: 1px solid var(--border); }
.lines li { display: grid; grid-template-columns: 56px 1fr max-content; gap: 12px; align-items: center; }
.field label { display: block; margin-bottom: 4px; font-size: 14px; }
.field-pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
