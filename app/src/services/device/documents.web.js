const KINDS = { document: 'application/pdf,image/*', spreadsheet: '.csv,.tsv,.txt,.xlsx' };

export const pickDocument = (kind = 'document') =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: KINDS[kind],
      hidden: true,
    });
    const finish = () => {
      const [file] = input.files;
      input.remove();
      resolve(file ? { uri: URL.createObjectURL(file), name: file.name, size: file.size } : null);
    };
    // Safari reports the choice only for an input that is in the page.
    document.body.appendChild(Object.assign(input, { onchange: finish, oncancel: finish })).click();
  });

export const openDocument = ({ uri, name }) =>
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
