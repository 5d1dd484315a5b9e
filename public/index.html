<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Coffee</title>
    <link rel="preload" href="/fonts/Fraunces-SemiBold.ttf" as="font" type="font/ttf" crossorigin />
    <style>
      @font-face {
        font-family: Fraunces-SemiBold;
        src: url('/fonts/Fraunces-SemiBold.ttf');
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #faf5ee;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #17110d;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
