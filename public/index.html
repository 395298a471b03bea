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
      /* React Native's defaults, for src/ui/primitives.web.tsx. */
      :where(.box, .words) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        z-index: 0;
      }
      :where(.words) {
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      button.box {
        cursor: pointer;
        touch-action: manipulation;
        user-select: none;
      }
      button.box:active {
        opacity: 0.6;
      }
      /* What lies behind the screen in front is neither drawn nor reached by keyboard. */
      div[aria-hidden='true'] :is(main, nav) {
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
