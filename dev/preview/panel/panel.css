#dev-panel {
  position: fixed;
  top: 0;
  right: 0;
  z-index: 1000000;
  display: flex;
  align-items: center;
  height: 100%;
  font:
    13px/1.4 system-ui,
    sans-serif;
  color: #f3f4f6;
  pointer-events: none;
}
#dev-panel > * {
  background: #1f2937;
  pointer-events: auto;
}
#dev-panel > button {
  padding: 10px 0;
  border-radius: 6px 0 0 6px;
  writing-mode: vertical-rl;
}
#dev-panel > div {
  width: 260px;
  height: 100%;
  overflow-y: auto;
}
#dev-panel fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 14px;
}
#dev-panel legend {
  margin-bottom: 6px;
  font-weight: 700;
}
#dev-panel label {
  display: flex;
  gap: 8px;
  align-items: center;
}
#dev-panel fieldset :is(button, select, input:not([type='checkbox'])) {
  min-width: 0;
  padding: 4px 8px;
  border-radius: 6px;
  background: #374151;
  color: inherit;
}
#dev-panel code {
  overflow-wrap: anywhere;
  user-select: all;
}
#dev-panel a {
  text-decoration: underline;
}
