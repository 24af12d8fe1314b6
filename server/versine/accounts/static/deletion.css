@font-face {
  font-family: 'CMU Serif';
  src: url('CMUSerif-Roman.woff2');
  font-display: swap;
}

@font-face {
  font-family: Spectral;
  src: url('Spectral-Regular.woff2');
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --background: #fff;
  --text-primary: #000;
  --text-secondary: #666;
  --border: #8c8c8c;
  --divider: #d4d4d4;
  --display-font: 'CMU Serif', Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --text-primary: #fff;
    --text-secondary: #999;
    --border: #666;
    --divider: #333;
  }

  header img {
    filter: invert(1);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: clamp(1.5rem, 8vh, 6rem) 1.5rem 2rem;
  background: var(--background);
  color: var(--text-primary);
  font: 1rem/1.45 Spectral, Georgia, serif;
  overflow-wrap: anywhere;
}

h1 {
  margin: 0.5rem 0;
  font: 1.625rem/2rem var(--display-font);
}

header,
.row {
  display: grid;
  grid-template-columns: 6.625rem minmax(0, 1fr);
}

header img {
  align-self: center;
  justify-self: end;
  margin-right: 0.625rem;
}

section {
  margin-top: 1.5rem;
}

.label,
.link {
  color: var(--text-secondary);
  font: 0.6875rem/1rem Menlo, ui-monospace, monospace;
  letter-spacing: 0.0875rem;
  text-transform: uppercase;
}

.value {
  padding: 0.5rem 0 0.5rem 0.875rem;
  border-left: 1px solid var(--divider);
}

.row > .label {
  position: relative;
  padding: 0.75rem 0.625rem 0 0;
  text-align: right;
}

.row > .label::after {
  content: '';
  position: absolute;
  top: 1.25rem;
  right: 0;
  width: 5px;
  border-top: 1px solid var(--text-secondary);
}

.hint {
  margin-top: 0.5rem;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.error {
  margin-top: 0.5rem;
  padding: 0.5rem 0.75rem;
  background: var(--text-primary);
  color: var(--background);
}

input {
  width: 100%;
  min-height: 3rem;
  padding: 0 0.75rem;
  border: 1px solid var(--border);
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
}

#code {
  font: 1.375rem var(--display-font);
  letter-spacing: 0.25em;
}

:focus-visible {
  outline: 1px solid var(--text-primary);
  outline-offset: 2px;
}

footer {
  margin-top: 2rem;
  border-top: 4px double var(--text-primary);
}

button {
  width: 100%;
  min-height: 4rem;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: 1.375rem/1.75rem var(--display-font);
  text-align: left;
  cursor: pointer;
}

.link {
  display: flex;
  align-items: center;
  min-height: 3rem;
  color: inherit;
  text-decoration: none;
}

button:active,
.link:active {
  opacity: 0.6;
}

@media (max-width: 22.49rem) {
  .row {
    display: block;
  }

  .row > .label {
    display: block;
    text-align: left;
  }

  .row > .label::after {
    content: none;
  }

  .row > .value {
    padding-left: 0;
    border: 0;
  }
}
