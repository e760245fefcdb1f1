import type { LegalText } from './types';

export const TERMS: LegalText = {
  vi: {
    title: 'Điều khoản sử dụng',
    lead: 'Khi tạo tài khoản Được Mùa, bạn đồng ý với những điều dưới đây. Cập nhật ngày 08/01/2027.',
    sections: [
      {
        heading: 'Tài khoản',
        paragraphs: [
          'Ứng dụng miễn phí. Bạn cần đủ 16 tuổi để tạo tài khoản.',
          'Hãy dùng số điện thoại hoặc tài khoản Google, Apple của chính bạn, và đừng đưa mã xác nhận cho ai. Bạn chịu trách nhiệm về những gì đăng từ tài khoản của mình.',
        ],
      },
      {
        heading: 'Nội dung bạn đăng',
        paragraphs: [
          'Bài viết và ảnh vẫn là của bạn. Bạn cho phép chúng tôi lưu và hiển thị chúng để vận hành ứng dụng.',
          'Không đăng nội dung trái pháp luật, lừa đảo, xúc phạm, khiêu dâm hay tin rác. Không mạo danh, không đăng ảnh hoặc thông tin cá nhân của người khác khi họ chưa đồng ý.',
          'Không rao bán hay khuyên dùng hàng giả, hàng cấm, thuốc bảo vệ thực vật và phân bón chưa được phép lưu hành.',
        ],
      },
      {
        heading: 'Khi có vi phạm',
        paragraphs: [
          'Bạn có thể báo cáo một bài hoặc chặn một người. Bài bị nhiều người báo cáo sẽ tạm ẩn đến khi biên tập viên xem xét.',
          'Chúng tôi có thể gỡ bài vi phạm, tạm dừng tài khoản gửi quá nhiều và khóa tài khoản vi phạm. Nếu không đồng ý, hãy viết cho địa chỉ ở cuối trang.',
        ],
      },
      {
        heading: 'Thông tin chỉ để tham khảo',
        paragraphs: [
          'Kết quả chẩn đoán do trí tuệ nhân tạo đưa ra và có thể sai. Giá, dự báo thời tiết, công thức trộn phân và các câu trả lời cũng chỉ để tham khảo.',
          'Trước khi dùng thuốc, hãy thăm đồng, đọc nhãn và hỏi cán bộ bảo vệ thực vật ở địa phương.',
        ],
      },
      {
        heading: 'Mua bán và truy xuất',
        paragraphs: [
          'Được Mùa chỉ là nơi đăng tin và nhắn tin. Chúng tôi không bán hàng, không giữ tiền và không bảo đảm cho giao dịch. Hãy xem hàng trước khi trả tiền. Người bán phải có đủ giấy phép mà mặt hàng đòi hỏi.',
          'Thông tin lô hàng và chứng nhận do nhà sản xuất tự khai, chưa được chúng tôi kiểm chứng.',
        ],
      },
      {
        heading: 'Ngừng sử dụng',
        paragraphs: ['Bạn có thể xóa tài khoản bất cứ lúc nào ở mục Dữ liệu của tôi.'],
      },
    ],
  },
  en: {
    title: 'Terms of use',
    lead: 'By creating a Được Mùa account you agree to what follows. Updated 08/01/2027.',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'The app is free. You must be 16 or older to create an account.',
          'Use your own phone number, Google account or Apple account, and give your sign-in code to nobody. You answer for what is posted from your account.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Your posts and photos stay yours. You let us store and show them in order to run the app.',
          'Post nothing unlawful, fraudulent, abusive or sexual, and no spam. Do not pose as someone else, or post their photos or personal details without their consent.',
          'Do not sell or recommend counterfeit or banned goods, or pesticides and fertilizers that are not approved for sale.',
        ],
      },
      {
        heading: 'When the rules are broken',
        paragraphs: [
          'You can report a post or block a person. A post that several people report is hidden until an editor reviews it.',
          'We may remove posts that break these terms, pause an account that sends too much, and ban one that breaks them. If you disagree, write to the address at the foot of this page.',
        ],
      },
      {
        heading: 'Advice is only a guide',
        paragraphs: [
          'A diagnosis comes from artificial intelligence and can be wrong. Prices, forecasts, fertilizer mixes and answers are also only a guide.',
          'Before you use a pesticide, inspect the field, read the label and ask your local plant protection officer.',
        ],
      },
      {
        heading: 'Trading and tracing',
        paragraphs: [
          'Được Mùa only carries listings and messages. We sell nothing, hold no money and guarantee no deal. See the goods before you pay. Sellers must hold any licence that their goods require.',
          'Producers declare their own batches and certifications, and we have not checked them.',
        ],
      },
      {
        heading: 'Leaving',
        paragraphs: ['You can delete your account at any time under My data.'],
      },
    ],
  },
};
