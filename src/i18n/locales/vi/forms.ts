export const forms = {
  checkFields: 'Hãy sửa những mục báo đỏ.',
  uploading: 'Đang gửi ảnh… {{percent}}%',
  kept: 'Bản nháp vẫn còn trên máy. Bạn có thể gửi lại sau.',
  restored: 'Đây là bản nháp bạn viết dở lần trước.',
  discard: 'Bỏ bản nháp',
  discardTitle: 'Bỏ bản nháp này?',
  alreadySent:
    'Bản trước khi sửa đã được gửi đi rồi. Nếu gửi tiếp, bản này sẽ được đăng thêm.',
};
