export const pests = {
  title: 'Sổ tay sâu bệnh',
  detail: 'Tự so dấu hiệu, không cần mạng',
  search: 'Tìm bệnh, dấu hiệu',
  bySymptom: 'Có dấu hiệu giống',
  none: 'Không có mục nào khớp',
  noneText: 'Hãy thử từ khác, chọn cây khác, hoặc hỏi chuyên gia.',
  kind: { disease: 'Bệnh', pest: 'Sâu hại', nutrition: 'Dinh dưỡng' },
  part: {
    symptoms: 'Dấu hiệu',
    lookAlikes: 'Dễ nhầm với',
    treatment: 'Cách xử lý',
    prevention: 'Phòng ngừa',
  },
  guideOnly: 'Chẩn đoán bằng ảnh chưa nhận ra loại này. Hãy tự so dấu hiệu ngoài ruộng.',
  advisory:
    'Nội dung chỉ để tham khảo. Chỉ dùng thuốc được phép lưu hành và làm đúng theo nhãn.',
};
