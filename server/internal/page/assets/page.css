@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  font-display: swap;
  src: url('PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  font-display: swap;
  src: url('PlusJakartaSans-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f9fafb;
  --surface: #ffffff;
  --border: #e5e7eb;
  --input-border: #8a93a2;
  --text: #111827;
  --text-muted: #5b6472;
  --primary: #265cc7;
  --on-primary: #ffffff;
  --primary-text: #265cc7;
  --danger: #b91c1c;
  --danger-tint: #fee8e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1120;
    --surface: #151d2e;
    --border: #29344d;
    --input-border: #66728c;
    --text: #f3f4f6;
    --text-muted: #9faabd;
    --primary: #2f6be0;
    --primary-text: #8fb6ff;
    --danger: #fca5a5;
    --danger-tint: #3d171b;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  max-width: 27rem;
  margin: 0 auto;
  padding: clamp(24px, 7vh, 96px) 20px 32px;
}

header {
  margin-bottom: 24px;
  text-align: center;
}

h1 {
  margin: 12px 0 4px;
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

p {
  margin: 0;
}

.muted {
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.centered {
  text-align: center;
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

label {
  display: block;
  margin-bottom: 6px;
  font-size: 0.875rem;
  font-weight: 700;
}

input,
.button {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border-radius: 12px;
  font: inherit;
}

input {
  border: 1px solid var(--input-border);
  background: var(--surface);
  color: inherit;
}

input[aria-invalid='true'] {
  border-color: var(--danger);
}

:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 1px;
}

input:focus-visible {
  outline-offset: -1px;
}

input[readonly] {
  border-color: var(--border);
  background: var(--background);
}

.hint {
  margin-top: 6px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.button {
  display: block;
  border: 1px solid transparent;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.plain {
  margin-top: 8px;
  background: none;
  color: var(--primary-text);
  font-size: 0.9375rem;
}

.button:active {
  opacity: 0.8;
}

.error {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
  font-size: 0.875rem;
}

/* A scanner needs dark modules and a light quiet zone in both themes. */
.setup-code {
  width: min(100%, 248px);
  margin: 0 auto;
  padding: 24px;
  border-radius: 12px;
  background: #ffffff;
  image-rendering: pixelated;
}

.address {
  font-weight: 700;
  user-select: all;
}
