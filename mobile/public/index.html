<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#FFFFFF" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-180.png" />
    <title>Gainline</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f4f6f9;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
        /* Screens keep clear of the top and bottom themselves. This is the notch in landscape. */
        margin: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      .loading {
        margin: auto;
        color: #4a4f57;
        font:
          16px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Gainline needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"><p class="loading" role="status">Loading Gainline…</p></div>
  </body>
</html>
