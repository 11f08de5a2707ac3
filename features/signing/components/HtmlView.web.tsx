import { useState } from 'react';

import type { HtmlViewProps } from './HtmlView';

export function HtmlView({ html, title, isInteractive = true }: HtmlViewProps) {
  const [loadedHtml, setLoadedHtml] = useState<string>();
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox=""
      aria-busy={loadedHtml !== html}
      onLoad={() => setLoadedHtml(html)}
      inert={!isInteractive}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}
