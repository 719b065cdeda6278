<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Sticky Note Diary</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* A covered screen keeps its layout, as on phones. Measured as 0, a list would lose its place and a canvas its surface. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The other tabs only lie behind the shown one, where they would still take the focus. */
      [style*='z-index: -1'] [aria-hidden='true'] {
        visibility: hidden;
      }
      /* Korean labels break between words. */
      html:lang(ko) {
        word-break: keep-all;
      }
      /* The caret and the selection take the paper's text colour, as on phones. */
      textarea {
        outline: none;
      }
      textarea::selection {
        background: color-mix(in srgb, currentColor 22%, transparent);
      }
      /* Forced colours take every fill away and show every clear border, so the chosen control is marked afresh. */
      @media (forced-colors: active) {
        [aria-checked='false'] {
          border-color: Canvas !important;
        }
        :is([aria-checked='true'], [aria-selected='true'])::after {
          content: '';
          position: absolute;
          inset: 0;
          border: 3px solid Highlight;
          border-radius: inherit;
        }
        :is([role='dialog'], [role='alert']):not(:empty) {
          outline: 1px solid !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
