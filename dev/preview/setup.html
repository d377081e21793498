<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Labelight phone setup</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./phone/setup.ts"></script>
  </head>
</html>
