:root { color-scheme: light dark; --page: #fff; --panel: #f5f5f5; --text: #333; --secondary: #666; --outline: #8a8f94; --accent: #1565c0; --on-accent: #fff; --error: #c62828; }
@media (prefers-color-scheme: dark) {
  :root { --page: #121218; --panel: #1e1e28; --text: #ececf1; --secondary: #a8a8b3; --accent: #90caf9; --on-accent: #0d0d1a; --error: #ff8a80; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 1.0625rem/1.6 system-ui, sans-serif; overflow-wrap: break-word; }
header, main, footer { padding: 1.5rem max(1.25rem, 50% - 20rem); }
header { padding-top: 0.75rem; background: linear-gradient(135deg, #0d0d1a, #1a1a2e 55%, #24408e); color: #fff; }
header a { padding: 0.625rem 0; color: inherit; }
header p { margin: 0; color: #d5d9e8; }
.bar { display: flex; align-items: center; justify-content: space-between; }
.brand { font-size: 1.25rem; font-weight: 800; }
h1 { margin: 1.5rem 0 0.5rem; font-size: 2rem; line-height: 1.15; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.25rem; line-height: 1.3; }
h2:first-child { margin-top: 0; }
p, ul { margin: 0 0 0.75rem; }
ul { padding-left: 1.25rem; }
li { margin-bottom: 0.375rem; }
a { color: var(--accent); }
.panel { padding: 1.25rem; border-radius: 0.75rem; background: var(--panel); }
label { display: block; margin-bottom: 0.25rem; font-weight: 600; }
input, button { width: 100%; min-height: 3rem; margin-bottom: 0.75rem; padding: 0.5rem 0.875rem; border-radius: 0.5rem; font: inherit; }
input { border: 1px solid var(--outline); background: var(--page); color: inherit; }
button { border: 0; background: var(--accent); color: var(--on-accent); font-weight: 600; cursor: pointer; }
button:active { opacity: 0.8; }
button.destructive { background: var(--error); }
.error { color: var(--error); font-weight: 600; }
footer { background: var(--panel); color: var(--secondary); font-size: 0.9375rem; }
nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; }
nav a { padding: 0.625rem 0; }
