/** Downloads the file where a phone opens its share sheet. */
export const sharing = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
  },
};
