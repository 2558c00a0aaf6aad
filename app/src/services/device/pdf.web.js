export const PDF_ACTION = 'Print or PDF';

const PRINT_ONLY_THE_COPY = `
  @page { size: A4; margin: 14mm; }
  @media screen { #printed { display: none; } }
  @media print {
    html, body { display: block !important; height: auto !important; overflow: visible !important; background: none !important; }
    body > :not(#printed) { display: none !important; }
  }`;

/**
 * A phone's Chrome prints the whole page even when asked for a frame, so a copy takes the app's place on paper.
 * Printing may carry on after `print` returns, so the copy stays until the app is next touched.
 */
export const sharePdf = async ({ name, html }) => {
  document.getElementById('printed')?.remove();
  const copy = Object.assign(document.createElement('div'), { id: 'printed' });
  copy.append(Object.assign(document.createElement('style'), { textContent: PRINT_ONLY_THE_COPY }));
  // In a shadow root, so that its styles and the app's keep apart.
  copy.attachShadow({ mode: 'open' }).append(new DOMParser().parseFromString(html, 'text/html').documentElement);
  document.body.append(copy);

  // A saved PDF is named after the page's title.
  document.title = name;
  const putBack = () => {
    copy.remove();
    document.title = 'Putlog';
  };
  window.addEventListener('pointerdown', putBack, { once: true, capture: true });
  window.print();
};
