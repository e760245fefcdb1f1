import type { Goods } from './pictures';
import type { ListingUnit, MarketId } from '@duocmua/domain/market';

export type SampleListing = {
  title: string;
  description: string;
  offer: [
    market: MarketId,
    province: string,
    quantity: number,
    unit: ListingUnit,
    price: number | null,
  ];
  pictures?: Goods[];
  /** For one of the test farmer's own: how many days ago it was posted. */
  ownSince?: number;
  /** A chat in which the test farmer takes part, buyer and seller by turns. */
  chat?: string[];
};

export const LISTINGS: SampleListing[] = [
  {
    title: 'Lúa giống OM18 xác nhận, bao 40 kg',
    description:
      'Giống xác nhận 1, nảy mầm trên 90%, có tem và hóa đơn. Mua từ 10 bao giao tận ruộng trong Thới Lai, Cờ Đỏ.',
    offer: ['supplies', '92', 300, 'sack', 640_000],
    pictures: ['sacks', 'ripeField'],
    chat: [
      'Tôi lấy 12 bao thì có giao tới xã Trường Xuân không?',
      'Dạ có, sáng thứ Bảy ghe bên em đi ngang đó.',
      'Vậy để cho tôi 12 bao nghen.',
      'Dạ, em ghi rồi. Nhận hàng rồi trả tiền cũng được.',
    ],
  },
  {
    title: 'Lúa tươi OM18 vụ đông xuân, cắt tuần sau',
    description:
      'Ruộng 15 công, lúa đứng, hạt sáng. Ghe 20 tấn vào tới bờ kênh. Mời thương lái tới coi lúa.',
    offer: ['produce', '92', 12_000, 'kg', 6_800],
    pictures: ['ripeField'],
    ownSince: 1,
    chat: [
      'Lúa mình có ai đặt cọc chưa?',
      'Chưa, khoảng thứ Tư tuần sau là cắt.',
      'Chiều mai tôi ghé coi lúa được không?',
    ],
  },
  {
    title: 'Xoài cát Hòa Lộc loại 1, bao trái',
    description:
      'Trái từ 450 g trở lên, hái theo đơn. Đóng thùng 10 kg, gửi xe đi các tỉnh.',
    offer: ['produce', '82', 800, 'kg', 65_000],
    pictures: ['mangoes'],
  },
  {
    title: 'Gạo ST25 giá sỉ, bao 25 kg',
    description: 'Gạo mới xay, giao từ 1 tấn. Có hóa đơn cho quán ăn và đại lý.',
    offer: ['wholesale', '92', 40, 'tonne', 24_500_000],
    pictures: ['sacks'],
  },
  {
    title: 'Hợp tác xã 120 ha lúa nhận liên kết bao tiêu',
    description:
      'Sản xuất Đài Thơm 8 và OM5451, có nhật ký đồng ruộng. Cần doanh nghiệp ký hợp đồng từ đầu vụ.',
    offer: ['producers', '91', 850, 'tonne', null],
    pictures: ['ripeField'],
  },
  {
    title: 'Phân urê hạt đục, bao 50 kg',
    description: 'Hàng mới về kho, nguyên bao. Bớt giá cho tổ hợp tác mua chung.',
    offer: ['supplies', '91', 500, 'sack', 610_000],
    pictures: ['sacks'],
  },
  {
    title: 'Tổ hợp tác cà phê hái chín Cư M’gar',
    description:
      '32 hộ, 45 ha robusta, phơi nhà màng. Nhận đặt hàng cho nhà rang từ 500 kg.',
    offer: ['producers', '66', 60, 'tonne', null],
    pictures: ['cherries'],
  },
  {
    title: 'Bắp hạt khô làm thức ăn chăn nuôi',
    description: 'Độ ẩm 14%, không mốc, đóng bao 50 kg. Xe tải vào tận kho.',
    offer: ['wholesale', '75', 25, 'tonne', 7_100_000],
  },
  {
    title: 'Cây giống sầu riêng Ri6 ghép, cao 80 cm',
    description: 'Gốc ghép 18 tháng, đã ra hai cơi lá. Bao đổi cây chết trong tháng đầu.',
    offer: ['supplies', '86', 2_000, 'plant', 85_000],
  },
  {
    title: 'Đậu đỏ Đắk Lắk hạt nhỏ, phơi khô',
    description: 'Nhà trồng, đã sàng sạch. Bán từ 20 kg.',
    offer: ['produce', '66', 600, 'kg', 42_000],
  },
  {
    title: 'Giống ớt chỉ thiên, cây con 25 ngày',
    description: 'Ươm trong khay, rễ trắng. Đặt trước một tuần.',
    offer: ['supplies', '82', 30_000, 'plant', 600],
  },
  {
    title: 'Cà phê nhân xô robusta, giao tại kho',
    description: 'Độ ẩm 13%, tạp chất dưới 1%. Chốt giá theo ngày.',
    offer: ['wholesale', '68', 18.5, 'tonne', null],
    pictures: ['cherries'],
  },
  {
    title: 'Dừa xiêm xanh uống nước',
    description: 'Bẻ tại vườn, 20 ngày một đợt. Cần mối lấy đều.',
    offer: ['produce', '86', 1_500, 'fruit', 8_000],
  },
  {
    title: 'Máy bơm nước chạy dầu đã dùng hai vụ',
    description: 'Máy còn tốt, kèm 20 m ống. Tới nhà thử máy.',
    offer: ['supplies', '92', 1, 'piece', 3_200_000],
    ownSince: 58,
  },
  {
    title: 'Rơm cuộn khô vụ thu đông',
    description: 'Để trong nhà, không mắc mưa. Hợp trồng nấm, nuôi bò.',
    offer: ['produce', '92', 400, 'piece', 25_000],
    ownSince: 64,
  },
];
