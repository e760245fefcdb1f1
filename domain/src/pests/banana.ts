import type { PestEntry } from './types';

export const BANANA: PestEntry[] = [
  {
    label: 'sigatoka',
    kind: 'disease',
    name: { vi: 'Đốm lá Sigatoka', en: 'Sigatoka leaf spot' },
    symptoms: {
      vi: 'Vệt nhỏ màu vàng hoặc nâu chạy theo gân lá, lớn dần thành đốm dài, tâm xám, viền đen. Lá khô từng mảng, buồng nhỏ và chín ép.',
      en: 'Small yellow or brown streaks along the veins grow into long spots with grey centres and dark rims. Leaves dry in patches, and bunches are small and ripen early.',
    },
    lookAlikes: {
      vi: 'Héo rũ Panama làm lá già vàng từ mép, gãy cuống, bổ thân thấy mạch nâu. Nếu thấy vậy, hãy hỏi chuyên gia ngay.',
      en: 'Panama wilt yellows old leaves from the edge, snaps their stalks and browns the inside of the stem. If you see that, ask an expert at once.',
    },
    treatment: {
      vi: 'Cắt phần lá bệnh đem khỏi vườn, tỉa bớt chồi, khơi rãnh thoát nước. Nếu lá non cũng bị trong mùa mưa, dùng thuốc có ghi trị đốm lá chuối, đúng theo nhãn.',
      en: 'Cut off diseased parts and take them away, thin the suckers and open the drains. If young leaves are hit in the rains, use a product labelled for banana leaf spot, as the label directs.',
    },
    prevention: {
      vi: 'Trồng cây giống sạch bệnh, không trồng quá dày, bón đủ kali và tỉa lá già đều đặn.',
      en: "Start with clean plants, don't crowd them, give enough potash and remove old leaves regularly.",
    },
  },
  {
    label: 'pestalotiopsis-leaf-blight',
    kind: 'disease',
    name: { vi: 'Cháy lá do nấm Pestalotiopsis', en: 'Pestalotiopsis leaf blight' },
    symptoms: {
      vi: 'Vết nâu hẹp lan thành mảng khô không đều, giữa nâu xám, viền sẫm, ngoài có quầng vàng. Thường bắt đầu từ mép lá hoặc chỗ lá rách.',
      en: 'Narrow brown spots spread into uneven dry patches, grey-brown with a dark rim and a yellow halo. They often start at the edge or at a tear.',
    },
    lookAlikes: {
      vi: 'Sigatoka bắt đầu bằng nhiều vệt nhỏ dọc gân. Thiếu kali làm lá già vàng cam rồi khô từ chóp.',
      en: 'Sigatoka starts as many small streaks along the veins. Potash shortage turns old leaves orange and dries them from the tip.',
    },
    treatment: {
      vi: 'Cắt bỏ phần lá cháy, khử trùng dao, giữ vườn thoáng. Nếu bệnh vẫn lan sang lá mới, hỏi chuyên gia trước khi mua thuốc.',
      en: 'Cut away blighted parts, disinfect the knife and keep the plot airy. If it still reaches new leaves, ask an expert before buying a product.',
    },
    prevention: {
      vi: 'Trồng cây chắn gió để lá ít rách. Bón cân đối và thoát nước tốt.',
      en: 'Plant windbreaks so that leaves tear less. Balance fertilizer and drain well.',
    },
  },
];
