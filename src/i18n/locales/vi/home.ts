export const home = {
  shortcuts: {
    Diagnose: 'Chẩn đoán\nsâu bệnh',
    Ask: 'Hỏi\nchuyên gia',
    Npk: 'Trộn phân\nNPK',
    Trace: 'Truy xuất\nnguồn gốc',
  },
  notFound: {
    title: 'Không mở được đường dẫn này',
    text: 'Có thể đường dẫn bị thiếu hoặc sai. Hãy xin lại đường dẫn khác.',
    goHome: 'Về Trang chủ',
  },
};
