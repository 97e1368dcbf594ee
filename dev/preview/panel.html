<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Checkwright preview</title>
    <style>
      body {
        margin: 0;
        font:
          14px system-ui,
          sans-serif;
        color: #333;
        background: #e6e9ee;
      }
      #root {
        display: flex;
        justify-content: center;
        align-items: flex-start;
        gap: 32px;
        padding: 24px;
      }
      aside {
        display: grid;
        gap: 10px;
        width: 220px;
        flex: none;
      }
      h1,
      h2 {
        margin: 8px 0 0;
        font-size: 16px;
      }
      label {
        display: grid;
        gap: 2px;
        font-size: 12px;
      }
      button,
      select {
        padding: 6px;
        font: inherit;
        font-size: 14px;
      }
      iframe {
        flex: none;
        max-height: calc(100vh - 68px);
        border: 10px solid #222;
        border-radius: 32px;
        background: #fff;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
