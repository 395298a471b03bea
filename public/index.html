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
      /* A tab behind the one in front is neither drawn nor reached by keyboard. */
      div[aria-hidden='true'] main {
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
