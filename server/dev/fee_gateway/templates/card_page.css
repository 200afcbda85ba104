* { box-sizing: border-box; margin: 0; }
body { background: #f6f6fb; color: #1b1a33; font: 15px/1.4 Inter, system-ui, sans-serif; }
main, form { display: grid; gap: 16px; }
main { max-width: 420px; margin: auto; padding: 20px; }
header { display: flex; align-items: center; justify-content: space-between; }
header strong { color: #4338a8; font-size: 18px; }
header span { padding: 3px 8px; border-radius: 6px; background: #ffe9c7; color: #6b4200; font-size: 12px; font-weight: 600; }
h1 { font-size: 20px; letter-spacing: -0.3px; }
p, small { color: #5b5a72; }
.card { display: grid; gap: 20px; padding: 20px; border-radius: 16px; background: linear-gradient(135deg, #241d6b, #5b4fd1); color: #fff; }
.chip { width: 40px; height: 30px; border-radius: 6px; background: linear-gradient(135deg, #f5e1a4, #c9a24b); }
output { font: min(5.8vw, 23px) ui-monospace, monospace; }
dl { display: grid; grid-template-columns: 1fr auto auto; gap: 24px; }
dt { font-size: 11px; text-transform: uppercase; }
fieldset { overflow: hidden; padding: 0; border: 1px solid #dcdbe8; border-radius: 12px; background: #fff; }
label { display: flex; align-items: center; gap: 12px; padding: 11px 14px; cursor: pointer; }
label + label { border-top: 1px solid #dcdbe8; }
label:has(:checked) { background: #efedff; }
label b { display: block; font-weight: 600; }
input { flex: none; width: 20px; height: 20px; accent-color: #4338a8; }
button { position: sticky; bottom: 12px; min-height: 48px; border: 0; border-radius: 10px; background: #4338a8; color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
.footnote { font-size: 12px; text-align: center; }
