<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Checkwright</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* A phone draws no focus ring, scroll bar or drop-down border. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea,
      select {
        outline: none;
        border: none;
      }
      textarea {
        field-sizing: content;
      }
      /* The browser builds of the header and the picker name fonts that a phone maps to its own. */
      [style*='system-ui'],
      select {
        font-family: Roboto, sans-serif !important;
      }
      h1[style*='system-ui'] {
        max-width: calc(100vw - 196px);
      }
      /* FlashList mounts every row while its screen has no size. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
