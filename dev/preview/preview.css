.preview {
  --ink: #0b0e12;
  --secondary: #4a5059;
  --border: #dddfe2;
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  padding: 0 32px;
  background: #e3e4e6;
  color: var(--ink);
  font:
    14px/1.4 system-ui,
    sans-serif;

  iframe {
    flex: none;
    align-self: center;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border-radius: 44px;
    background: #f2f2f2;
    box-shadow:
      0 0 0 10px var(--ink),
      0 24px 60px #0b0e1259;
  }

  aside {
    flex: 1;
    max-width: 820px;
    padding: 28px 0;
    overflow-y: auto;
  }
  h1 {
    font-size: 24px;
    font-weight: 800;
    letter-spacing: -0.5px;
  }
  h2 {
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  strong {
    display: block;
    font-weight: 600;
    overflow-wrap: anywhere;
  }
  small,
  .hint {
    display: block;
    color: var(--secondary);
    font-size: 13px;
  }
  pre {
    padding-top: 8px;
    font-size: 12px;
    white-space: pre-wrap;
  }
  summary {
    display: block;
    cursor: pointer;
  }

  .columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
    column-gap: 14px;
  }

  .card {
    margin-top: 14px;
    padding: 14px 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: white;
  }
  .row,
  details {
    margin-top: 8px;
    padding-top: 8px;
    border-top: 1px solid var(--border);
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }
  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 12px;
  }

  button {
    flex: none;
    padding: 6px 12px;
    border-radius: 9px;
    background: var(--ink);
    color: white;
    font-size: 13px;
    font-weight: 600;
    cursor: pointer;

    &:active {
      opacity: 0.7;
    }
    &:disabled {
      background: #ecedef;
      color: #7c838c;
      cursor: default;
    }
  }

  input[name='text'] {
    flex: 1;
    min-width: 0;
    padding: 5px 10px;
    border: 1px solid #7c838c;
    border-radius: 9px;
  }

  input[role='switch'] {
    width: 38px;
    height: 22px;
    border-radius: 11px;
    background: radial-gradient(circle, white 8px, transparent 9px) left / 22px no-repeat #7c838c;
    appearance: none;
    cursor: pointer;

    &:checked {
      background-color: var(--ink);
      background-position: right;
    }
  }
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color: white;
  font:
    16px Inter-SemiBold,
    sans-serif;
  pointer-events: none;
  /* Dark on light screens and light on dark ones. */
  mix-blend-mode: difference;

  .status-bar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 47px;
    padding: 4px 32px 0 40px;
  }
  .battery {
    width: 25px;
    height: 12px;
    padding: 1px;
    border: 1px solid;
    border-radius: 4px;
    background: content-box currentColor;
  }
  .home-indicator {
    position: absolute;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
}

/* The bars blend only with what the page itself paints. */
html:has(.system-bars) {
  background: #f2f2f2;
}

/* A page cannot set env(safe-area-inset-*), so the element that measures it gets the values. */
body:has(> .system-bars) > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/*
 * On a phone, a screen keeps its layout under the screens above it. The web stack navigator sets
 * display: none instead, so a covered list would measure its rows as 0 high and stop drawing them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* On a phone, text shrinks in a row only when its style says so, and then even inside a word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}
