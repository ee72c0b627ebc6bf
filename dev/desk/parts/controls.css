:where(.desk) :is(button, input, select) {
  box-sizing: border-box;
  min-width: 0;
  min-height: 44px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  color: var(--text);
  font: 14px/1.3 var(--semibold);
}

.desk :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

:where(.desk) button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0 8px;
  padding: 0 10px;
  background: var(--raised);
  cursor: pointer;
}

.desk button:enabled:hover {
  filter: brightness(1.2);
}

.desk button:is(:active, :disabled, [aria-busy='true']) {
  opacity: 0.55;
}

.desk button:disabled {
  cursor: default;
}

button.primary {
  padding: 0 16px;
  border: 0;
  background: var(--accent-fill);
  color: var(--ground);
}

button.tile {
  flex-direction: column;
  align-items: start;
  min-height: 48px;
  text-align: start;
}

.pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.segments {
  display: flex;
  gap: 2px;
  padding: 3px;
  border: 1px solid var(--hairline);
  border-radius: 15px;
  background: var(--ground);
}

.segments button {
  flex: auto;
  padding: 0 4px;
  border: 0;
  background: none;
  color: var(--muted);
}

.segments [aria-pressed='true'] {
  background: var(--high);
  color: var(--text);
}

.desk form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 6px;
  width: 100%;
}

.field {
  display: grid;
  gap: 2px;
  color: var(--muted);
  font-size: 12px;
}

form > .field {
  flex: 1 1 120px;
}

.wide form > .field {
  flex-basis: 210px;
}

.field :is(input, select) {
  width: 100%;
  padding: 0 10px;
  background: var(--ground);
  font-family: var(--regular);
  text-overflow: ellipsis;
}

.field select {
  padding-right: 30px;
  background:
    conic-gradient(from -40deg at bottom, var(--muted) 80deg, transparent 0) right 12px center /
      10px 6px no-repeat,
    var(--ground);
  appearance: none;
  cursor: pointer;
}

.field ::placeholder {
  color: var(--muted);
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  margin: -2px 0;
  cursor: pointer;
}

.toggle input {
  flex: none;
  width: 44px;
  min-height: 26px;
  margin: 0;
  border: 0;
  border-radius: 13px;
  background: radial-gradient(circle, currentColor 9px, transparent 10px) left / 26px no-repeat;
  background-color: var(--high);
  appearance: none;
  cursor: inherit;
  transition: background 0.15s;
}

.toggle input:checked {
  background-color: var(--accent);
  background-position: right;
  color: var(--ground);
}
