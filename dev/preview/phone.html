<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Versine</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'CMUSerif-Roman';
        src: url('../../assets/fonts/CMUSerif-Roman.ttf');
      }
      @font-face {
        font-family: 'Spectral-Regular';
        src: url('../../assets/fonts/Spectral-Regular.ttf');
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no permanent scroll bar and no focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./startPhone.ts"></script>
  </body>
</html>
