import type { LeafShape } from './leaf';
import type { CropId } from '@duocmua/domain/crops';
import type { QuestionState } from '@duocmua/domain/experts';

export type SampleQuestion = {
  /** The test login's own; otherwise a neighbour who grows the crop asks it. */
  isOwn?: true;
  crop: CropId;
  hoursAgo: number;
  state: QuestionState;
  text: string;
  leaf?: LeafShape;
  /** The expert's first, then in turn. */
  followUps?: string[];
  answer?: string;
};

// Made up for trying the app, and not an agronomist's advice.
export const SAMPLE_QUESTIONS: SampleQuestion[] = [
  {
    isOwn: true,
    crop: 'rice',
    hoursAgo: 30,
    state: 'answered',
    text: 'Lúa OM18 được 35 ngày, lá có nhiều đốm nâu, lan nhanh sau mấy bữa sương mù. Tôi có nên bón thúc đợt hai không?',
    leaf: 'blade',
    followUps: [
      'Chú coi giúp con vết bệnh tròn hay nhọn hai đầu, và ruộng còn nước không ạ?',
      'Vết nhọn hai đầu, giữa màu xám. Ruộng cạn nước ba bữa nay rồi cô.',
    ],
    answer:
      'Vết nhọn hai đầu, tâm xám là đạo ôn lá.\n\n1. Khoan bón đạm và phân bón lá.\n2. Cho nước vô ruộng, giữ 3–5 cm.\n3. Nếu ba ngày nữa còn ra vết mới, dùng thuốc có ghi trị đạo ôn, đúng theo nhãn.\n\nKhi lá mới ra sạch bệnh thì chú bón thúc lại.',
  },
  {
    isOwn: true,
    crop: 'mango',
    hoursAgo: 3,
    state: 'open',
    text: 'Xoài cát đang ra bông mà bông bị đen rồi rụng nhiều, lá non cũng có đốm. Tôi phải làm sao?',
    leaf: 'broad',
  },
  {
    isOwn: true,
    crop: 'rice',
    hoursAgo: 24 * 40,
    state: 'closed',
    text: 'Ruộng mới sạ bị ốc bươu vàng cắn, có cách nào không dùng thuốc không?',
    answer:
      'Chú đánh rãnh cho ốc gom lại rồi bắt vào sáng sớm, chặn lưới ở cống lấy nước và cắm cọc cho ốc đẻ để gom trứng. Mười ngày đầu chỉ giữ ruộng đủ ẩm.',
  },
  {
    crop: 'coffee',
    hoursAgo: 20,
    state: 'open',
    text: 'Mặt dưới lá cà phê có bột màu vàng cam, rụng lá nhiều sau thu hoạch. Có cần cắt cành không?',
    leaf: 'broad',
  },
  {
    crop: 'chili',
    hoursAgo: 7,
    state: 'open',
    text: 'Ớt chỉ thiên trồng được hai tháng bị xoăn đọt, lá nhỏ lại, khoảng một phần ba đám.',
  },
  {
    crop: 'durian',
    hoursAgo: 12,
    state: 'claimed',
    text: 'Sầu riêng Ri6 năm thứ tư bị cháy chóp lá, gốc có chỗ rỉ nhựa màu nâu.',
    leaf: 'broad',
    followUps: [
      'Vườn mình có bị đọng nước quanh gốc sau mưa không anh?',
      'Có, chừng một ngày mới rút hết.',
    ],
  },
];
