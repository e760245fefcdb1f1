import type { Goods } from '../market/pictures';
import type { BatchFields, EventFields, EventType } from '@duocmua/domain/trace';

/** Days count from today. A step with the `id` of an earlier one corrects it. */
type Step = [
  day: number,
  EventType,
  note: string,
  (Partial<EventFields> & { id?: string })?,
];

export type Sample = Pick<BatchFields, 'product' | 'area'> &
  Partial<BatchFields> & {
    code: string;
    harvestDay: number;
    picture?: Goods;
    steps: Step[];
  };

export const SAMPLES: Sample[] = [
  {
    code: 'ST25CANTH2',
    product: 'Gạo thơm ST25',
    area: 'Cánh đồng Thới Lai, Cần Thơ',
    address: 'Ấp Thới Thuận, xã Thới Lai, Cần Thơ',
    areaCode: 'VN-CTOR-0042',
    certifications: ['VietGAP', 'OCOP'],
    harvestDay: -9,
    picture: 'sacks',
    steps: [
      [-112, 'sowing', 'Sạ hàng giống xác nhận, 80 kg/ha.'],
      [-92, 'fertilizing', 'Bón thúc NPK 20-20-15, 150 kg/ha.', { id: 'feed' }],
      [-92, 'fertilizing', 'Bón thúc NPK 20-20-15, 120 kg/ha.', { id: 'feed' }],
      [
        -41,
        'spraying',
        'Ngừa đạo ôn cổ bông.',
        { pesticide: 'Tricyclazole 75WP', intervalDays: 14 },
      ],
      [-9, 'harvest', 'Gặt máy, được 7,2 tấn lúa tươi.'],
      [-4, 'packing', 'Sấy, xay xát và đóng túi 5 kg.'],
      [-2, 'shipping', 'Giao cửa hàng gạo ở Ninh Kiều.'],
    ],
  },
  {
    code: 'XCHU7K4M9P',
    product: 'Xoài cát chu',
    area: 'Vườn ven sông Cờ Đỏ, Cần Thơ',
    harvestDay: 25,
    steps: [
      [-60, 'fertilizing', 'Bón phân hữu cơ hoai, 10 kg mỗi gốc.'],
      [-20, 'spraying', 'Phun ngừa thán thư trước khi bao trái.'],
    ],
  },
  {
    code: 'RAU3D8W5HE',
    product: 'Cải ngọt',
    area: 'Rẫy sau nhà, Thới Lai, Cần Thơ',
    harvestDay: -1,
    steps: [
      [-32, 'sowing', 'Gieo 6 liếp.'],
      [-4, 'spraying', 'Trừ sâu tơ.', { pesticide: 'Abamectin 3.6EC', intervalDays: 7 }],
      [-1, 'harvest', 'Cắt 120 kg.'],
    ],
  },
];
