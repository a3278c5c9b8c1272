<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Test checkout</title>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 22rem;
        margin: 20vh auto 0;
        padding: 0 1.5rem;
        background: #06070a;
        color: #f4f5f9;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      p {
        color: #a3a9ba;
      }
      code {
        font-size: 1.25rem;
        user-select: all;
      }
    </style>
  </head>
  <body>
    <h1>Test checkout</h1>
    <p>There is nothing to pay. Close this page, and the app checks the purchase by itself.</p>
    <p>To try Restore, use this code:</p>
    <code>H7QK-3M9D-XW2F-8TNB</code>
  </body>
</html>
