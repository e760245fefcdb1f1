import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HtmlViewProps } from '@/device';

export function HtmlView({
  html,
  title,
  onOpenLink,
  style,
}: HtmlViewProps): ReactElement {
  const [page, setPage] = useState<Document | null>(null);

  useEffect(() => {
    function openOutside(event: MouseEvent): void {
      const link = (event.target as Element).closest<HTMLAnchorElement>('a[href]');
      if (link) {
        event.preventDefault();
        onOpenLink(link.href);
      }
    }
    page?.addEventListener('click', openOutside);
    return () => page?.removeEventListener('click', openOutside);
  }, [page, onOpenLink]);

  return (
    <View style={[styles.frame, style]}>
      {/* The same origin lets us hear its clicks; without allow-scripts it runs nothing. */}
      <iframe
        sandbox="allow-same-origin"
        srcDoc={html}
        title={title}
        onLoad={event => setPage(event.currentTarget.contentDocument)}
        style={styles.page}
      />
    </View>
  );
}

const styles = { frame: { flex: 1 }, page: { flex: 1, minHeight: 0, border: 0 } };
