<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        font:
          bold 28px system-ui,
          sans-serif;
      }
    </style>
    <script src="/warm-up.js" async></script>
  </head>
  <body>
    <noscript>O Repasse precisa de JavaScript. Repasse needs JavaScript.</noscript>
    <div id="root"><div id="splash" aria-hidden="true">Repasse</div></div>
  </body>
</html>
