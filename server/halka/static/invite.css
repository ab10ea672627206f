:root {
  --background: #faf8f3;
  --sky: #dce8f5;
  --surface: #ffffff;
  --surface-muted: #f1ece0;
  --text: #121216;
  --text-secondary: #62626a;
  --tint: #0f2d52;
  --primary: #0f2d52;
  --on-primary: #ffffff;
  --accent: #b3841b;
  --accent-text: #7f6415;
  --track: #e4dfd2;
  --depth: 0 4px 20px rgb(15 45 82 / 8%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1326;
    --sky: #1f3158;
    --surface: #16223d;
    --surface-muted: #1f3158;
    --text: #f5f5f7;
    --text-secondary: #a3adc2;
    --tint: #8fbdeb;
    --primary: #e8c76b;
    --on-primary: #0b1326;
    --accent: #e8c76b;
    --accent-text: #e8c76b;
    --track: #27385c;
    --depth: 0 0 0 1px #24355a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background:
    linear-gradient(transparent, var(--background) 16rem),
    url('star.svg') top center,
    var(--sky);
  color: var(--text);
  font: 1.0625rem/1.45 system-ui, sans-serif;
  min-height: 100vh;
  text-align: center;
}

main {
  margin: 0 auto;
  max-width: 26rem;
  padding: 24px 20px 32px;
}

.brand {
  font-size: 1.375rem;
  font-weight: 600;
}

.ring {
  aspect-ratio: 1;
  container-type: inline-size;
  display: grid;
  margin: 20px auto 24px;
  place-content: center;
  position: relative;
  width: min(15rem, 100%);
}

.ring svg {
  inset: 0;
  pointer-events: none;
  position: absolute;
}

.done {
  fill: var(--accent);
}

.free {
  fill: var(--track);
}

.label {
  color: var(--accent-text);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

/* Monospaced, so that every code fits the ring. */
.code {
  font: 600 17cqi/1.3 ui-monospace, monospace;
  letter-spacing: 0.08em;
  -webkit-user-select: all;
  user-select: all;
}

h1 {
  font-size: 1.75rem;
  font-weight: 600;
  line-height: 1.2;
  text-wrap: balance;
}

.summary {
  color: var(--text-secondary);
  margin: 8px 0 24px;
}

.button {
  background: var(--surface-muted);
  border-radius: 14px;
  color: var(--text);
  display: block;
  flex: 1 1 7rem;
  font-weight: 600;
  padding: 12px;
  text-decoration: none;
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
  padding: 16px;
}

.button:active {
  transform: scale(0.98);
}

.button:focus-visible {
  outline: 3px solid var(--tint);
  outline-offset: 3px;
}

section {
  background: var(--surface);
  border-radius: 20px;
  box-shadow: var(--depth);
  margin-top: 24px;
  padding: 20px;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
}

section p {
  color: var(--text-secondary);
  font-size: 0.9375rem;
  margin-top: 4px;
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  white-space: nowrap;
  margin-top: 16px;
}

.privacy {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  margin-top: 24px;
}
