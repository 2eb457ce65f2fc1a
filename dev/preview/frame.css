body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 16px;
  background: #e8e7f2;
  color: #1d1a49;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#phone {
  position: sticky;
  top: 16px;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid #1d1a49;
  border-radius: 32px;
  background: #f7f6fb;
}

#controls {
  width: min(680px, 100%);
  columns: 300px;
}

#controls section {
  display: grid;
  gap: 8px;
  margin-bottom: 14px;
  padding: 16px;
  border-radius: 20px;
  background: white;
  break-inside: avoid;
  overflow-wrap: anywhere;
}

#controls :is(h2, p, ul) {
  margin: 0;
  padding: 0;
  font-size: inherit;
  list-style: none;
}

#controls article p {
  margin-bottom: 4px;
  white-space: pre-line;
}

#controls label,
#controls .buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

#controls label {
  justify-content: space-between;
}

#controls :is(button, select, input) {
  padding: 6px 12px;
  border: none;
  border-radius: 16px;
  background: #f1f0f9;
  color: inherit;
  font: inherit;
}

#controls button {
  background: #deeefc;
  color: #016ab9;
  cursor: pointer;
}
