html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
  background: light-dark(#f1f3f1, #0b0f0e);
}
#root {
  display: flex;
  overflow: hidden;
}
#root:empty::before {
  content: 'Compiling the app. The first load takes longest.';
  margin: auto;
  font:
    14px system-ui,
    sans-serif;
  animation: reveal 2s step-end;
}
@keyframes reveal {
  from {
    opacity: 0;
  }
}
#dev-panel {
  display: none;
}
/*
 * A covered screen keeps its layout, as on a phone. With the navigator's `display: none` every list row would measure
 * 0, and a virtualized list would mount rows until React exceeds its update depth.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* A phone detaches an inactive tab. The web navigator only lowers it, so the browser would keep painting it. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}

@media (min-width: 820px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dfe4e1, #050707);
  }

  /* The transform makes the phone frame the containing block of modals, which attach to the body. */
  body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    transform: translateX(-200px);
  }
  #root {
    border-radius: 28px;
    outline: 6px solid light-dark(#17201d, #2c3532);
  }
  body > div > div {
    border-radius: 28px;
    clip-path: inset(0 round 28px);
  }

  #dev-panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 422px;
    width: 368px;
    overflow-y: auto;
    font:
      14px/1.45 system-ui,
      sans-serif;
  }
  #dev-panel section {
    display: grid;
    gap: 8px;
    margin-bottom: 10px;
    padding: 12px 14px;
    border-radius: 12px;
    background: light-dark(#fdfdfc, #171d1b);
  }
  #dev-panel :is(h2, p, ul) {
    margin: 0;
    font-size: inherit;
    overflow-wrap: anywhere;
  }
  #dev-panel ul {
    padding-left: 18px;
  }
  #dev-panel :is(button, select, input:not([type='checkbox'])) {
    padding: 6px 10px;
    border: 1px solid light-dark(#d8ddda, #2c3532);
    border-radius: 8px;
    background: light-dark(#f1f3f1, #252d2a);
    font: inherit;
  }
}
