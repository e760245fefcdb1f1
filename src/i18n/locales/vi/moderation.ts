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
  blocked: {
    title: 'Người đã chặn',
    effect: 'Bạn không thấy bài của những người này, và họ không nhắn tin cho bạn được.',
    empty: 'Bạn chưa chặn ai',
    emptyText: 'Muốn chặn một người, bấm dấu ba chấm ở bài viết hay tin đăng của họ.',
  },
  rules: {
    title: 'Quy tắc cộng đồng',
    scam: {
      title: 'Mua bán thật thà',
      text: 'Không bán hàng giả, không nói sai giá, không lừa tiền cọc.',
    },
    harmful: {
      title: 'Chỉ nhau cách làm an toàn',
      text: 'Không rao bán hay khuyên dùng thuốc bị cấm.',
    },
    abuse: {
      title: 'Tôn trọng nhau',
      text: 'Không chửi bới, đe dọa hay đăng hình ảnh thô tục.',
    },
    spam: {
      title: 'Đăng đúng chỗ',
      text: 'Rao bán ở Chợ. Không đăng một nội dung nhiều lần.',
    },
    reporting: 'Khi thấy vi phạm',
    reportingText:
      'Bấm dấu ba chấm rồi chọn Báo cáo. Nội dung bị {{people}} người báo cáo sẽ tạm ẩn, chờ biên tập viên khôi phục hoặc gỡ bỏ. Người vi phạm có thể bị khóa tài khoản.',
    appeal: 'Khiếu nại hoặc cần giúp đỡ',
    limits: 'Mỗi giờ gửi tối đa',
    limit: {
      topics: 'Bài viết',
      replies: 'Câu trả lời',
      questions: 'Câu hỏi',
      followUps: 'Tin nhắn về câu hỏi',
      listings: 'Tin đăng',
      messages: 'Tin nhắn',
      reports: 'Báo cáo',
    },
    limitsText:
      'Gửi quá mức này, tài khoản tạm dừng từ 1 đến 2 giờ. Bản nháp vẫn còn trên máy.',
  },
  queue: {
    title: 'Báo cáo vi phạm',
    hidden: 'Đang tạm ẩn',
    showing: 'Vẫn đang hiện',
    type: {
      topic: 'Bài viết ở Diễn đàn',
      reply: 'Câu trả lời ở Diễn đàn',
      listing: 'Tin đăng ở Chợ',
    },
    reason_other: '{{count}} người: {{reason}}',
    open: 'Mở bài gốc',
    restore: 'Khôi phục',
    keep: 'Giữ lại',
    remove: 'Gỡ bỏ',
    removeQuestion: 'Gỡ bỏ nội dung này?',
    removeEffect: 'Nội dung và ảnh sẽ bị xóa hẳn. Người đăng sẽ nhận được thông báo.',
    empty: 'Không còn báo cáo nào',
    emptyText: 'Bài viết, câu trả lời và tin đăng bị báo cáo sẽ chờ bạn xem xét ở đây.',
  },
  group: { expert: 'Chuyên gia', editor: 'Biên tập', banned: 'Bị khóa' },
  members: {
    title: 'Quản lý thành viên',
    search: 'Tên, số điện thoại hoặc mã',
    empty: 'Nhóm này chưa có ai',
    noMatch: 'Không tìm thấy ai',
    howToFind: 'Gõ tên (không cần dấu), hoặc gõ đủ số điện thoại hay mã giới thiệu.',
  },
  member: {
    title: 'Thành viên',
    joined: 'Tham gia',
    paused: 'Tạm dừng đến {{until}}',
    noHistory: 'Mỗi lần xử lý sẽ ghi ở đây.',
  },
  change: {
    expertGranted: {
      label: 'Cấp vai trò chuyên gia',
      confirm: 'Cấp vai trò',
      effect:
        '{{name}} sẽ có huy hiệu chuyên gia, đọc và trả lời được câu hỏi về những cây trồng trong hồ sơ của mình.',
    },
    expertRevoked: {
      label: 'Thu hồi vai trò chuyên gia',
      confirm: 'Thu hồi',
      effect:
        '{{name}} sẽ mất huy hiệu và không đọc được câu hỏi nữa. Các câu trả lời cũ vẫn còn.',
    },
    banned: {
      label: 'Khóa tài khoản',
      confirm: 'Khóa',
      effect:
        '{{name}} vẫn đọc được nhưng không thể đăng bài hay nhắn tin cho đến khi được mở khóa. Bài đã đăng vẫn còn.',
    },
    unbanned: {
      label: 'Mở khóa tài khoản',
      confirm: 'Mở khóa',
      effect: '{{name}} sẽ lại đăng bài và nhắn tin được.',
    },
  },
  act: {
    postRestored: 'Đã khôi phục nội dung',
    postKept: 'Đã giữ lại nội dung',
    articleTakenDown: 'Đã gỡ bài viết',
    postRemoved: 'Đã gỡ bỏ nội dung',
    expertGranted: 'Đã cấp vai trò chuyên gia',
    expertRevoked: 'Đã thu hồi vai trò chuyên gia',
    editorGranted: 'Đã cấp vai trò biên tập',
    editorRevoked: 'Đã thu hồi vai trò biên tập',
    banned: 'Đã khóa tài khoản',
    unbanned: 'Đã mở khóa tài khoản',
  },
  audit: {
    title: 'Nhật ký xử lý',
    by: 'Bởi {{name}} lúc {{time}}',
    operator: 'người vận hành',
    empty: 'Chưa có lần xử lý nào',
    emptyText: 'Mỗi lần xét báo cáo, đổi vai trò hay khóa tài khoản đều được ghi ở đây.',
  },
  fault: {
    blocksFull: 'Bạn đã chặn đủ {{max}} người. Hãy bỏ chặn bớt rồi thử lại.',
    alreadyReviewed: 'Nội dung này vừa được người khác xử lý hoặc đã bị xóa.',
    editorBan:
      'Không thể khóa biên tập viên. Người vận hành phải thu hồi vai trò này trước.',
  },
};
