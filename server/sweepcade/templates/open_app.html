<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>Sweepcade</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: linear-gradient(#0b0820, #1b1048);
        color: #f5f2ff;
        font: 17px/1.5 system-ui, sans-serif;
        text-align: center;
        text-wrap: balance;
      }
      main {
        max-width: 22rem;
        margin: 24px;
        padding: 32px 24px;
        border: 2px solid #3d3288;
        background: #181340;
      }
      header {
        color: #ffd84d;
        font: bold 28px ui-monospace, monospace;
        letter-spacing: 0.12em;
        text-shadow: 3px 3px #c2306a;
      }
      h1 {
        margin: 24px 0 8px;
        font-size: 22px;
        line-height: 1.3;
      }
      p {
        margin: 0;
        color: #c6beee;
      }
    </style>
  </head>
  <body>
    <main>
      <header>SWEEPCADE</header>
      <h1>Open Sweepcade and connect again</h1>
      <p>
        Your browser didn’t hand the sign-in back to the app. Close this page, open Sweepcade on
        your phone and tap Connect Gmail.
      </p>
    </main>
  </body>
</html>
