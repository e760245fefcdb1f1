export const shell = {
  tabs: {
    Home: 'Trang chủ',
    Forum: 'Diễn đàn',
    Prices: 'Giá cả',
    News: 'Tin tức',
    Market: 'Chợ',
  },
  menu: { mine: 'Của tôi', account: 'Tài khoản', about: 'Thông tin' },
  openMenu: 'Mở menu',
  closeMenu: 'Đóng menu',
  notices: 'Thông báo',
  editorTools: 'Công cụ biên tập',
  signInTitle: 'Đăng nhập để tiếp tục',
  signInReason: 'Miễn phí, chỉ cần số điện thoại.',
  onlyFor: { expert: 'Chỉ dành cho chuyên gia', editor: 'Chỉ dành cho biên tập viên' },
  lacksRole: 'Tài khoản của bạn không có vai trò này.',
  leave: 'Về trang trước',
};
