import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../ports';
import type { ReactElement } from 'react';

const OWN_PAGE = 'about:blank';
// An address outside this list would go straight to the system, unasked.
const EVERY_ORIGIN = ['*'];

export function HtmlView({
  html,
  title,
  onOpenLink,
  style,
}: HtmlViewProps): ReactElement {
  return (
    <WebView
      // The WebView doesn't read `aria-label`.
      accessibilityLabel={title}
      source={{ html }}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={({ url }) => {
        if (url !== OWN_PAGE) {
          onOpenLink(url);
        }
        return url === OWN_PAGE;
      }}
      containerStyle={style}
    />
  );
}
