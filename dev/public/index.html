<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
        background: #020617;
      }
      #notice {
        margin: 40vh 24px 0;
        color: #94a3b8;
        font: 16px system-ui;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="notice" role="status">Starting Binnacle…</p></div>
  </body>
</html>
