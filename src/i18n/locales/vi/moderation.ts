export const moderation = {
  reason: {
    scam: 'Lừa đảo, hàng giả',
    harmful: 'Thuốc cấm, chỉ dẫn gây hại',
    abuse: 'Xúc phạm, thô tục',
    spam: 'Quảng cáo rác, đăng lặp',
    other: 'Nội dung không phù hợp khác',
  },
  report: {
    topic: 'Báo cáo bài viết',
    reply: 'Báo cáo câu trả lời',
    listing: 'Báo cáo tin đăng',
    why: 'Vì sao bạn báo cáo?',
    sent: 'Đã nhận báo cáo. Người đăng không biết ai báo cáo.',
  },
  hidden: {
    title: 'Đang tạm ẩn, chờ xem xét',
    text: 'Nhiều người đã báo cáo với lý do “{{reason}}”. Trong lúc chờ, chỉ người đăng và biên tập viên thấy nội dung này.',
  },
  block: {
    action: 'Chặn người này',
    question: 'Chặn {{name}}?',
    effect:
      'Bạn sẽ không thấy bài viết, tin đăng của người này, và họ không nhắn tin cho bạn được. Họ không nhận thông báo về việc này.',
    confirm: 'Chặn',
    done: 'Đã chặn {{name}}',
    undo: 'Bỏ chặn',
    undone: 'Đã bỏ chặn {{name}}',
    covered: 'Bạn đang chặn {{name}}',
    coveredText: 'Bỏ chặn để xem lại nội dung của người này.',
  },
  rules: { title: 'Quy tắc cộng đồng' },
  fault: { blocksFull: 'Bạn đã chặn đủ {{max}} người. Hãy bỏ chặn bớt rồi thử lại.' },
};
