<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Coffee</title>
    <meta name="theme-color" content="#FAF5EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#17110D" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/favicon.png" type="image/png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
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
