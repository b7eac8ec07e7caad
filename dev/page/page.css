:root {
  color-scheme: light dark;
  --accent: light-dark(#3b5be8, #8ea2ff);
  --accent-tint: light-dark(#eef1fe, #1d2547);
  --on-accent: light-dark(#ffffff, #0e1116);
  --page: light-dark(#ffffff, #0e1116);
  --card: light-dark(#ffffff, #161a21);
  --fill: light-dark(#f6f7f9, #1d222b);
  --line: light-dark(#e6e8ee, #2a303b);
  --text: light-dark(#10141b, #f2f4f8);
  --quiet-text: light-dark(#565f6e, #a9b1bf);
  --warning: light-dark(#935700, #f5bd5c);
  --warning-tint: light-dark(#fff3dc, #382a10);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
}

header,
.reading,
fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

header {
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 24px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

section {
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 16px;
  background: var(--card);
}

section > :nth-child(n + 3):not(:empty) {
  margin-top: 16px;
}

h1 {
  font-size: 1.75rem;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.0625rem;
}

p {
  color: var(--quiet-text);
}

fieldset {
  gap: 8px;
  min-width: 0;
  border: 0;
}

[hidden] {
  display: none;
}

select {
  flex: 1 1 10rem;
  min-width: 0;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
  font: inherit;
}

li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  column-gap: 12px;
  padding: 12px 0;
  border-top: 1px solid var(--line);
}

li:last-child {
  padding-bottom: 0;
}

li .button {
  grid-area: 1 / 2 / span 2;
}

code,
time {
  text-wrap: balance;
  font: inherit;
  font-size: 1.25rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

code {
  letter-spacing: 0.08em;
  user-select: all;
}

li:first-child code {
  color: var(--accent);
}

.brand {
  color: var(--accent);
  font-weight: 700;
}

.address {
  color: var(--quiet-text);
  overflow-wrap: anywhere;
}

.tag {
  padding: 4px 12px;
  border-radius: 22px;
  background: var(--fill);
  color: var(--quiet-text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.empty,
.problem {
  padding: 16px;
  border-radius: 12px;
  background: var(--fill);
}

.problem {
  background: var(--warning-tint);
  color: var(--warning);
}

.button {
  display: inline-grid;
  place-items: center;
  min-width: 5.5rem;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;

  &.primary {
    background: var(--accent);
    color: var(--on-accent);
  }

  &:active,
  &:disabled {
    opacity: 0.6;
  }

  &:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}
