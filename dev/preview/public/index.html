<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Salueng preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fontFaces.css" />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <iframe id="phone" title="Salueng" src="/phone.html"></iframe>
    <aside id="controls"></aside>
    <script src="/dev/preview/controls/main.bundle?platform=web"></script>
  </body>
</html>
