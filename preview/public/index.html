<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: light-dark(#d9e0df, #050909);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* A browser scrolls an overflow: hidden ancestor to an input that is focused while its sheet opens. */
      div:has([role='dialog']) {
        overflow: clip !important;
      }
      /* A covered screen keeps its layout on a phone. At size 0, a list loses its position. */
      #root [style*='display: none'] {
        display: flex !important;
      }
      #root [style*='display: none'],
      #root [style*='display: none'] * {
        visibility: hidden !important;
      }
      input,
      textarea {
        outline: none;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        margin: auto;
        border: 0;
        border-radius: 28px;
        box-shadow: 0 12px 40px rgb(0 0 0 / 25%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
