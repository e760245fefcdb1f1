export const articles = {
  title: 'Tin tức và kỹ thuật',
  article: 'Bài viết',
  kinds: { news: 'Tin tức', technique: 'Kỹ thuật' },
  latest: 'Tin mới',
  failed: 'Chưa tải được tin',
  bookmarks: 'Đã lưu',
  bookmark: 'Lưu bài này',
  unbookmark: 'Bỏ lưu',
  bookmarked: 'Đã lưu bài. Không có mạng vẫn đọc được.',
  unbookmarked: 'Đã bỏ lưu bài',
  tooManyBookmarks: 'Bạn đã lưu đủ {{max}} bài. Hãy bỏ lưu một bài cũ trước.',
  withdrawn: {
    title: 'Bài này không còn nữa',
    text: 'Ban biên tập đã gỡ bài, hoặc đường dẫn không đúng.',
    others: 'Xem bài khác',
  },
  empty: {
    news: { title: 'Chưa có tin nào', text: 'Tin mới sẽ hiện ở đây. Hãy quay lại sau.' },
    technique: {
      title: 'Chưa có bài kỹ thuật',
      text: 'Hãy xem cây trồng khác, hoặc hỏi chuyên gia ở Diễn đàn.',
    },
    bookmarks: {
      title: 'Bạn chưa lưu bài nào',
      text: 'Mở một bài rồi bấm dấu lưu ở góc trên để đọc lại cả khi không có mạng.',
    },
    guest: {
      title: 'Lưu bài để đọc ngoài đồng',
      text: 'Đăng nhập để lưu những bài hay và đọc lại cả khi không có mạng.',
    },
    own: {
      title: 'Bạn chưa viết bài nào',
      text: 'Bản nháp và bài đã đăng của bạn sẽ nằm ở đây.',
    },
  },
  editor: {
    mine: 'Bài đã soạn',
    write: 'Viết bài mới',
    writeText: 'Tin tức hoặc kỹ thuật',
    edit: 'Sửa bài',
    compose: 'Soạn bài',
    preview: 'Xem trước',
    kind: 'Loại bài',
    title: 'Tiêu đề',
    cover: 'Ảnh bìa',
    text: 'Nội dung',
    textHint:
      'Gõ ## đầu dòng để làm đề mục, - để liệt kê, **chữ** để in đậm, [chữ](https://…) để dẫn nguồn.',
    pictures: 'Ảnh trong bài',
    picturesHint:
      'Tối đa {{max}} ảnh. Ghi chú thích vào giữa hai dấu [ ]. Ảnh chưa chèn sẽ nằm cuối bài.',
    insert: 'Chèn vào bài',
    inserted: 'Đã chèn ảnh sau dòng đang soạn',
    keepDraft: 'Lưu bản nháp',
    publish: 'Đăng bài',
    correct: 'Lưu bản sửa',
    read: 'Xem bài',
    unpublish: 'Gỡ bài',
    unpublishTitle: 'Gỡ bài này?',
    takeDownText:
      'Bài này do người khác viết và chỉ họ mới đăng lại được. Nếu họ đã xóa tài khoản, bài sẽ bị xóa hẳn.',
    unpublishText:
      'Bài sẽ trở về bản nháp và chỉ mình bạn thấy. Bạn có thể đăng lại sau.',
    deleteTitle: 'Xóa bản nháp này?',
    status: { draft: 'Bản nháp', published: 'Đã đăng' },
    sent: {
      draft: 'Đã lưu bản nháp',
      published: 'Đã đăng bài',
      corrected: 'Đã lưu bản sửa',
      unpublished: 'Đã gỡ bài',
    },
  },
};
