export const home = {
  shortcuts: {
    Diagnose: 'Chẩn đoán sâu bệnh',
    Ask: 'Hỏi chuyên\u00a0gia',
    Npk: 'Trộn phân NPK',
    Trace: 'Truy xuất nguồn gốc',
  },
  notFound: {
    title: 'Không mở được đường dẫn này',
    text: 'Có thể đường dẫn bị thiếu hoặc sai. Hãy xin lại đường dẫn khác.',
    goHome: 'Về Trang chủ',
  },
};
