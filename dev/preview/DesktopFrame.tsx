import React, {useEffect, useRef, useState} from 'react';

const PHONES = {
  regular: {width: 390, height: 844, topInset: 47, bottomInset: 34},
  small: {width: 320, height: 568, topInset: 20, bottomInset: 0},
};

/** The fake eBay listens on the port after the API's. */
function getStorefrontUrl(apiBaseUrl: string): string {
  const url = new URL(apiBaseUrl);
  url.port = String(Number(url.port) + 1);
  return url.origin;
}

/** Shows the app in a phone-sized iframe beside links to the dev tools. */
export function DesktopFrame({apiBaseUrl}: {apiBaseUrl: string}) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isSmallPhone, setIsSmallPhone] = useState(false);
  const [isLargeText, setIsLargeText] = useState(false);
  const [loadCount, setLoadCount] = useState(0);
  const {width, height, topInset, bottomInset} =
    PHONES[isSmallPhone ? 'small' : 'regular'];

  useEffect(() => {
    frameRef.current?.contentWindow?.simulateDevice?.({
      fontScale: isLargeText ? 2 : 1,
      topInset,
      bottomInset,
    });
  }, [isLargeText, topInset, bottomInset, loadCount]);

  return (
    <main className="desktop">
      <iframe
        ref={frameRef}
        title="Flipstack"
        src={window.location.href}
        width={width}
        height={height}
        onLoad={() => setLoadCount(count => count + 1)}
      />
      <aside>
        <h1>Flipstack</h1>
        <p>The phone app, with stand-ins for the camera and for eBay.</p>
        <a href={`${apiBaseUrl}/dev/inbox`} target="_blank" rel="noreferrer">
          Mail inbox <small>Sign-in codes arrive here</small>
        </a>
        <a href={getStorefrontUrl(apiBaseUrl)} target="_blank" rel="noreferrer">
          Fake eBay storefront <small>Published listings appear here</small>
        </a>
        <label>
          <input
            type="checkbox"
            checked={isSmallPhone}
            onChange={event => setIsSmallPhone(event.target.checked)}
          />
          Small phone (320 × 568)
        </label>
        <label>
          <input
            type="checkbox"
            checked={isLargeText}
            onChange={event => setIsLargeText(event.target.checked)}
          />
          200% text
        </label>
      </aside>
    </main>
  );
}
