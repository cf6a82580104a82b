@font-face {
  font-family: "Google Sans Flex";
  font-weight: 400;
  font-display: swap;
  src: url("fonts/400Regular.ttf");
}
@font-face {
  font-family: "Google Sans Flex";
  font-weight: 500 700;
  font-display: swap;
  src: url("fonts/500Medium.ttf");
}

:root {
  color-scheme: light dark;
  --background: #edf2f1;
  --card: #ffffff;
  --surface-container: #e2e6e6;
  --on-surface: #181c1c;
  --on-surface-variant: #495555;
  --outline: #6d7979;
  --outline-variant: #c2cece;
  --primary: #00696b;
  --on-primary: #ffffff;
  --secondary-container: #c5e6e6;
  --on-secondary-container: #002021;
  --positive: #056d32;
  --positive-container: #d1f4d1;
  --negative: #a93439;
  --negative-container: #ffe1e0;
  --warning: #865300;
  --warning-container: #ffe4c8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1414;
    --card: #1c2020;
    --surface-container: #282d2d;
    --on-surface: #dfe3e3;
    --on-surface-variant: #b2bebe;
    --outline: #879393;
    --outline-variant: #3d4949;
    --primary: #4cdadd;
    --on-primary: #003738;
    --secondary-container: #2e4c4c;
    --on-secondary-container: #c8e9e9;
    --positive: #80da91;
    --positive-container: #224027;
    --negative: #ffb3b0;
    --negative-container: #750b18;
    --warning: #ffb960;
    --warning-container: #533200;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--on-surface);
  font:
    1rem/1.5 "Google Sans Flex",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main,
.site-header,
.site-footer {
  width: min(100% - 32px, 1080px);
  margin-inline: auto;
}

main {
  flex: 1;
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding-block: clamp(8px, 4vw, 40px);
}

h1 {
  font-size: 1.75rem;
  line-height: 1.25;
  font-weight: 400;
}

h2,
h3 {
  font-size: 1.125rem;
  font-weight: 500;
}

a {
  color: var(--primary);
  font-weight: 500;
}

small {
  font-size: 0.875rem;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.site-header,
.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 24px;
  padding-block: 12px;
}

.site-header a,
.site-footer a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  text-decoration: none;
}

.site-footer {
  color: var(--on-surface-variant);
  font-size: 0.875rem;
}

.site-header nav {
  display: flex;
  gap: 24px;
}

.brand {
  gap: 10px;
  color: var(--on-surface);
  font-size: 1.375rem;
}

.card {
  display: grid;
  align-content: start;
  gap: 16px;
  padding: clamp(20px, 5vw, 32px);
  border-radius: 16px;
  background: var(--card);
}

.narrow {
  width: min(100%, 480px);
  margin-inline: auto;
}

.muted {
  color: var(--on-surface-variant);
}

.error {
  color: var(--negative);
}

.notice {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--positive-container);
  color: var(--positive);
  font-weight: 500;
}

.notice.warning {
  background: var(--warning-container);
  color: var(--warning);
}

form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 0.875rem;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

.field select {
  appearance: none;
  padding-right: 40px;
  background:
    conic-gradient(from -45deg at bottom, currentcolor 90deg, transparent 0) right 16px center /
      10px 5px no-repeat,
    var(--card);
}

.field input::file-selector-button {
  margin-right: 12px;
  padding: 4px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--secondary-container);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.field input[readonly] {
  border-color: transparent;
  background: var(--surface-container);
}

.field :is(input, select, textarea)[aria-invalid="true"] {
  border: 2px solid var(--negative);
}

.checkbox {
  display: flex;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.field .checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  min-height: 0;
  accent-color: var(--primary);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 24px;
  border: 0;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.94);
}

.button.tonal {
  background: var(--secondary-container);
  color: var(--on-secondary-container);
}

.button.danger {
  background: var(--negative-container);
  color: var(--negative);
}

.button.text {
  background: none;
  color: var(--primary);
}

summary {
  padding-block: 10px;
  color: var(--primary);
  font-weight: 500;
  cursor: pointer;
}
