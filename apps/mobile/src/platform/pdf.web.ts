/** Phones' browsers report the end of printing while their dialog still reads the page. */
const KEPT_MS = 60_000;

/** The browser names the file after the document's title. */
export async function sharePdf(_name: string, html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Print', tabIndex: -1 });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  // A frame with `display: none` prints blank in Firefox and Safari.
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove(), KEPT_MS));
  frame.contentWindow?.print();
}
