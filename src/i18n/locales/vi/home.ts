export const home = {
  shortcuts: {
    Diagnose: 'Chẩn đoán sâu bệnh',
    Ask: 'Hỏi chuyên\u00a0gia',
    Npk: 'Tính trộn phân NPK',
    Trace: 'Truy xuất nguồn gốc',
  },
};
