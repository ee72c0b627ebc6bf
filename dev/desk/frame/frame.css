.workbench {
  --status-bar: 44px;
  display: flex;
  height: 100%;
  background: var(--ground);
  color: var(--text);
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  background: var(--ground);
}

/* Containment keeps anything that the app positions as fixed inside the phone. */
.phone-screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  contain: strict;
}

.status-bar {
  display: flex;
  height: var(--status-bar);
  padding: 0 16px;
  font: 14px var(--semibold);
}

.status-bar > span {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 4px;
}

.status-bar > span:last-child {
  justify-content: end;
}

.flash {
  display: flex;
  color: var(--warning);
  animation: fade 3s ease-in forwards;
}

@keyframes fade {
  to {
    opacity: 0;
  }
}

.drawer-handle {
  padding: 0 8px;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  cursor: pointer;
}

.drawer-handle > span {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 2px 10px 2px 14px;
  border-radius: 16px;
  background: var(--raised);
}

.system-prompt {
  position: absolute;
  inset: var(--status-bar) 0 0;
  display: grid;
  align-items: end;
  padding: 12px;
  background: #0009;
}

/* Light and in the system's typeface, so that nobody takes it for part of the app. */
.system-prompt > div {
  display: grid;
  gap: 8px;
  padding: 24px 20px 20px;
  border-radius: 28px;
  background: #f2f2f7;
  color: #1c1c1e;
  font: 15px system-ui;
  text-align: center;
}

.system-prompt h2 {
  margin: 0;
  font-size: 19px;
}

.system-prompt p {
  margin: 0 0 12px;
}

.system-prompt button {
  height: 48px;
  border: 0;
  border-radius: 14px;
  background: #dcdce2;
  color: inherit;
  font: 600 15px system-ui;
  cursor: pointer;
}

.lock-screen {
  background: linear-gradient(var(--ground), var(--high));
}

.lock-screen .notification {
  display: grid;
  gap: 2px;
  height: auto;
  padding: 12px 14px;
  background: white;
  font-weight: 400;
  text-align: left;
}

.desk {
  overflow-y: auto;
  scrollbar-color: var(--high) transparent;
}

@media (width < 840px) {
  .desk {
    position: fixed;
    inset: var(--status-bar) 0 0;
    background: var(--ground);
    clip-path: inset(0);
    transition:
      clip-path 0.2s,
      visibility 0.2s;
  }

  .desk[data-open='false'] {
    clip-path: inset(0 0 100%);
    visibility: hidden;
  }
}

@media (height < 760px) {
  .workbench {
    --status-bar: 32px;
  }
}

@media (width >= 840px) {
  .workbench {
    padding-left: max(24px, (100% - 1440px) / 2);
    background: radial-gradient(circle at 15% 45%, #0c4a6e66, transparent 45%), var(--ground);
  }

  .phone {
    flex: 0 0 clamp(360px, 46vh, 390px);
    align-self: center;
    height: min(844px, 100% - 44px);
    border: 8px solid black;
    border-radius: 44px;
    box-shadow:
      0 0 0 2px var(--high),
      0 24px 64px #000a;
  }

  .status-bar {
    padding: 0 24px;
  }

  .drawer-handle {
    display: none;
  }

  .desk {
    flex: 1;
    /* Starts level with the top of the phone. */
    padding: max(0px, (100vh - 888px) / 2) 8px 0;
  }
}
