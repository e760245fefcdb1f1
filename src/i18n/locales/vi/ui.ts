export const ui = {
  updated: 'Cập nhật {{age}}',
  showMore: 'Xem thêm',
  clearSearch: 'Xóa chữ đã gõ',
  withUnread: '{{label}}, {{unread}} mục mới',
  step: 'Bước {{step}}/{{total}}',
  language: 'Ngôn ngữ',
  languages: {
    vi: 'Tiếng Việt',
    en: 'English',
  },
  choose: 'Chọn…',
  stage: {
    done: 'Đã xong',
    current: 'Đang diễn ra',
    upcoming: 'Chưa tới',
  },
  date: {
    pattern: 'ngày/tháng/năm',
    open: 'Chọn trên lịch',
    previousMonth: 'Tháng trước',
    nextMonth: 'Tháng sau',
    monthPattern: "'Tháng' M, yyyy",
    weekdays: 'T2 T3 T4 T5 T6 T7 CN',
  },
  province: {
    search: 'Gõ tên tỉnh mới hoặc cũ',
    choose: 'Chọn trong danh sách',
    all: 'Cả nước',
    noMatch: 'Không có tỉnh nào tên như vậy. Hãy xem lại chữ đã gõ.',
    whichPart: 'Bạn ở khu vực nào của {{province}}?',
    whyPart: 'Tỉnh này nằm trên hai vùng giá khác nhau.',
  },
};
