<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Returning to Flipstack</title>
  </head>
  <body>
    <p>You can close this window and return to Flipstack.</p>
    <script>
      // Stands in for the phone's deep link; dev/standIns/browser/links.ts listens.
      new BroadcastChannel('flipstack-deep-links').postMessage(
        `flipstack://marketplace-return${location.search}`,
      );
      window.close();
    </script>
  </body>
</html>
