<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F6F7FB" />
    <meta name="color-scheme" content="only light" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <title>Spelling Quiz</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f6f7fb;
        /* Our bold faces are bold already. */
        font-synthesis-weight: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Spelling Quiz needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
