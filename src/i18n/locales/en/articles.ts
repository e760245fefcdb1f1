import type { English } from '../../types';

export const articles: English<'articles'> = {
  title: 'News and techniques',
  article: 'Article',
  kinds: { news: 'News', technique: 'Techniques' },
  latest: 'Latest news',
  failed: 'The news didn’t load',
  bookmarks: 'Saved',
  bookmark: 'Bookmark this article',
  unbookmark: 'Remove bookmark',
  bookmarked: 'Bookmarked. You can read it offline.',
  unbookmarked: 'Bookmark removed',
  tooManyBookmarks: 'You have {{max}} bookmarks already. Remove an old one first.',
  withdrawn: {
    title: 'This article is gone',
    text: 'Its editor took it down, or the link is wrong.',
    others: 'See other articles',
  },
  empty: {
    news: { title: 'No news yet', text: 'New items will appear here. Come back later.' },
    technique: {
      title: 'No techniques yet',
      text: 'Look at another crop, or ask an expert in the Forum.',
    },
    bookmarks: {
      title: 'No bookmarks yet',
      text: 'Open an article and tap the bookmark at the top to read it again, even offline.',
    },
    guest: {
      title: 'Save articles for the field',
      text: 'Sign in to bookmark articles and read them again, even offline.',
    },
    own: {
      title: 'You have written nothing yet',
      text: 'Your drafts and published articles will be here.',
    },
  },
  editor: {
    mine: 'My articles',
    write: 'Write an article',
    writeText: 'News or a technique',
    edit: 'Edit article',
    compose: 'Write',
    preview: 'Preview',
    kind: 'Section',
    title: 'Title',
    cover: 'Cover picture',
    text: 'Text',
    textHint:
      'Start a line with ## for a heading or - for a list. Use **words** for bold and [words](https://…) for a link.',
    pictures: 'Pictures inside',
    picturesHint:
      'Up to {{max}}. Write a caption between the [ ]. A picture that you don’t insert goes at the end.',
    insert: 'Insert in the text',
    inserted: 'Picture inserted after the current line',
    keepDraft: 'Save as a draft',
    publish: 'Publish',
    correct: 'Save the correction',
    read: 'Read',
    unpublish: 'Unpublish',
    unpublishTitle: 'Unpublish this article?',
    takeDownText:
      'Someone else wrote it, and only they can publish it again. If their account is gone, it is deleted.',
    unpublishText:
      'It becomes a draft that only you can see. You can publish it again later.',
    deleteTitle: 'Delete this draft?',
    status: { draft: 'Draft', published: 'Published' },
    sent: {
      draft: 'Draft saved',
      published: 'Article published',
      corrected: 'Correction saved',
      unpublished: 'Article unpublished',
    },
  },
};
