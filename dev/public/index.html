<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        color-scheme: light dark;
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: light-dark(#f3f4f6, #0c0f14);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      /* The app draws a field's focus on its frame. */
      input,
      textarea {
        outline: none;
      }
      /* A platform header insets its own buttons. */
      #root div:has(> div > div > h1[aria-level]) {
        padding-inline: 4px;
      }

      /* On a desktop, the preview is framed at phone width. */
      @media (min-width: 600px) and (hover: hover) {
        body {
          display: grid;
          place-items: center;
          background: light-dark(#d9dce2, #22272f);
        }
        #root {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
