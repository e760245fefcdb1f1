export const search = {
  noMatch: 'Không tìm thấy “{{text}}”',
  advice: 'Hãy thử gõ ít từ hơn hoặc dùng từ khác. Gõ không dấu cũng được.',
  tooLong: 'Câu tìm kiếm dài quá. Hãy gõ tối đa {{max}} từ.',
};
