html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  background: #6f685d;
}
body {
  overflow: hidden;
  background: light-dark(#f4ebe0, #12100e);
  color-scheme: light dark;
}
#root {
  display: flex;
}
/* Phones draw scroll indicators over the content, and multiline inputs grow with their text. */
body * {
  scrollbar-width: none;
}
body textarea {
  field-sizing: content;
}

.preview-message {
  margin: auto;
  padding: 32px;
  font:
    16px/1.5 Georgia,
    serif;
  text-align: center;
}

.dev-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 1;
  translate: -50%;
  max-height: 90vh;
  overflow: auto;
  border-radius: 0 0 8px 8px;
  background: #26231f;
  color: #e6dccd;
  color-scheme: dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.dev-panel summary {
  padding: 1px 14px;
  font-size: 10px;
  letter-spacing: 1px;
  text-align: center;
  text-transform: uppercase;
  list-style: none;
  cursor: pointer;
}
.dev-panel[open] {
  width: 270px;
  box-shadow: 0 8px 32px #0008;
}
.dev-panel[open] summary {
  padding: 12px;
}
.dev-panel fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 8px 14px 14px;
  border: 0;
  border-top: 1px solid #4a443c;
}
.dev-panel legend {
  color: #a9a193;
}
.dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.dev-panel button,
.dev-panel select {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid #7a7167;
  border-radius: 6px;
  background: #332e29;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* In a wide window the body is the phone. Its transform makes it contain the app's modals too. */
@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 36px;
    box-shadow:
      0 0 0 10px #0a0908,
      0 24px 64px #0009;
    transform: translateZ(0);
  }
  .dev-panel {
    top: 24px;
    left: calc(50% + 225px);
    translate: none;
    max-width: calc(50% - 235px);
    border-radius: 8px;
  }
  .dev-panel summary {
    padding: 12px 16px;
  }
}
