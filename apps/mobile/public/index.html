<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FAFAFA" />
    <meta name="color-scheme" content="only light" />
    <title>Cheerline</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #fafafa;
        font-synthesis: none;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout. Otherwise its list measures 0px rows and mounts all of them. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Cheerline needs JavaScript. 치어라인을 이용하려면 자바스크립트가 필요합니다.</noscript>
    <div id="root"></div>
  </body>
</html>
