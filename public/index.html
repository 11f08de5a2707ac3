<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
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
      @media (prefers-color-scheme: dark) {
        body {
          background: #000;
        }
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: 2px;
      }
      /* Focusing a field while its sheet slides in must not scroll the sheet's container. */
      div[style*='overflow: hidden']:has([role='dialog']) {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>Palier a besoin de JavaScript. Palier needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
