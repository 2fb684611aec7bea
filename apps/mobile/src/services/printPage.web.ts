let frame: HTMLIFrameElement | undefined;

/** Browsers may still be reading the page when `print` returns, so it stays until its screen closes. */
export const forgetPrintedPage = () => frame?.remove();

/** Prints from a frame of its own: expo-print would print the app's screen instead. */
export async function printPage(html: string): Promise<void> {
  forgetPrintedPage();
  const page = (frame = Object.assign(document.createElement('iframe'), {
    title: 'Page to print',
    srcdoc: html,
  }));
  // Some browsers print a frame that is not displayed as a blank sheet.
  Object.assign(page.style, {
    position: 'fixed',
    width: '0',
    height: '0',
    border: '0',
    visibility: 'hidden',
  });
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  page.contentWindow?.print();
}
