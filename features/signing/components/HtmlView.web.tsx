import type { HtmlViewProps } from './HtmlView';

export function HtmlView({ html, title, isInteractive = true }: HtmlViewProps) {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox=""
      inert={!isInteractive}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' }}
    />
  );
}
