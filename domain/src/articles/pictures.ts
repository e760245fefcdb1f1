/** A picture's id while it is edited, and its address once it is stored. */
type Picture = { id: string; url: string };

const MARK = /!\[((?:[^[\]\n]|\[[^[\]\n]*\])*)\]\((anh-\w+)\)/g;

/** What stands for a picture in the editor's text, where its address would fill four lines. */
export function pictureName(id: string): string {
  return `anh-${id.replace(/\.jpg$/, '').slice(-5)}`;
}

/** Puts a picture's mark in a paragraph of its own, after the line that holds `position`. */
export function insertPicture(text: string, id: string, position = text.length): string {
  const lineEnd = `${text}\n`.indexOf('\n', Math.min(position, text.length));
  return [
    text.slice(0, lineEnd).trimEnd(),
    `![](${pictureName(id)})`,
    text.slice(lineEnd).replace(/^\n+/, ''),
  ]
    .filter(Boolean)
    .join('\n\n');
}

/** The text to store. A picture with no mark goes last; a mark with no picture goes. */
export function placePictures(text: string, pictures: Picture[]): string {
  const urls = new Map(pictures.map(({ id, url }) => [pictureName(id), url]));
  const marked = Array.from(text.matchAll(MARK), mark => mark[2]);
  return pictures
    .filter(({ id }) => !marked.includes(pictureName(id)))
    .reduce((whole, { id }) => insertPicture(whole, id), text)
    .replace(MARK, (_mark, caption, name) =>
      urls.has(name) ? `![${caption}](${urls.get(name)})` : '',
    )
    .trim();
}

/** The text to edit. A stored picture's id is its address. */
export function namePictures(bodyMarkdown: string, urls: string[]): string {
  return urls.reduce(
    (text, url) => text.split(`](${url})`).join(`](${pictureName(url)})`),
    bodyMarkdown,
  );
}
