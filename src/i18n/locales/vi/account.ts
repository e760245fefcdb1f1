export const account = {
  fault: {
    notAMobile: 'Hãy nhập số di động Việt Nam gồm 10 số, ví dụ 0912 345 678.',
    landline: 'Số máy bàn không nhận được tin nhắn. Hãy nhập số di động.',
    oldNumber: 'Đây là số cũ 11 số. Hãy nhập số mới gồm 10 số.',
    codeLength: 'Hãy nhập đủ {{length}} số trong tin nhắn.',
    codeWrong: 'Mã chưa đúng. Bạn còn {{triesLeft}} lần thử.',
    codeExpired: 'Mã này đã hết hạn hoặc đã dùng rồi. Hãy lấy mã mới.',
    codeLocked: 'Bạn đã nhập sai quá nhiều lần. Hãy lấy mã mới.',
    resendWait: 'Hãy chờ {{seconds}} giây rồi lấy mã mới.',
    smsFailed: 'Chưa gửi được tin nhắn. Hãy chờ một lát rồi thử lại.',
    signUpsFull:
      'Hôm nay không gửi thêm được mã cho số mới. Hãy thử lại vào ngày mai hoặc đăng nhập bằng cách khác.',
    referralNotFound: 'Không tìm thấy mã',
    referralClosed: 'Mã giới thiệu chỉ nhập được một lần, lúc mới đăng ký.',
    cropCount: 'Hãy chọn từ {{min}} đến {{max}} loại cây.',
  },
};
