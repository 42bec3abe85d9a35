import type { PdfSource } from '@mileage/core/reports';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareNewFile } from './share';

/** Renders the PDF and opens the share sheet with it. */
export function sharePdf({ name, html, paper: { width, height, margin } }: PdfSource): Promise<void> {
  return shareNewFile({ name, mimeType: 'application/pdf' }, async (file) => {
    // iOS takes the margins from here, and Android from the page's own style.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    await new File(uri).move(file);
  });
}
