<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salueng</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fontFaces.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <div id="splash">Loading Salueng…</div>
    <div id="status-bar" aria-hidden="true">
      <svg width="52" height="12" viewBox="0 0 52 12" fill="currentColor">
        <path
          d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM50 4h2v4h-2z"
        />
        <rect x="26" width="23" height="12" rx="3.5" />
      </svg>
    </div>
    <div id="home-indicator"></div>
    <script
      src="/dev/preview/phone/main.bundle?platform=web"
      onerror="
        splash.textContent =
          'The bundle failed to build. The terminal shows the error.'
      "
    ></script>
  </body>
</html>
