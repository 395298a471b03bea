<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Farm &amp; Garden</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :root {
        color-scheme: light dark;
        --focus: #1c5f8c;
        background: #f7f4eb;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --focus: #93c9ee;
          background: #131711;
        }
      }
      :focus-visible {
        outline: 3px solid var(--focus);
        outline-offset: 1px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline-width: 2px;
        outline-offset: -1px;
      }
      /*
       * A covered screen keeps its layout and is skipped. The router would take it off the page,
       * and its list would then measure itself again on the way out and on the way back.
       */
      div[aria-hidden='true'][style*='display: none'],
      div[aria-hidden='true'] main {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
    <script src="/install.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
