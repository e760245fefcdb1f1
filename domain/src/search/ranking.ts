import { foldedWords, markedWords } from './words';

function countShared(typed: string[], words: string[]): number {
  const present = new Set(words);
  return typed.filter(word => present.has(word)).length;
}

/** Posts with the very marks that were typed, then those with whole words. Ties keep their order. */
export function closestFirst<Post>(
  posts: Post[],
  typed: string,
  textsOf: (post: Post) => string[],
): Post[] {
  const folded = foldedWords(typed);
  const marked = markedWords(typed);
  // Someone who types no marks at all isn't asking for posts that have none.
  const usesMarks = marked.join() !== folded.join();
  return posts
    .map((post, place) => {
      const text = textsOf(post).join(' ');
      const exact = usesMarks ? countShared(marked, markedWords(text)) : 0;
      return { post, place, exact, whole: countShared(folded, foldedWords(text)) };
    })
    .sort((a, b) => b.exact - a.exact || b.whole - a.whole || a.place - b.place)
    .map(({ post }) => post);
}
