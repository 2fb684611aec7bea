/* Colours come from the product's table; the build writes them above as variables. */
* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1.1875rem / 1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

.masthead {
  display: flex;
  align-items: center;
  min-height: 60px;
  border-bottom: 1px solid var(--border);
  font-size: 1.25rem;
  font-weight: 700;
}

.masthead span,
main {
  width: min(100%, 45rem);
  margin-inline: auto;
  padding-inline: 16px;
}

main {
  padding-block: 24px 48px;
}

h1 {
  font-size: 1.875rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.01em;
  text-wrap: balance;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.screen,
.stack,
.opening {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.opening {
  gap: 4px;
}

.opening .tile {
  margin-bottom: 12px;
}

.lead {
  font-size: 1.375rem;
}

.muted {
  color: var(--neutralInk);
  font-size: 1.0625rem;
}

.unbroken {
  white-space: nowrap;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 1.5rem;
  height: 1.5rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 3rem;
  height: 3rem;
  border-radius: 12px;
  background: var(--primarySoft);
  color: var(--primaryInk);
}

.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--primarySoft);
  color: var(--primaryInk);
}

.notice .icon {
  margin-top: 2px;
}

.notice.success {
  background: var(--successSoft);
  color: var(--successInk);
}

.notice.error {
  background: var(--errorSoft);
  color: var(--errorInk);
}

.waiting {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--neutralInk);
}

@media (min-width: 840px) {
  main {
    padding-top: 48px;
  }

  h1 {
    font-size: 2.25rem;
  }

  .card {
    padding: 24px;
  }
}

a {
  color: var(--primaryInk);
}

.points {
  display: grid;
  gap: 8px;
  padding-left: 24px;
}

.screen > h2 {
  margin-top: 8px;
}
