<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Lotlane</title>
    <style>
      /* font faces */
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #030407;
        color-scheme: dark;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* Under `display: none`, which the stack gives covered screens, FlashList mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      window.apiPort = API_PORT;
    </script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
