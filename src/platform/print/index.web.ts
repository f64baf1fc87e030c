import type { Printer } from './contract';

const FRAME_ID = 'printed-report';

/** The report is printed from a frame of its own, so that none of the app is on the paper. */
function loadInFrame(title: string, html: string): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title,
    srcdoc: html,
    tabIndex: -1,
    ariaHidden: 'true',
  });
  // Some browsers print nothing from a frame that is not displayed.
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export const printer: Printer = {
  action: 'Save as PDF',
  render: async ({ html }) => new TextEncoder().encode(html),
  handOver: async (title, html) => {
    const frame = await loadInFrame(title, new TextDecoder().decode(html));
    if (!frame.contentWindow) throw new Error('The browser did not open the report for printing.');
    // Browsers name the PDF after the outer page.
    const appTitle = document.title;
    document.title = title;
    frame.contentWindow.addEventListener('afterprint', () => {
      document.title = appTitle;
      setTimeout(() => frame.remove());
    });
    frame.contentWindow.print();
  },
};
