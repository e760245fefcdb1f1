<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#1a6b3c" />
    <title>Được Mùa</title>
    <link rel="icon" href="/assets/assets/logo.png" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/assets/fonts/Inter-Regular.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/assets/fonts/Inter-Medium.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/assets/fonts/Inter-SemiBold.ttf);
        font-display: swap;
      }

      html {
        display: flex;
        height: 100%;
        background: #e4ebe4;
        color-scheme: only light;
      }
      /* Containment keeps modals, which are fixed children of the body, inside the phone. */
      body {
        width: 100%;
        height: 100%;
        margin: auto;
        contain: strict;
        background: #fff;
      }
      #root {
        display: flex;
        height: 100%;
      }
      @media (min-width: 600px) and (pointer: fine) {
        body {
          width: 390px;
          height: min(844px, 100% - 48px);
          border-radius: 24px;
          box-shadow:
            0 0 0 8px #16231b,
            0 24px 64px #16231b55;
        }
      }

      #splash {
        position: fixed;
        inset: 0;
        background: #1a6b3c url(/assets/assets/logo.png) center / 160px no-repeat;
      }

      /* What the phone's system would draw. */
      dialog,
      [popover] {
        box-sizing: border-box;
        width: 312px;
        padding: 20px;
        border: 0;
        border-radius: 16px;
        font:
          16px/1.4 Inter-Regular,
          sans-serif;
      }
      dialog::backdrop {
        background: #0008;
      }
      dialog h2 {
        margin: 0 0 12px;
        font:
          18px Inter-SemiBold,
          sans-serif;
      }
      dialog :is(input, button) {
        box-sizing: border-box;
        width: 100%;
        height: 48px;
        margin-top: 8px;
        padding: 0 12px;
        border: 1px solid #767676;
        border-radius: 8px;
        background: none;
        font: inherit;
      }
      dialog button[value='chosen'] {
        border: 0;
        background: #1a6b3c;
        color: #fff;
      }
      [popover] {
        margin-bottom: 96px;
        background: #16231b;
        color: #fff;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <template id="account-chooser">
      <dialog aria-labelledby="account-title">
        <form method="dialog">
          <h2 id="account-title">Test sign-in: <slot></slot></h2>
          <label
            >Any e-mail address <input type="email" value="nongdan@example.com" required
          /></label>
          <button value="chosen">Use this account</button>
          <button formnovalidate>Cancel</button>
        </form>
      </dialog>
    </template>
    <template id="share-note">
      <output popover
        >This browser has no share sheet, so the message is on the clipboard.</output
      >
    </template>
    <script src="/app.js"></script>
  </body>
</html>
