import { DELETION_EFFECTS } from './deletionGuide';

import type { LegalText } from './types';

export const PRIVACY_NOTICE: LegalText = {
  vi: {
    title: 'Quyền riêng tư',
    lead: 'Được Mùa chỉ dùng dữ liệu của bạn để vận hành ứng dụng. Chúng tôi không bán dữ liệu, không quảng cáo và không theo dõi bạn. Cập nhật ngày 08/01/2027.',
    sections: [
      {
        heading: 'Chúng tôi lưu những gì',
        paragraphs: [
          'Để đăng nhập: số điện thoại, hoặc email, tên và ảnh mà Google hay Apple cung cấp.',
          'Hồ sơ: tên hiển thị, ảnh đại diện, tỉnh, cây trồng, người giới thiệu và thời điểm bạn đồng ý điều khoản.',
          'Những gì bạn đăng, gửi hoặc lưu, cùng các lượt thích, báo cáo, chặn và thông báo của bạn.',
          'Để chống lạm dụng, chúng tôi đếm số lần gọi máy chủ theo tài khoản hoặc địa chỉ IP và xóa số đếm sau khoảng một ngày. Nhật ký máy chủ cũng ghi địa chỉ IP.',
        ],
      },
      {
        heading: 'Vị trí và ảnh',
        paragraphs: [
          'Vị trí là dữ liệu nhạy cảm, nên chỉ được dùng để báo thời tiết khi bạn cho phép. Vị trí được làm tròn đến khoảng 1 km trước khi gửi đi và không được lưu kèm tài khoản. Nếu bạn từ chối, ứng dụng dùng tỉnh trong hồ sơ.',
          'Ảnh được bỏ thông tin vị trí trước khi rời máy. Ảnh chẩn đoán do máy chủ của chúng tôi xử lý và không được gửi cho dịch vụ trí tuệ nhân tạo nào khác.',
        ],
      },
      {
        heading: 'Ai thấy được',
        paragraphs: [
          'Thành viên khác thấy tên, ảnh đại diện, bài viết và tin đăng của bạn. Họ không thấy số điện thoại hay email, trừ khi bạn tự ghi ra. Người giới thiệu bạn thấy tên và ngày bạn tham gia.',
          'Tin nhắn chỉ hiện cho hai người trong cuộc. Câu hỏi gửi chuyên gia chỉ hiện cho bạn và các chuyên gia. Biên tập viên thấy các báo cáo và tra được tài khoản để xử lý vi phạm.',
          'Ai có mã lô hàng đều xem được lô đó và tên bạn. Ai có đường dẫn của một ảnh đều mở được ảnh đó.',
        ],
      },
      {
        heading: 'Dữ liệu nằm ở đâu',
        paragraphs: [
          'Dữ liệu được mã hóa khi truyền và lưu trên Google Firebase, ở máy chủ ngoài Việt Nam, đến khi bạn xóa. Ảnh nằm ở dịch vụ lưu trữ của chúng tôi. Đơn vị gửi tin nhắn nhận số điện thoại của bạn để gửi mã.',
          'Máy của bạn giữ bản nháp và nội dung đã xem để dùng khi mất mạng. Chúng tôi chỉ cung cấp dữ liệu cho cơ quan nhà nước khi pháp luật yêu cầu.',
        ],
      },
      {
        heading: 'Quyền của bạn',
        paragraphs: [
          'Bạn sửa thông tin ở mục Hồ sơ, tải dữ liệu hoặc xóa tài khoản ở mục Dữ liệu của tôi, và tắt quyền vị trí, máy ảnh, thông báo trong cài đặt của máy.',
          'Để rút lại sự đồng ý, hạn chế hay phản đối việc xử lý, hoặc khiếu nại, hãy viết cho địa chỉ ở cuối trang. Chúng tôi phản hồi trong 2 ngày làm việc.',
        ],
      },
      DELETION_EFFECTS.vi,
    ],
  },
  en: {
    title: 'Privacy notice',
    lead: 'Được Mùa uses your data only to run the app. We don’t sell it, show adverts or track you. Updated 08/01/2027.',
    sections: [
      {
        heading: 'What we keep',
        paragraphs: [
          'To sign you in: your phone number, or the e-mail address, name and picture that Google or Apple gives us.',
          'Your profile: display name, photo, province, crops, who referred you and when you accepted the terms.',
          'What you post, send or save, and your likes, reports, blocks and notices.',
          'To stop abuse we count requests by account or IP address, and delete the counts after about a day. Server logs also record IP addresses.',
        ],
      },
      {
        heading: 'Location and photos',
        paragraphs: [
          'Location is sensitive data, so it is used only for the forecast and only if you allow it. It is rounded to about 1 km before it is sent, and is not stored with your account. If you refuse, the app uses the province in your profile.',
          'Photos lose their location tags before they leave your phone. A photo for diagnosis is examined on our own server and goes to no outside AI service.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'Other members see your name, profile photo, posts and listings. They don’t see your phone number or e-mail address unless you write it yourself. Whoever referred you sees your name and the day you joined.',
          'A chat is shown only to the two people in it. A question to experts is shown only to you and experts. Editors see reports, and can look up an account to deal with abuse.',
          'Anyone with a batch’s code can see that batch and your name. Anyone with a photo’s address can open that photo.',
        ],
      },
      {
        heading: 'Where it is kept',
        paragraphs: [
          'Data is encrypted in transit and kept on Google Firebase, on servers outside Vietnam, until you delete it. Photos are kept by our storage service. Our SMS provider gets your phone number in order to send the code.',
          'Your phone keeps drafts and what you have read, for use offline. We give data to the authorities only where the law requires it.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'Correct your details under Profile, export your data or delete your account under My data, and turn off location, camera and notifications in your phone’s settings.',
          'To withdraw consent, restrict or object to processing, or complain, write to the address at the foot of this page. We reply within 2 working days.',
        ],
      },
      DELETION_EFFECTS.en,
    ],
  },
};
