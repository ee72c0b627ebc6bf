.desk-sheet {
  container-type: inline-size;
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 1000px;
  padding: 14px 16px 24px;
  font: 14px/1.4 var(--regular);
  overflow-wrap: anywhere;
}

:where(.desk) :is(h1, h2, h3, p, ul, strong) {
  margin: 0;
  padding: 0;
  font: inherit;
}

:where(.desk) :is(h2, h3, strong) {
  font-family: var(--semibold);
}

.desk header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 16px;
  padding: 10px 20px;
  border-radius: 18px;
  background: var(--header-fill);
}

.desk h1 {
  font: 20px var(--bold);
}

.desk small,
.outcome {
  display: block;
  font: 12px/1.35 var(--regular);
}

.desk small,
.muted {
  color: var(--muted);
}

.desk .warning {
  color: var(--warning);
}

.desk .success {
  color: var(--success);
}

.figure {
  font: 18px var(--semibold);
}

.panels {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

/* So that the desk does not jump when a shorter group is chosen. */
.panels.more {
  align-content: start;
  min-height: min(600px, 100vh - 130px);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px 14px;
  border: 1px solid var(--hairline);
  border-radius: 18px;
  background: var(--surface);
}

.panel.wide {
  grid-column: 1 / -1;
}

.panel h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 2px;
  font-size: 16px;
}

.panel-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 26px;
  height: 26px;
  color: var(--accent);
  font-size: 14px;
}

.panel-mark:not(:has(*)) {
  border-radius: 50%;
  background: var(--accent);
  color: var(--ground);
}

.outcome {
  margin-top: auto;
}

.outcome:empty {
  display: none;
}

.rows {
  list-style: none;
}

.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
  padding: 7px 0;
}

.rows > li + li {
  border-top: 1px solid var(--hairline);
}

.rows .grow {
  flex: 999 1 200px;
}

.rows > li > button {
  flex: auto;
}

.rows.fleet > li {
  display: grid;
  grid-template-columns: 92px minmax(0, 1fr) auto;
}

.fleet .position {
  grid-column: 2 / -1;
  order: 1;
}

.fleet .position:empty {
  display: none;
}

.fleet small {
  display: inline-block;
}

.plate {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--raised);
  font: 13px/1.5 var(--semibold);
  text-align: center;
}

.pill {
  padding: 2px 10px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 12%, transparent);
  font: 12px/1.5 var(--semibold);
  justify-self: end;
}

@container (500px <= width < 700px) {
  .panels {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  /* A panel left alone on its row takes all of it. */
  .panel:nth-child(odd):is(:last-child, :has(+ .wide)) {
    grid-column: 1 / -1;
  }
}

@container (width >= 700px) {
  .panels {
    grid-template-columns: repeat(3, minmax(0, 1fr));
  }

  .rows.fleet > li {
    grid-template-columns: 92px minmax(0, 3fr) minmax(0, 5fr) 72px;
  }

  .rows.fleet .position {
    display: block;
    grid-column: auto;
    order: 0;
  }
}
