/** React Native sizes its window by the visual viewport, which on a desktop is wider than the frame. */
export function fitWindowToFrame(): void {
  const viewport = window.visualViewport!;
  Object.defineProperties(viewport, {
    width: { get: () => document.body.clientWidth / viewport.scale },
    height: { get: () => document.body.clientHeight / viewport.scale },
  });
}

export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}

/** Adds a copy of one of the page's templates. The caller removes it. */
export function addFromTemplate<E extends HTMLElement>(id: string): E {
  const template = document.getElementById(id) as HTMLTemplateElement;
  return document.body.appendChild(template.content.children[0].cloneNode(true) as E);
}
