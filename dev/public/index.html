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
      /* A web page needs a heading for screen readers, also while the app is loading. */
      body > header {
        position: absolute;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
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
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']:checked) {
        background-color: #fff !important;
      }
      /* A platform header insets its own buttons. */
      #root div:has(> div > div > h1[aria-level]) {
        padding-inline: 4px;

        /* It truncates its title to make room for them, and its back button is a full target. */
        div:has(h1) {
          flex-shrink: 1;
        }
        div:has(> h1) + div,
        div:has(+ div > h1) {
          min-width: fit-content;
        }
        a {
          min-width: 44px;
          min-height: 44px;
          margin: 0;
          justify-content: center;
        }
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
    <header><h1>Browser preview</h1></header>
    <div id="root"></div>
  </body>
</html>
