import { DELETION_DAYS } from '../privacy';

import type { LegalText, Section } from './types';
import type { Language } from '../text';

const { grace, latest } = DELETION_DAYS;

type Effects = Section & { paragraphs: [wait: string, deleted: string, kept: string] };

export const DELETION_EFFECTS: Record<Language, Effects> = {
  vi: {
    heading: 'Khi xóa tài khoản',
    paragraphs: [
      `Bạn có ${grace} ngày để đổi ý. Sau đó dữ liệu bị xóa hẳn, chậm nhất ${latest} ngày kể từ lúc yêu cầu.`,
      'Sẽ bị xóa: số điện thoại, email, hồ sơ, mọi ảnh của bạn, tin đăng, câu hỏi gửi chuyên gia và các mục bạn đã lưu.',
      'Sẽ còn lại dưới tên “Thành viên cũ”: phần chữ trong bài viết, câu trả lời, tin nhắn và các lô hàng. Nếu không muốn để lại bài viết hay lô hàng nào, hãy tự xóa trước.',
    ],
  },
  en: {
    heading: 'When an account is deleted',
    paragraphs: [
      `You have ${grace} days to change your mind. Your data is then deleted for good, within ${latest} days of the request.`,
      'Deleted: your phone number, e-mail address, profile, all your photos, listings, questions to experts and saved items.',
      'Kept under the name “Former member”: the text of your posts, answers, messages and batches. Delete any post or batch yourself first if you don’t want it to stay.',
    ],
  },
};

export const DELETION_GUIDE: LegalText = {
  vi: {
    title: 'Xóa tài khoản',
    lead: 'Bạn có thể yêu cầu xóa tài khoản Được Mùa và dữ liệu của mình, dù còn cài ứng dụng hay không.',
    sections: [
      {
        heading: 'Trong ứng dụng',
        paragraphs: [
          'Mở menu ở góc trên bên trái, chọn Dữ liệu của tôi, rồi bấm Yêu cầu xóa tài khoản.',
        ],
      },
      {
        heading: 'Khi không có ứng dụng',
        paragraphs: [
          'Gửi email có tiêu đề “Xóa tài khoản” đến địa chỉ ở cuối trang. Hãy ghi số điện thoại, hoặc email Google hay Apple, mà bạn dùng để đăng nhập.',
          'Trong 2 ngày làm việc, chúng tôi sẽ liên hệ qua số hoặc email đó để xác nhận đúng là bạn. Chúng tôi không bao giờ hỏi mã xác nhận của bạn.',
        ],
      },
      DELETION_EFFECTS.vi,
    ],
  },
  en: {
    title: 'Delete your account',
    lead: 'You can have your Được Mùa account and your data deleted, with or without the app.',
    sections: [
      {
        heading: 'In the app',
        paragraphs: [
          'Open the menu at the top left, choose My data, then tap Request deletion.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          'Send an e-mail headed “Delete my account” to the address at the foot of this page. Give the phone number, or the Google or Apple e-mail address, that you sign in with.',
          'Within 2 working days we contact you at that number or address to confirm that it is you. We never ask for a sign-in code.',
        ],
      },
      DELETION_EFFECTS.en,
    ],
  },
};
