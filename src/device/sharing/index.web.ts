import type { Sharing } from './types';

const DOWNLOAD_GRACE_MS = 60_000;

export const sharing: Sharing = {
  async exportFile(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'text/plain' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  },

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.txt,text/plain',
      });
      const finish = () => {
        const file = input.files?.[0];
        input.remove();
        if (!file) return resolve(null);
        resolve({
          name: file.name,
          size: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
        });
      };
      // Safari drops the choice if the input is not in the page.
      document.body.append(Object.assign(input, { hidden: true, onchange: finish, oncancel: finish }));
      input.click();
    }),
};
