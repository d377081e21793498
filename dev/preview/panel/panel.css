:root {
  color-scheme: light dark;
  --page: light-dark(#e9ebe8, #101211);
  --surface: light-dark(#ffffff, #1c1f1d);
  --control: light-dark(#f3f5f2, #292d2a);
  --border: light-dark(#d0d5cf, #3c423d);
  --text: light-dark(#1b211c, #e8ece8);
  --muted: light-dark(#59635b, #a3ada5);
  --accent: light-dark(#1d6b3c, #7fd09b);
  --notice: light-dark(#8a4b00, #f2b866);
  accent-color: var(--accent);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
  padding: 16px;
}

iframe {
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: 844px;
  border: 8px solid light-dark(#1b211c, #3c423d);
  border-radius: 28px;
  background: var(--surface);
}

.panel {
  display: grid;
  flex: 1 1 560px;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) 320px;
  gap: 12px;
  max-width: 740px;
  height: 860px;
}

h1 {
  grid-column: 1 / -1;
  font-size: 18px;
}

h2 {
  font-size: 14px;
}

.column,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.column {
  overflow-y: auto;
}

section {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
}

.row,
.field,
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
}

.field {
  justify-content: space-between;
  overflow-wrap: anywhere;
}

.grid {
  display: grid;
  grid-template-columns: auto auto;
  gap: 8px;
}

button,
select,
textarea,
input[type='search'] {
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

input[type='search'] {
  flex: 1;
  min-width: 0;
}

select {
  width: 190px;
}

textarea {
  width: 100%;
  resize: vertical;
}

button:enabled:hover {
  border-color: var(--accent);
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
}

output {
  flex: none;
  font:
    600 16px ui-monospace,
    monospace;
  user-select: all;
}

.hint,
.notice {
  display: block;
  color: var(--muted);
  font-size: 12px;
}

.notice {
  color: var(--notice);
}

.samples {
  flex: 1;
  margin: 0 -6px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.samples button {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 5px;
  border-color: transparent;
  background: none;
  text-align: left;
}

.thumbnail,
.thumbnail img {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 6px;
  background: var(--control);
}
