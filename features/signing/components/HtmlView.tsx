import { WebView } from 'react-native-webview';

export type HtmlViewProps = { html: string; title: string; isInteractive?: boolean };

/** Shows a self-contained page. It runs no script and follows no link. */
export function HtmlView({ html, title, isInteractive = true }: HtmlViewProps) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      javaScriptEnabled={false}
      // An origin outside this list would open in the system browser.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:')}
      dataDetectorTypes={['none']}
      scrollEnabled={isInteractive}
      showsVerticalScrollIndicator={isInteractive}
      incognito
      style={{ flex: 1 }}
    />
  );
}
