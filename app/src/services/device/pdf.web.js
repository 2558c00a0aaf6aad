export const PDF_ACTION = 'Print or PDF';

let frame;

/** Printing may carry on after `print` returns, so the frame stays until the next one replaces it. */
export const sharePdf = async ({ name, html }) => {
  frame?.remove();
  // Sized to nothing, as some browsers print a hidden frame blank.
  frame = Object.assign(document.createElement('iframe'), {
    title: name,
    srcdoc: html,
    inert: true,
    style: 'position: fixed; width: 0; height: 0; border: 0',
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
};
