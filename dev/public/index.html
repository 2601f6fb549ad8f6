<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tapedrop</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        display: flex;
        height: 100%;
        overflow: hidden;
        background: #8b8b94;
      }
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        overflow: clip;
        background: #17171c;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The transform keeps sheets, which are position: fixed, inside the phone. */
      @media (min-width: 500px) {
        body {
          width: 390px;
          height: min(844px, 100% - 24px);
          border-radius: 28px;
          transform: translateZ(0);
        }
      }
      /* Match a phone, which has no image dragging or focus ring and composites a moving view as a layer. */
      img {
        pointer-events: none;
      }
      input {
        outline: none;
      }
      [data-testid$='-card'] {
        will-change: transform;
      }
      .notification {
        position: fixed;
        inset: 8px 8px auto;
        z-index: 10000;
        padding: 12px 16px;
        border: 0;
        border-radius: 16px;
        background: #ececf1;
        font: 15px/1.4 system-ui;
        text-align: left;
        white-space: pre-line;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
