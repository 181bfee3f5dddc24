import { waitForDelay } from '../waitForDelay';

/** After this long, the document prints without the images that are still loading. */
const IMAGE_TIMEOUT_MS = 15_000;

let previousFrame: HTMLIFrameElement | undefined;

/** expo-print ignores `html` in a browser, where it prints the current page. */
export async function printHtml(html: string): Promise<void> {
  // Some browsers return from `print` while the dialog is open, so the next call removes the frame.
  previousFrame?.remove();
  const frame = (previousFrame = document.createElement('iframe'));
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  const loading = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await Promise.race([loading, waitForDelay(IMAGE_TIMEOUT_MS)]);
  frame.contentWindow?.print();
}
