<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Cuelight</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/src/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/src/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-ExtraBold;
        src: url(/assets/src/assets/fonts/Inter-ExtraBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000009;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll indicators take no space, and it draws no ring around a focused field or sheet. */
      * {
        scrollbar-width: none;
        -webkit-font-smoothing: antialiased;
      }
      input:focus,
      [tabindex='-1']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script id="bundle" src="BUNDLE_PATH"></script>
  </body>
</html>
