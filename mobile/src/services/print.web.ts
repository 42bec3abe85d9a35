import type { PdfSource } from '@mileage/core/reports';

/** Opens the browser's print dialog, which saves the PDF. expo-print would print the app's own page. */
export async function sharePdf({ html }: PdfSource): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  await new Promise((loaded) => {
    frame.addEventListener('load', loaded);
    document.body.append(frame);
  });
  // A browser may name the file after the outer page.
  const { title } = document;
  document.title = frame.contentDocument?.title ?? title;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = title;
    // Not at once: the browser still works on the frame while it reports the end of printing.
    setTimeout(() => frame.remove());
  });
  frame.contentWindow?.print();
}
