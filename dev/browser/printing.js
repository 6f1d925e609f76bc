/** Returns an object URL with the content of `uri` and the given `mimeType`, which decides how the browser opens it. */
async function createTypedUrl(uri, mimeType) {
  const response = await fetch(uri);
  return URL.createObjectURL(new Blob([await response.arrayBuffer()], { type: mimeType }));
}

function clickLink(attributes) {
  Object.assign(document.createElement('a'), attributes).click();
}

/** Stand-in for the printing service: printing opens the PDF in a new tab and sharing downloads the file. */
export function createBrowserPrinting() {
  return {
    async printPdf(uri) {
      clickLink({ href: await createTypedUrl(uri, 'application/pdf'), target: '_blank' });
    },
    async sharePdf(uri, fileName) {
      clickLink({ href: await createTypedUrl(uri, 'application/pdf'), download: fileName });
    },
    async shareText(uri, fileName) {
      clickLink({ href: await createTypedUrl(uri, 'text/plain'), download: fileName });
    },
  };
}
