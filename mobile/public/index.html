<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: light-dark(#f8fafc, #0b121e);
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* Box, Words, Touchable and Glyph. In :where(), a `style` outranks them. */
      :where(.box, .words) {
        position: relative;
        box-sizing: border-box;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        list-style: none;
      }
      :where(.box) {
        display: flex;
        flex-flow: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        z-index: 0;
      }
      :where(.words) {
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: start;
        unicode-bidi: plaintext;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.one-line, .some-lines) {
        max-width: 100%;
        overflow: clip;
        text-overflow: ellipsis;
      }
      :where(.one-line) {
        overflow: hidden;
        white-space: nowrap;
        overflow-wrap: normal;
      }
      :where(.some-lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      :where(.touchable) {
        cursor: pointer;
        touch-action: manipulation;
      }
      :where(.touchable:not([aria-disabled='true'])):active {
        opacity: 0.65;
      }
      .glyph {
        position: relative;
        flex: none;
        width: 1em;
        height: 1em;
        font: 1em / 1 ionicons;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Dahlia Grower Companion.</noscript>
    <div id="root"></div>
  </body>
</html>
