const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// A class that stays in this file, so that no stored value can pass for markup.
class Markup {
  constructor(readonly markup: string) {}
}

export type Html = Markup;

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Markup) {
    return part.markup;
  }
  if (Array.isArray(part)) {
    return part.map(render).join('');
  }
  return part === false
    ? ''
    : String(part ?? '').replace(/[&<>"']/g, mark => ENTITIES[mark]);
}

/** Markup in which every value stays text. Attributes must be quoted. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(
    strings
      .map((text, index) => text.replace(/\n\s+/g, '\n') + render(parts[index]))
      .join(''),
  );
}
