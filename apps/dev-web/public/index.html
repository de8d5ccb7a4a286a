<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <link rel="icon" href="data:,">
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { display: flex; flex: 1; height: 100%; margin: 0; overflow: hidden; }

      /* A covered screen keeps its layout but, as on a phone, is neither painted nor focusable. */
      [aria-hidden="true"]:has(h1) { visibility: hidden; }

      #demo { position: fixed; inset: auto 16px 92px; min-height: 48px; border: 1px dashed; border-radius: 10px; background: Canvas; color: CanvasText; font: 17px Barlow_600SemiBold, sans-serif; cursor: pointer; }

      /* On a wide window the app sits in a phone-sized frame. The transform keeps its sheets inside. */
      @media (min-width: 600px) {
        html { align-items: center; justify-content: center; background: #59667c; }
        body { flex: none; width: 390px; height: min(844px, 100% - 48px); border: 10px solid #000; border-radius: 32px; transform: translateZ(0); }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
