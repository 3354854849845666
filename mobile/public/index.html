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
      .screen {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        background: #1f1f1f;
        contain: strict;
      }
      .screen[aria-hidden="true"] {
        display: none;
      }
      [data-key]:not(:disabled) {
        cursor: pointer;
        touch-action: pan-y pinch-zoom;
      }
      [data-key]:not(:disabled):active,
      [data-held] {
        box-shadow: inset 0 0 0 50vmin #ffffff38;
      }
      /* The focus ring lies inside its control, where no card or row of segments cuts it off. */
      :is(button, [aria-checked], [tabindex="-1"]):focus-visible {
        outline: 2px solid transparent;
      }
      :is(button, [aria-checked]):focus-visible::after {
        content: "";
        position: absolute;
        inset: 0;
        border-radius: inherit;
        box-shadow:
          inset 0 0 0 2px #fff,
          inset 0 0 0 4px #1f1f1f;
        pointer-events: none;
      }
      #first-visit {
        margin: auto;
        padding: 26px;
        text-align: center;
        font-family: system-ui, sans-serif;
        color: #b8b8b8;
      }
      #first-visit h1 {
        font-size: 1.25rem;
        font-weight: 500;
        color: #e0e0e0;
      }
      progress {
        width: 240px;
        accent-color: #b59aff;
      }
    </style>
  </head>
  <body>
    <noscript>Robotics Toolbox needs JavaScript.</noscript>
    <div id="root">
      <main id="first-visit">
        <h1>Robotics Toolbox</h1>
        <progress aria-label="Download"></progress>
        <p>Downloading the app</p>
      </main>
    </div>
  </body>
</html>
