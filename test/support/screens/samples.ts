/** How some of the sample data's rows begin. */
export const SAMPLE = {
  article: 'Nhận cọc bán lúa',
  ownTopic: 'Vụ này sạ thưa',
  question: 'Lúa OM18 được 35 ngày',
  listing: 'Lúa tươi OM18 vụ đông xuân',
  listingText: 'Ruộng 15 công',
  batch: 'Gạo thơm ST25',
  referred: 'Huỳnh Thị Bảy',
};
