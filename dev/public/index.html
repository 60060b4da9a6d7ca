<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Prepline preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        color-scheme: light dark;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* Covered screens keep their size, as on a phone. At zero height a recycling list would mount every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A desktop window shows the app at phone size. */
      @media (min-width: 600px) and (pointer: fine) {
        body {
          display: grid;
          place-items: center;
          background: light-dark(#e2e8f0, #020617);
        }
        #root {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow: 0 20px 60px rgb(15 23 42 / 30%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
