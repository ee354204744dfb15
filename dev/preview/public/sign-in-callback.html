<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Sweepcade</title>
    <link rel="icon" href="data:," />
    <script>
      new BroadcastChannel('sign-in').postMessage(location.search);
      window.close();
    </script>
  </head>
  <body>
    You can close this window.
  </body>
</html>
