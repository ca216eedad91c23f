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
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* Fields draw their own focus. */
      :is(input, textarea, [tabindex='-1']):focus-visible {
        outline: none;
      }
      /* Clipped text counts as a scroller, and would keep a swipe from its row. */
      [style*='pan-y'] * {
        touch-action: pan-y !important;
      }
      [role='checkbox'] {
        cursor: pointer;
        touch-action: manipulation;
      }
      [role='checkbox']:active {
        opacity: 0.6;
      }
      /* Focus on a sheet that is still rising would scroll its frame out of place. */
      [aria-modal] [style*='overflow: hidden'] {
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
