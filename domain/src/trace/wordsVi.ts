export const vi = {
  title: 'Truy xuất nguồn gốc',
  code: 'Mã lô',
  producer: 'Nhà sản xuất',
  formerMember: 'Thành viên cũ',
  plannedHarvest: 'Dự kiến thu hoạch',
  createdAt: 'Lập hồ sơ',
  declared: 'Chứng nhận (nhà sản xuất tự khai)',
  disclaimer:
    'Thông tin do nhà sản xuất tự khai, Được Mùa chưa kiểm chứng. Giờ ghi và các lần sửa do hệ thống lưu, theo giờ Việt Nam.',
  timeline: 'Nhật ký sản xuất',
  noEvents: 'Chưa có công việc nào được ghi.',
  corrections: 'Các lần chỉnh sửa',
  batchDetails: 'Thông tin lô hàng',
  blank: 'để trống',
  unknown: 'chưa rõ',
  changed: 'đã thay đổi',
  removed: 'Đã gỡ',
  removal: 'Nhà sản xuất đã gỡ công việc này.',
  was: (value: string): string => `trước đó là ${value}`,
  days: (count: number): string => `${count} ngày`,
  entered: (time: string): string => `Ghi lúc ${time}`,
  corrected: (time: string): string => `Sửa lúc ${time}`,
  clearOn: (day: string): string => `thu hoạch được từ ${day}`,
  fields: {
    product: 'Sản phẩm',
    area: 'Vùng trồng',
    harvestDate: 'Ngày thu hoạch',
    certifications: 'Chứng nhận',
    address: 'Địa chỉ',
    areaCode: 'Mã số vùng trồng',
    officialCode: 'Mã truy xuất quốc gia',
    photoUrl: 'Ảnh sản phẩm',
    type: 'Công việc',
    date: 'Ngày làm',
    pesticide: 'Tên thuốc',
    intervalDays: 'Thời gian cách ly',
    note: 'Ghi chú',
  },
  types: {
    sowing: 'Gieo trồng',
    fertilizing: 'Bón phân',
    spraying: 'Phun thuốc',
    harvest: 'Thu hoạch',
    packing: 'Đóng gói',
    shipping: 'Vận chuyển',
  },
  early: {
    title: 'Chưa đủ thời gian cách ly',
    text: (harvest: string, clear: string): string =>
      `Ngày thu hoạch ${harvest} còn trong thời gian cách ly của thuốc đã phun. Sớm nhất phải là ${clear}.`,
  },
  interval: {
    unknown: {
      title: 'Chưa rõ thời gian cách ly',
      text: 'Có lần phun thuốc không ghi thời gian cách ly, nên không biết đã cách ly đủ hay chưa.',
    },
    sprayedAfter: {
      title: 'Có phun thuốc sau ngày thu hoạch',
      text: 'Nhật ký không cho biết lần phun đó có ảnh hưởng đến lô này hay không.',
    },
    kept: {
      title: 'Ngày thu hoạch đủ thời gian cách ly',
      text: 'Tính theo các lần phun thuốc mà nhà sản xuất đã khai.',
    },
  },
  missing: {
    unknown: {
      title: 'Không tìm thấy mã lô này',
      text: 'Hãy so lại từng ký tự với mã in trên tem, hoặc quét lại mã QR.',
    },
    withdrawn: {
      title: 'Hồ sơ lô hàng đã được rút',
      text: 'Nhà sản xuất đã xóa hồ sơ của mã này. Hãy hỏi người bán nếu bạn cần biết nguồn gốc.',
    },
    brokenLink: {
      title: 'Đường dẫn này bị hỏng',
      text: 'Mã lô trong đường dẫn bị thiếu hoặc sai. Hãy quét lại mã QR hoặc xin lại đường dẫn.',
    },
  },
  paging: {
    previous: 'Trang trước',
    next: 'Trang sau',
    position: (page: number, total: number): string => `Trang ${page}/${total}`,
  },
  labels: {
    title: 'In tem QR',
    scan: 'Quét để xem nguồn gốc',
    back: 'Xem hồ sơ lô hàng',
    advice:
      'Mở menu của trình duyệt, chọn In, khổ A4, tỉ lệ 100%. Mỗi tờ có 21 tem cỡ 63,5 × 38,1 mm.',
  },
};
