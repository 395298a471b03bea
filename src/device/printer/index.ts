import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Paper, Printer } from './port';

const LETTER_REGIONS = ['US', 'CA', 'MX'];
/** In points. iOS ignores the page's own margins; Android ignores these. */
// eslint-disable-next-line no-restricted-syntax -- expo-print's own names, equal on both sides
const margins = { top: 34, bottom: 34, left: 34, right: 34 };

function pageOf({ html, landscape }: Paper) {
  const isLetter = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '');
  const [short, long] = isLetter ? [612, 792] : [595, 842];
  return { html, margins, width: landscape ? long : short, height: landscape ? short : long };
}

export const printer: Printer = {
  async print(paper) {
    try {
      await printAsync({
        ...pageOf(paper),
        orientation: paper.landscape ? 'landscape' : 'portrait',
      });
    } catch (error) {
      // iOS rejects when its dialog is closed without printing.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async toPdf(paper) {
    const file = new File((await printToFileAsync(pageOf(paper))).uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
