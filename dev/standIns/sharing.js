function download(uri, fileName) {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

/** Downloads the file or text where a phone opens its share sheet. */
export const sharing = {
  async shareFile({ uri, fileName }) {
    // Outside the flows, the printer stand-in yields the report's HTML.
    const { type } = await (await fetch(uri)).blob();
    download(uri, type === "text/html" ? `${fileName}.html` : fileName);
  },

  async shareText(text) {
    download(URL.createObjectURL(new Blob([text], { type: "text/plain" })), "message.txt");
  },
};
