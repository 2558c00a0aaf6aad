export const PDF_ACTION = 'Print or PDF';

export const sharePdf = async ({ name, html }) => {
  const frame = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html, hidden: true });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove(), 60_000);
  frame.contentWindow.print();
};
