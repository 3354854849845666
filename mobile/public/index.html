<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1f1f1f" />
    <title>Robotics Toolbox</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1f1f1f;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      [data-key]:not(:disabled) {
        cursor: pointer;
        touch-action: pan-y pinch-zoom;
      }
      [data-key]:not(:disabled):active,
      [data-held] {
        box-shadow: inset 0 0 0 50vmin #ffffff38;
      }
    </style>
  </head>
  <body>
    <noscript>Robotics Toolbox needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
