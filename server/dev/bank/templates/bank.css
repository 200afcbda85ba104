* { box-sizing: border-box; margin: 0; }
body { background: #f4f5f8; color: #1b2333; font: 16px/1.45 system-ui, sans-serif; }
header { display: flex; align-items: center; gap: 10px; padding: 18px max(20px, 50% - 220px); background: var(--brand); color: #fff; }
header svg { flex: none; width: 24px; fill: currentColor; }
header strong { flex: 1; font: 700 19px/1.2 Georgia, serif; }
header span { padding: 2px 10px; border: 1px solid #fff8; border-radius: 99px; font-size: 12px; }
main { max-width: 480px; margin: auto; padding: 24px 20px; }
h1 { margin-bottom: 8px; font: 700 24px/1.2 Georgia, serif; }
h2 { margin: 22px 0 8px; font-size: 13px; letter-spacing: 0.05em; text-transform: uppercase; }
p, h2, small { color: #555e70; }
ul { padding: 0 16px; border: 1px solid #dde0e8; border-radius: 10px; background: #fff; }
li { display: flex; align-items: center; justify-content: space-between; gap: 12px; padding: 12px 0; }
li + li { border-top: 1px solid #dde0e8; }
b { font-weight: 600; }
small { display: block; font-size: 14px; }
button { min-height: 48px; padding: 0 20px; border: 1.5px solid var(--brand); border-radius: 24px; background: var(--brand); color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
button.secondary { background: none; color: var(--brand); }
a { color: var(--brand); }
.decision { display: grid; gap: 10px; margin-top: 24px; }
.footnote { margin-top: 16px; font-size: 13px; text-align: center; }
