<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#ffffff"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#0b1220"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: var(--canvas);
      }
      body {
        overflow: hidden;
        /* A pull at the top would reload the page. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        /* A field comes into view with its error. */
        scroll-margin-bottom: 32px;
      }
    </style>
  </head>
  <body>
    <noscript>Film Crew needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
