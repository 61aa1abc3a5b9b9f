<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pocketfold</title>
    <!-- Without an inline icon, the browser requests /favicon.ico at every navigation. -->
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      /* A phone draws no focus ring around a field, and its scroll bars take no width. */
      input:focus,
      textarea:focus,
      [aria-label='Close sheet']:focus {
        outline: none;
      }

      * {
        scrollbar-width: none;
      }

      /* A modal is appended to the body. This confines it to the phone frame of DevApp.tsx. */
      @media (min-width: 900px) {
        body > div:not(#root):has([aria-label='Close sheet']) {
          position: fixed;
          inset: 16px 0;
          width: 390px;
          max-height: 844px;
          margin: auto;
          border-radius: 28px;
          contain: paint;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
