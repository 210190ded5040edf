<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Android widgets</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
    <link rel="stylesheet" href="./widgets/gallery.css" />
  </head>
  <body>
    <main id="gallery"></main>
    <script type="module" src="./widgets/main.tsx"></script>
  </body>
</html>
