import { colors, radius, space, tones, typeScale } from '@/theme';

import type { TypeVariant } from '@/theme';

function sized(variant: TypeVariant): string {
  const { fontSize, lineHeight } = typeScale[variant];
  return `font-size: ${fontSize}px; line-height: ${lineHeight / fontSize};`;
}

// The page can't reach the app's font files, so it is set in the phone's own face.
export const PAGE_STYLES = `
body { margin: 0; background: ${colors.card}; color: ${colors.ink}; overflow-wrap: break-word;
  font: ${typeScale.title.fontSize}px/1.6 -apple-system, Roboto, Arial, sans-serif; }
article { max-width: 40em; margin: auto; padding: ${space.lg}px ${space.gutter}px ${space.xxl}px; }
h1, h2, h3, h4, strong, th { font-weight: 600; }
h1 { ${sized('headline')} margin: ${space.sm}px 0 ${space.lg}px; }
h2 { ${sized('screenTitle')} }
h3, h4 { ${sized('title')} }
h2, h3, h4 { margin: ${space.xl}px 0 ${space.sm}px; color: ${colors.brandDeep}; }
p, ul, ol, table, pre, blockquote { margin: 0 0 ${space.lg}px; }
ul, ol { padding-left: ${space.xl}px; }
li { margin-bottom: ${space.sm}px; }
li::marker, a[href] { color: ${colors.brand}; font-weight: 600; }
img { display: block; width: 100%; border-radius: ${radius.row}px; }
blockquote { padding: ${space.md}px ${space.lg}px; border-radius: ${radius.row}px;
  background: ${tones.green.pale}; color: ${tones.green.dark}; }
blockquote > :last-child { margin: 0; }
table { ${sized('body')} width: 100%; border-collapse: collapse; }
th, td { padding: ${space.sm}px; border-bottom: 1px solid ${colors.lineStrong};
  text-align: left; vertical-align: top; }
th { background: ${colors.page}; }
pre { white-space: pre-wrap; }
hr { border: 0; border-top: 1px solid ${colors.lineStrong}; }
.cover { max-height: 57vw; object-fit: cover; border-radius: 0; }
.facts, .caption { ${sized('small')} color: ${colors.inkSoft}; }
.caption { display: block; margin-top: ${space.sm}px; text-align: center; }
.facts b { margin-right: ${space.sm}px; padding: ${space.xs}px ${space.md}px; font-weight: 600;
  border-radius: ${radius.round}px; background: ${tones.green.pale}; color: ${tones.green.dark}; }
`;
