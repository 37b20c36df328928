/* The colours of client/src/theme/colors.js, which the server's package does not include. */
:root {
  --primary: #8a2332;
  --primary-tint: #f7e9eb;
  --surface: #ffffff;
  --text: #1f1a1b;
  --detail: #5c5557;
  --outline: #857d7f;
  --error: #b3261e;
  color-scheme: only light;
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none;
}

body {
  max-width: 28rem;
  margin: 0 auto;
  padding: 16px;
  background: var(--primary);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 8px 0 20px;
  color: var(--surface);
  font-size: 1.125rem;
  font-weight: 700;
}

main {
  padding: 24px 20px 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 4px 16px rgb(0 0 0 / 20%);
}

h1 {
  margin: 0 0 8px;
  color: var(--primary);
  font-size: 1.25rem;
}

h2 {
  margin: 20px 0 4px;
  font-size: 1rem;
}

a {
  color: var(--primary);
}

ul {
  padding-left: 1.25em;
}

p,
li {
  margin: 8px 0;
  color: var(--detail);
}

label {
  display: block;
  margin: 16px 0 4px;
  font-weight: 600;
}

input,
button,
.button {
  min-height: 52px;
  border-radius: 12px;
  font: inherit;
}

input {
  width: 100%;
  padding: 0 14px;
  border: 1px solid var(--outline);
  color: inherit;
}

input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

input:focus-visible {
  outline-offset: -1px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

button,
.button {
  display: grid;
  place-items: center;
  width: 100%;
  margin: 20px 0 8px;
  border: 0;
  background: var(--primary);
  color: var(--surface);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

button:active,
button:disabled,
a:active {
  opacity: 0.7;
}

.with-toggle {
  display: flex;
  gap: 4px;
}

.with-toggle input {
  min-width: 0;
}

.with-toggle button {
  flex: none;
  width: auto;
  min-width: 3.5em;
  margin: 0;
  background: none;
  color: var(--primary);
  white-space: nowrap;
}

.hint,
.field-error {
  margin: 4px 0;
  font-size: 0.875rem;
}

.field-error,
.banner {
  color: var(--error);
}

.field-error:not([hidden]) + .hint {
  display: none;
}

.banner {
  margin-top: 16px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--primary-tint);
}

.centred,
nav {
  text-align: center;
}

nav a {
  display: grid;
  place-items: center;
  min-height: 48px;
  font-weight: 600;
}

form[hidden] ~ nav:not(.stays),
.before:has(~ form[hidden]) {
  display: none;
}
