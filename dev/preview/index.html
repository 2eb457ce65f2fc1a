<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Apobell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <iframe id="phone" title="Apobell" src="./phone.html"></iframe>
    <aside id="controls" aria-label="Phone controls"></aside>
  </body>
</html>
