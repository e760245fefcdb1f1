export const privacy = {
  title: 'Dữ liệu của tôi',
  export: {
    title: 'Lấy bản sao dữ liệu',
    text: 'Một tệp JSON gồm mọi thứ Được Mùa lưu về bạn, kèm đường dẫn đến ảnh.',
    start: 'Tải dữ liệu',
    gathered_other: 'Đã tải {{count}} mục…',
  },
  deletion: {
    title: 'Xóa tài khoản',
    request: 'Yêu cầu xóa tài khoản',
    question: 'Xóa tài khoản của bạn?',
    warning: 'Bạn có thể hủy trong {{days}} ngày. Sau đó sẽ không lấy lại được nữa.',
    keep: 'Giữ lại',
    filed: 'Đã nhận yêu cầu xóa',
  },
  pending: {
    title: 'Tài khoản đang chờ xóa',
    due: 'Tài khoản sẽ bị xóa vào ngày {{day}}.',
    asked: 'Đã gửi yêu cầu',
    deadline: 'Hạn cuối để đổi ý',
    purge: 'Xóa hẳn dữ liệu',
    cancel: 'Hủy yêu cầu xóa',
    cancelled: 'Đã hủy. Tài khoản của bạn được giữ lại.',
  },
  fault: {
    apple: 'Apple chưa xác nhận nên yêu cầu chưa được gửi. Hãy thử lại.',
    tooLate: 'Đã quá hạn nên không hủy được yêu cầu này nữa.',
  },
};
