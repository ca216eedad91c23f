<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Your tasks in one plain text file that any todo.txt tool can open." />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" />
    <title>Plaindue</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="stylesheet" href="/fonts/fonts.css" />
    <link rel="preload" as="font" crossorigin href="/fonts/ibm-plex-sans-latin-400-normal.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/ibm-plex-sans-latin-500-normal.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/ibm-plex-sans-latin-600-normal.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/ibm-plex-sans-latin-700-normal.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/ibm-plex-mono-latin-400-normal.woff2" />
    <link rel="preload" as="font" crossorigin href="/fonts/ibm-plex-mono-latin-600-normal.woff2" />
    <script>
      // The chosen mode has to colour the page before the app's own code has loaded.
      try {
        document.documentElement.dataset.mode = JSON.parse(localStorage['plaindue.settings']).state.colorMode;
      } catch {}
    </script>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f4f4f1, #141413);
        -webkit-text-size-adjust: 100%;
      }
      html[data-mode='light'] {
        color-scheme: light;
      }
      html[data-mode='dark'] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        flex-direction: column;
        -webkit-touch-callout: none;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* Fields draw their own focus. */
      :is(input, textarea, [tabindex='-1']):focus-visible {
        outline: none;
      }
      /* The base styles of src/ui's plain elements. Any other rule overrides a layer's. */
      @layer plain {
        .box,
        .words {
          box-sizing: border-box;
          border: 0 solid;
        }
        .box {
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          min-width: 0;
          min-height: 0;
        }
        .words {
          font-weight: normal;
          white-space: pre-wrap;
          overflow-wrap: break-word;
        }
        .one-line,
        .clamped {
          min-width: 0;
          max-width: 100%;
          overflow: clip;
          text-overflow: ellipsis;
        }
        .one-line,
        .one-line .words {
          white-space: nowrap;
        }
        .clamped {
          display: -webkit-box;
          -webkit-box-orient: vertical;
        }
        .tap {
          align-items: stretch;
          margin: 0;
          padding: 0;
          background: none;
          font: inherit;
          text-align: start;
          cursor: pointer;
          touch-action: manipulation;
          -webkit-user-select: none;
          user-select: none;
        }
      }
      .scenes {
        flex: 1;
        contain: strict;
      }

      .list {
        flex: 1;
        contain: strict;
        overflow: hidden auto;
        overflow-anchor: none;
        will-change: scroll-position;
      }
      .swipes {
        position: relative;
        touch-action: pan-y pinch-zoom;
      }
      @media (prefers-reduced-motion) {
        .swipes > * {
          transition: none !important;
        }
      }
      @media (hover: hover) {
        .washes:hover {
          background-image: linear-gradient(#8a8a8212 0 0);
        }
        .fades:hover {
          opacity: 0.94;
        }
      }
      .washes:active {
        background-image: linear-gradient(#8a8a822e 0 0);
      }
      .fades:active {
        opacity: 0.7;
      }
      .tap:disabled {
        background-image: none;
        opacity: 0.4;
        cursor: default;
      }
      .flashes {
        position: absolute;
        inset: 0;
        opacity: 0;
        pointer-events: none;
      }
      @media (prefers-reduced-motion: no-preference) {
        .flashes {
          animation: flash 900ms;
        }
        .springs {
          animation: spring 320ms;
        }
      }
      @keyframes flash {
        10% {
          opacity: 1;
        }
      }
      @keyframes spring {
        20% {
          scale: 1.25;
        }
        70% {
          scale: 0.95;
        }
      }
      /* Focus on a sheet that is still rising would scroll its frame out of place. */
      [data-testid='sheet-room'] > div {
        overflow: clip !important;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Plaindue needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
