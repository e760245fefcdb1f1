export const legal = {
  about: 'Về Được Mùa',
  terms: 'Điều khoản',
  privacy: 'Quyền riêng tư',
  contact: 'Liên hệ hỗ trợ',
  addressCopied: 'Đã sao chép địa chỉ email',
  purpose:
    'Được Mùa giúp bà con xem giá và thời tiết, nhận biết sâu bệnh, hỏi chuyên gia, trao đổi kinh nghiệm và mua bán nông sản. Ứng dụng miễn phí, không có quảng cáo.',
  whenToWrite: 'Khi cần giúp đỡ, muốn góp ý hay khiếu nại, hãy gửi email cho chúng tôi.',
};
