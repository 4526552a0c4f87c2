<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daystrand</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <main class="backdrop">
      <p>The preview is open in another tab.</p>
      <a class="launcher" href="/" target="_top">Use it here</a>
    </main>
  </body>
</html>
