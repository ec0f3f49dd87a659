.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 20px;
  overflow: auto;
  background: var(--surfaceControl);
  color: var(--text);
  color-scheme: dark;
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
  font-size: 15px;
  line-height: 1.4;
}

.preview-phone {
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  border: 0;
  border-radius: 28px;
  background: var(--background);
}

.panel {
  display: flex;
  flex: 0 1 600px;
  flex-direction: column;
  gap: 12px;
  overflow: auto;
}

.panel h1 {
  font-size: 22px;
  font-weight: 700;
}

.panel h2 {
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}

.panel section {
  display: grid;
  align-content: start;
  gap: 10px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

.panel .panel-next-step {
  outline: 1px solid var(--accent);
  outline-offset: -1px;
  font-size: 17px;
}

.panel-row,
.panel label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.panel label {
  margin-right: 8px;
}

.panel-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.panel button,
.panel select {
  padding: 8px 14px;
  border-radius: 999px;
  background: var(--surfaceControl);
  color: inherit;
}

.panel button:hover:enabled {
  color: var(--accentLight);
}

.panel button:disabled {
  opacity: 0.45;
}

.panel input {
  accent-color: var(--accent);
}

.panel progress {
  flex: 1;
  height: 6px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--surfaceControl);
}

.panel progress::-webkit-progress-bar {
  background: transparent;
}

.panel progress::-webkit-progress-value {
  background: var(--accent);
}

.panel ul,
.panel li {
  display: grid;
  justify-items: start;
  gap: 4px;
}

.panel ul {
  gap: 12px;
}

.panel small {
  color: var(--textSecondary);
  font-size: 13px;
}

.panel [role='alert'] {
  color: var(--danger);
}
