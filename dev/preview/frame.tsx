import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { ControlPanel } from './ControlPanel';

const MIN_FRAME_WINDOW_WIDTH = 760;

/** The frame shows on a wide window, and on any window whose URL has the `controls` parameter. */
export function isFrameNeeded(): boolean {
  if (window.parent !== window) return false;
  return window.innerWidth >= MIN_FRAME_WINDOW_WIDTH || new URLSearchParams(location.search).has('controls');
}

/** The app runs in an iframe, so that its window size, modals and sheets follow the phone's bounds. */
function Frame(): ReactElement {
  const [iframe, setIframe] = useState<HTMLIFrameElement | null>(null);
  const [loadCount, setLoadCount] = useState(0);
  const appWindow = loadCount > 0 ? iframe?.contentWindow : null;
  return (
    <main className="preview">
      <iframe
        ref={setIframe}
        title="Inkpace"
        src={location.href}
        onLoad={() => setLoadCount(loadCount + 1)}
      />
      {appWindow && <ControlPanel key={loadCount} appWindow={appWindow} />}
    </main>
  );
}

export function mountFrame(): void {
  document.body.classList.add('preview-page');
  createRoot(document.body.appendChild(document.createElement('div'))).render(<Frame />);
}
