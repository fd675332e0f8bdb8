let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog on a page, where "Save as PDF" is. */
export async function saveAsPdf(html: string, name: string): Promise<void> {
  // It stays until the next one, since some browsers print after returning.
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = name;
  page.setAttribute('sandbox', 'allow-same-origin allow-modals');
  page.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
  page.srcdoc = html;
  await new Promise(resolve => {
    page.addEventListener('load', resolve);
    document.body.append(page);
  });
  page.contentWindow?.print();
}
