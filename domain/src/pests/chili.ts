import type { PestEntry } from './types';

export const CHILI: PestEntry[] = [
  {
    label: 'leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm lá (đốm mắt cua)', en: 'Cercospora leaf spot' },
    symptoms: {
      vi: 'Đốm tròn, giữa xám trắng, viền nâu đậm, có khi thủng lỗ. Lá vàng rồi rụng từ dưới gốc lên.',
      en: 'Round spots with a grey-white centre and a dark brown rim, sometimes falling out. Leaves yellow and drop from the bottom up.',
    },
    lookAlikes: {
      vi: 'Đốm vi khuẩn nhỏ, úng nước và góc cạnh. Thán thư chủ yếu gây vết lõm trên trái.',
      en: 'Bacterial spots are small, water-soaked and angular. Anthracnose mostly makes sunken patches on fruit.',
    },
    treatment: {
      vi: 'Ngắt lá bệnh đem khỏi ruộng, tưới vào gốc buổi sáng. Nếu còn lan, dùng thuốc có ghi trị đốm lá ớt, đúng theo nhãn và thời gian cách ly.',
      en: 'Take spotted leaves out of the field, and water at the base in the morning. If it still spreads, use a product labelled for chili leaf spot, keeping to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Dùng hạt giống sạch, lên luống cao, trồng thưa. Luân canh với cây không thuộc họ cà.',
      en: 'Use clean seed, raised beds and wide spacing. Rotate with crops outside the tomato family.',
    },
  },
  {
    label: 'mites-and-thrips',
    kind: 'pest',
    name: { vi: 'Nhện và bọ trĩ (bù lạch)', en: 'Mites and thrips' },
    symptoms: {
      vi: 'Đọt chùn, lá non nhỏ và xoăn. Bọ trĩ làm mép lá cong lên, có vệt bạc. Nhện trắng làm lá cụp xuống, mặt dưới bóng nâu. Hoa rụng, trái sần.',
      en: 'Tips are stunted and young leaves small and curled. Thrips curl the edges up and leave silvery marks. Broad mites curl them down and bronze the underside. Flowers drop and fruit is scarred.',
    },
    lookAlikes: {
      vi: 'Bệnh vi rút cũng làm xoăn lá nhưng kèm loang vàng và không hồi phục. Gõ đọt lên giấy trắng để tìm bọ trĩ.',
      en: "Viruses also curl leaves, but mottle them too, and the plant doesn't recover. Tap a shoot over white paper to find thrips.",
    },
    treatment: {
      vi: 'Ngắt đọt bị nặng, xịt nước mặt dưới lá, treo bẫy dính. Xem kỹ là nhện hay bọ trĩ rồi mới mua thuốc, vì mỗi loại cần thuốc khác nhau. Dùng đúng theo nhãn và thời gian cách ly.',
      en: 'Pinch off the worst tips, hose the undersides and hang sticky traps. Find out which of the two it is before buying, since they need different products. Keep to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Phủ màng bạc, giữ đủ ẩm mùa khô, dọn cỏ. Không trồng ớt mới sát ruộng ớt cũ.',
      en: "Use silver mulch, water through dry spells and weed. Don't plant new chili beside an old crop.",
    },
  },
  {
    label: 'powdery-mildew',
    kind: 'disease',
    name: { vi: 'Phấn trắng', en: 'Powdery mildew' },
    symptoms: {
      vi: 'Mặt dưới lá có lớp phấn trắng, mặt trên có mảng vàng nhạt. Lá cong lên rồi rụng, làm trái bị rám nắng.',
      en: 'White powder under the leaf, with pale yellow patches on top. Leaves curl up and drop, exposing the fruit to sunburn.',
    },
    lookAlikes: {
      vi: 'Cặn thuốc hoặc vôi nằm ở mặt trên lá và không lan thêm. Rệp sáp đóng thành cục như bông.',
      en: "Spray or lime residue lies on top and doesn't spread. Mealybugs form cottony clumps.",
    },
    treatment: {
      vi: 'Tỉa lá già bị bệnh cho thoáng gốc, ngưng bón đạm. Khi bệnh mới chớm, phun thuốc có ghi trị phấn trắng ớt vào mặt dưới lá, đúng theo nhãn và thời gian cách ly.',
      en: 'Remove infected old leaves for air and stop nitrogen. At the first signs, spray the undersides with a product labelled for powdery mildew on chili, keeping to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Trồng thưa, tưới đều, dọn sạch cây vụ trước.',
      en: 'Space plants well, water evenly and clear the last crop.',
    },
  },
  {
    label: 'nutrient-deficiency',
    kind: 'nutrition',
    name: { vi: 'Thiếu dinh dưỡng', en: 'Nutrient deficiency' },
    symptoms: {
      vi: 'Lá nhạt màu, cây chậm lớn. Lá già vàng đều thường do thiếu đạm, vàng giữa các gân do thiếu magiê, cháy mép do thiếu kali. Chỉ nhìn ảnh thì không biết chắc thiếu chất gì.',
      en: "Pale leaves and slow growth. Evenly yellow old leaves suggest nitrogen, yellowing between veins magnesium, and burnt edges potash. A photo alone can't tell which is short.",
    },
    lookAlikes: {
      vi: 'Bệnh vi rút làm lá loang lổ và biến dạng. Úng nước, thối rễ hoặc tuyến trùng cũng làm vàng lá.',
      en: 'Viruses mottle and distort leaves. Waterlogging, root rot and nematodes also cause yellowing.',
    },
    treatment: {
      vi: 'Xem rễ và khơi rãnh thoát nước trước. Nếu rễ còn trắng khỏe, bón thử phân cân đối cho vài cây rồi xem lá mới. Không đỡ thì hỏi chuyên gia. Thuốc sâu bệnh không giúp được.',
      en: "Check the roots and drainage first. If roots are white and sound, try a balanced feed on a few plants and watch the new leaves. If nothing changes, ask an expert. Pesticides won't help.",
    },
    prevention: {
      vi: 'Bón lót phân chuồng hoai, chia phân bón thúc nhiều lần. Đo độ chua của đất để bón vôi khi cần.',
      en: 'Dig in well-rotted manure and split later feeds. Test soil acidity, and lime if needed.',
    },
  },
];
