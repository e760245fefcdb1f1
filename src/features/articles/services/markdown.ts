import markdownIt from 'markdown-it';

/** The address to load for each picture that the text may name. Any other is left out. */
export type Pictures = Map<string, string>;

// Raw HTML stays text, and a new line in the editor's box is a new line on the page.
const markdown = markdownIt({ html: false, breaks: true });

export const { escapeHtml } = markdown.utils;

export function isSecureLink(url: string): boolean {
  return /^https:\/\/[^/]/i.test(url);
}

markdown.renderer.rules.link_open = (tokens, index) => {
  const url = String(tokens[index].attrGet('href'));
  return isSecureLink(url) ? `<a href="${escapeHtml(url)}">` : '<a>';
};

markdown.renderer.rules.image = (tokens, index, options, env, renderer) => {
  const token = tokens[index];
  const address = (env?.pictures as Pictures).get(String(token.attrGet('src')));
  if (!address) {
    return '';
  }
  const words = escapeHtml(
    renderer.renderInlineAsText(token.children ?? [], options, env),
  );
  const caption = words && `<span class="caption">${words}</span>`;
  // The caption is its description, so a picture that can't load offline takes no room.
  return `<img src="${escapeHtml(address)}" alt="">${caption}`;
};

export function renderMarkdown(text: string, pictures: Pictures): string {
  return markdown.render(text, { pictures });
}
