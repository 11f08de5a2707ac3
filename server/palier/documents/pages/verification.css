:root { color-scheme: light dark; --background: #fff; --card: #f2f6fc; --text: #171717; --muted: #5b6472; --accent: #204079; --border: rgba(32, 64, 121, 0.18); --success: #126b33; --danger: #b91c1c; }
@media (prefers-color-scheme: dark) {
  :root { --background: #000; --card: #0b1426; --text: #fff; --muted: #a3acba; --accent: #8faedf; --border: rgba(95, 127, 184, 0.35); --success: #4ade80; --danger: #fb7185; }
}
body { margin: 0; color: var(--text); background: var(--background); font: 16px/1.5 system-ui, sans-serif; }
main { max-width: 560px; margin: 0 auto; padding: 24px 16px 48px; }
h1 { margin: 0; font-size: 26px; font-weight: 800; line-height: 1.2; }
h2 { margin: 0; font-size: 17px; font-weight: 800; }
p, dt { color: var(--muted); }
dt { margin-top: 10px; font-size: 13px; }
dl, dd { margin: 0; overflow-wrap: anywhere; }
a { display: inline-block; padding: 12px 0; color: var(--accent); font-weight: 700; }
section, pre { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
section { margin-bottom: 24px; padding-bottom: 4px; }
pre, code { font-size: 13px; white-space: pre-wrap; overflow-wrap: anywhere; }
.brand { margin: 0 0 20px; color: var(--accent); font-size: 20px; font-weight: 800; }
.button { position: relative; display: block; padding: 14px; border-radius: 26px; color: #fff; background: linear-gradient(#2b4f8e, #204079); font-weight: 700; text-align: center; }
.button:focus-within { outline: 3px solid var(--accent); outline-offset: 2px; }
.button:active { opacity: 0.86; }
.button input { position: absolute; inset: 0; width: 100%; opacity: 0; cursor: pointer; }
#result[class] { padding: 14px 16px; border: 2px solid; border-radius: 16px; font-weight: 700; }
#result.match { color: var(--success); }
#result.mismatch, #result.failure { color: var(--danger); }
#result.match::before { content: "✓ "; }
#result.mismatch::before { content: "✕ "; }
