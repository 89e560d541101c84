<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Live views, nights and meteors from your all-sky camera." />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <title>Nightdome</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./browser-entry.ts"></script>
  </body>
</html>
