import { generatePDF } from 'react-native-html-to-pdf';
import { shareFileAt } from './shareFile';

const A4_POINTS = { width: 595, height: 842 };

export const PDF_ACTION = 'Share PDF';

/** Turns a page of HTML into a PDF and offers it to other apps. In a browser it opens the print dialog, which can save one. */
export const sharePdf = async ({ name, html }) => {
  // With no `directory` the file goes to the cache, the one private folder that Android's share sheet may read.
  const { filePath } = await generatePDF({ html, fileName: name, padding: 36, bgColor: '#ffffff', ...A4_POINTS });
  await shareFileAt(filePath, 'application/pdf');
};
