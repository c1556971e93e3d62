<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Samebar: two phones</title>
    <style>
      body {
        margin: 0;
        background: #1c1c24;
        color: #f5f5f7;
        font:
          15px system-ui,
          sans-serif;
      }
      main {
        display: flex;
        gap: 16px;
        justify-content: safe center;
        align-items: center;
        min-height: 100vh;
        padding: 0 24px;
      }
      iframe {
        flex: none;
        width: 390px;
        height: min(844px, 92vh);
        border: 8px solid #000;
        border-radius: 36px;
      }
      iframe[name$="watch"] {
        width: 232px;
        height: 340px;
        border: 0;
        border-radius: 0;
      }
    </style>
  </head>
  <body>
    <main>
      <!-- A frame's name gives it storage of its own, and so its own account. -->
      <iframe name="left-watch" title="Left watch" src="/watch-face?phone=left"></iframe>
      <iframe name="left" title="Left phone" src="/"></iframe>
      <iframe name="right" title="Right phone" src="/"></iframe>
      <iframe name="right-watch" title="Right watch" src="/watch-face?phone=right"></iframe>
    </main>
  </body>
</html>
