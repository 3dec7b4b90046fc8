html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  overflow: hidden;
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
/* The web navigator gives a covered screen `display: none`. Its list then measures every row as
   0 high and mounts them all. On a phone a covered screen keeps its size. */
body [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.preview-message {
  margin: auto;
  padding: 32px;
  font:
    16px/1.5 Georgia,
    serif;
  text-align: center;
}

/* In a narrow window the panel is a tab at the top edge, which opens over the app. */
.dev-panel {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 1;
  translate: -50%;
  max-height: 88dvh;
  overflow: auto;
  overscroll-behavior: contain;
  scrollbar-width: thin;
  border-radius: 0 0 12px 12px;
  background: #26231f;
  color: #e6dccd;
  color-scheme: dark;
  accent-color: #e0a84a;
  font:
    14px/1.3 system-ui,
    sans-serif;
  --control-height: 44px;
}
.dev-panel[open] {
  width: min(100vw, 420px);
  box-shadow: 0 8px 32px #0008;
}
.dev-panel summary {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  justify-content: space-between;
  padding: 1px 14px;
  background: #26231f;
  font-size: 10px;
  cursor: pointer;
}
.dev-panel[open] summary {
  padding: 14px 16px;
  border-bottom: 1px solid #4a443c;
  font-size: 15px;
  font-weight: 600;
}
.dev-panel[open] summary::after {
  content: 'Close';
  color: #e0a84a;
  font-weight: 400;
}
.dev-panel fieldset {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0 16px 8px;
  border: 0;
  break-inside: avoid;
}
.dev-panel-sections {
  padding-bottom: 8px;
}
.dev-panel legend {
  padding: 14px 0 8px;
  color: #e0a84a;
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.dev-panel label,
.dev-panel .full-width {
  grid-column: 1 / -1;
}
.dev-panel label {
  display: grid;
  grid-template-columns: subgrid;
  align-items: center;
  min-height: var(--control-height);
}
.dev-panel :is(button, select, input[type='text']) {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 4px 8px;
  border: 1px solid #7a7167;
  border-radius: 6px;
  background: #1b1916;
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}
.dev-panel input[type='checkbox'] {
  width: 20px;
  height: 20px;
  margin: 0;
}
.dev-panel button:enabled {
  background: #3d3730;
  cursor: pointer;
}
.dev-panel button:enabled:hover {
  background: #4d463d;
}
.dev-panel button:disabled {
  opacity: 0.5;
}

/* In a wide window the body is the phone. Paint containment clips the app and its modals to it. */
@media (min-width: 900px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
  }
  body,
  html > aside {
    height: min(844px, 100vh - 48px);
  }
  body {
    width: 390px;
    border-radius: 36px;
    box-shadow:
      0 0 0 10px #0a0908,
      0 24px 64px #0009;
    contain: paint;
  }
  .dev-panel,
  .dev-panel[open] {
    position: static;
    translate: none;
    width: 350px;
    max-height: 100%;
    border-radius: 12px;
    font-size: 13px;
    --control-height: 30px;
  }
  .dev-panel summary {
    padding: 14px 16px;
    font-size: 15px;
    font-weight: 600;
  }
}

@media (min-width: 1200px) {
  .dev-panel,
  .dev-panel[open] {
    width: 700px;
  }
  .dev-panel-sections {
    columns: 2;
    column-gap: 0;
  }
}
