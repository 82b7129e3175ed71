<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>Rollbook</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      /* The ground and accent of the theme, for the moment before the app has loaded. */
      :root { --ground: #f7f4ee; --accent: #17593f; }
      @media (prefers-color-scheme: dark) { :root { --ground: #171612; --accent: #7ccba2; } }
      html, body, #root { height: 100%; margin: 0; background: var(--ground); }
      body { overflow: hidden; }
      #root { display: flex; }
      :focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }
      /* Chromium lays out a date field from the left in any page. */
      [dir="rtl"] input::-webkit-calendar-picker-indicator { position: absolute; left: 12px; margin: 0; }
    </style>
  </head>
  <body>
    <noscript>
      <p>Rollbook needs JavaScript.</p>
      <p lang="ar" dir="rtl">يحتاج Rollbook إلى JavaScript.</p>
      <p lang="fr">Rollbook a besoin de JavaScript.</p>
      <p lang="es">Rollbook necesita JavaScript.</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
