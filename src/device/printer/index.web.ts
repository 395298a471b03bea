import type { Printer } from './port';

let frame: HTMLIFrameElement | undefined;

/** expo-print's web half prints the app's own page, whatever HTML it is given. */
export const printer: Printer = {
  print: ({ html, title }) =>
    new Promise((resolve) => {
      frame?.remove();
      const own = (frame = document.createElement('iframe'));
      own.title = title;
      own.inert = true;
      Object.assign(own.style, { position: 'fixed', width: 0, height: 0, border: 0 });
      // Laying hundreds of pages out in a frame without width would take longer than printing them.
      own.srcdoc = html.replace('</head>', '<style media="screen">body{display:none}</style>$&');
      own.onload = () => {
        // Resolved first, since most browsers block in `print` until their dialog closes.
        resolve();
        setTimeout(() => own.contentWindow?.print());
      };
      document.body.append(own);
    }),
};

/** Phone browsers render the frame long after `print` returns, so it stays until the user is back. */
if (typeof window !== 'undefined')
  window.addEventListener('pointerdown', () => frame?.remove(), { capture: true });
