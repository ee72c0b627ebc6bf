.map,
.map > svg,
.viewfinder,
.signature-pad {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  touch-action: none;
  user-select: none;
}

.map > svg > path,
.signature-pad path {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 5;
}

.viewfinder {
  object-fit: cover;
}

.signature-pad {
  background: white;
  cursor: crosshair;
}

.signature-pad path {
  stroke: var(--surface);
  stroke-width: 2.5;
}

.map {
  overflow: clip;
  background-color: var(--surface);
  background-image:
    linear-gradient(var(--raised) 1px, transparent 1px),
    linear-gradient(90deg, var(--raised) 1px, transparent 1px);
}

.map > svg {
  cursor: grab;
}

.map-pin,
.map-vehicle {
  position: absolute;
  translate: -50% -50%;
}

.map-pin {
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.map-vehicle {
  pointer-events: none;
}

.map-tools {
  position: absolute;
  left: 16px;
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  pointer-events: none;
}

.map-tools button {
  width: 48px;
  height: 48px;
  border: 1px solid var(--hairline);
  border-radius: 50%;
  background: var(--raised);
  color: var(--text);
  font: 22px var(--semibold);
  cursor: pointer;
  pointer-events: auto;
}

.map-scale {
  box-sizing: border-box;
  border-bottom: 2px solid;
  color: var(--muted);
  font: 12px var(--semibold);
  white-space: nowrap;
}
