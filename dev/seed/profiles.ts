import type { Member } from '@duocmua/domain/accounts';

export type SampleProfile = Pick<Member, 'displayName' | 'province' | 'crops'> &
  Partial<Pick<Member, 'formerProvince' | 'roles'>>;

// Every sample person is made up. The logins sign in with a real random code, as anyone does.
export const TEST_LOGINS = {
  farmer: {
    phone: '+84900000001',
    displayName: 'Nguyễn Văn Tư',
    province: '92',
    crops: ['rice', 'mango', 'vegetables'],
  },
  expert: {
    phone: '+84900000002',
    displayName: 'KS. Trần Thị Mai',
    province: '92',
    crops: [
      'rice',
      'coffee',
      'durian',
      'pepper',
      'mango',
      'maize',
      'cassava',
      'chili',
      'tomato',
      'bean',
    ],
    roles: ['farmer', 'expert'],
  },
  editor: {
    phone: '+84900000003',
    displayName: 'Lê Minh Khoa',
    province: '79',
    crops: ['rice', 'vegetables'],
    roles: ['farmer', 'editor'],
  },
} satisfies Record<string, SampleProfile & { phone: string }>;

export const NEIGHBOURS: SampleProfile[] = [
  { displayName: 'Huỳnh Thị Bảy', province: '91', crops: ['rice', 'vegetables'] },
  {
    displayName: 'Thạch Sơn',
    province: '92',
    formerProvince: 'soc-trang',
    crops: ['rice', 'chili'],
  },
  {
    displayName: 'Võ Văn Út',
    province: '82',
    formerProvince: 'tien-giang',
    crops: ['durian', 'jackfruit'],
  },
  { displayName: 'Phạm Thị Hồng', province: '82', crops: ['mango', 'rice'] },
  {
    displayName: 'Đặng Văn Lợi',
    province: '86',
    formerProvince: 'ben-tre',
    crops: ['coconut', 'citrus'],
  },
  {
    displayName: 'Y Thin Niê',
    province: '66',
    formerProvince: 'dak-lak',
    crops: ['coffee', 'pepper', 'durian'],
  },
  {
    displayName: 'Ngô Thị Thu Hà',
    province: '68',
    formerProvince: 'lam-dong',
    crops: ['tomato', 'bean', 'vegetables'],
  },
  {
    displayName: 'Bùi Quang Vinh',
    province: '52',
    formerProvince: 'gia-lai',
    crops: ['coffee', 'cassava'],
  },
  {
    displayName: 'Trương Văn Hải',
    province: '68',
    formerProvince: 'binh-thuan',
    crops: ['dragonFruit'],
  },
  {
    displayName: 'Đỗ Thị Kim Liên',
    province: '75',
    formerProvince: 'binh-phuoc',
    crops: ['cashew', 'rubber', 'pepper'],
  },
  { displayName: 'Lò Văn Pâng', province: '14', crops: ['maize', 'mango'] },
  { displayName: 'Hoàng Thị Nhung', province: '19', crops: ['tea', 'rice'] },
];
