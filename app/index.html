<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#226854" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Putlog</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #226854;
      }
      body {
        display: flex;
        flex-direction: column;
      }
      #root {
        display: flex;
        min-height: 0;
      }
      #too-old {
        margin: 0;
        padding: 16px;
        font: 17px/1.4 sans-serif;
        color: #92400e;
        background: #fef3c7;
      }
      /* This unit came with the oldest browsers that the app is built for. An older one may run none of our script. */
      @supports (height: 1lh) {
        #too-old {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <p id="too-old">
      This browser is too old for Putlog, which needs iOS or Safari 16.4, Chrome 109 or Firefox 120. Update it, or ask
      your supervisor to clock you in.
    </p>
    <div id="root"></div>
    <script type="module" src="/index.web.js"></script>
  </body>
</html>
