import type { PestEntry } from './types';

export const CASSAVA: PestEntry[] = [
  {
    label: 'mosaic',
    kind: 'disease',
    name: { vi: 'Khảm lá', en: 'Cassava mosaic' },
    symptoms: {
      vi: 'Lá loang lổ vàng xanh, nhăn nheo, cong queo và nhỏ lại. Cây nhiễm sớm thì lùn, ít củ. Bệnh lây qua hom giống và bọ phấn trắng.',
      en: 'Leaves are mottled yellow and green, puckered, twisted and small. Plants infected early are stunted and yield little. It spreads in cuttings and by whitefly.',
    },
    lookAlikes: {
      vi: 'Nhện hại gây chấm vàng li ti, lật lá thấy nhện. Rệp sáp bột hồng làm chùn ngọn và có sáp trắng.',
      en: 'Mites cause tiny yellow dots and can be seen underneath. Pink mealybug bunches the tip and leaves white wax.',
    },
    treatment: {
      vi: 'Nhổ và tiêu hủy cây bệnh, không chở hom đi nơi khác. Không có thuốc chữa. Báo cán bộ bảo vệ thực vật để được hướng dẫn xử lý cả ruộng.',
      en: "Pull and destroy sick plants, and don't move cuttings elsewhere. There is no cure. Tell a plant protection officer, who can advise on the whole field.",
    },
    prevention: {
      vi: 'Trồng giống kháng khảm, lấy hom từ ruộng sạch bệnh. Ruộng bị nặng nên chuyển cây khác ít nhất một vụ.',
      en: 'Plant resistant varieties from clean fields. After a bad attack, grow another crop for at least a season.',
    },
  },
  {
    label: 'bacterial-blight',
    kind: 'disease',
    name: { vi: 'Cháy lá vi khuẩn', en: 'Cassava bacterial blight' },
    symptoms: {
      vi: 'Đốm góc cạnh, úng nước, lan thành mảng cháy nâu. Lá héo rũ, thân và cuống chảy nhựa, ngọn chết dần. Nặng vào mùa mưa.',
      en: 'Angular, water-soaked spots spread into brown scorched patches. Leaves wilt, stems and stalks ooze gum, and tips die back. Worst in the rains.',
    },
    lookAlikes: {
      vi: 'Đốm nâu do nấm có vết tròn ở lá già, không chảy nhựa.',
      en: 'Fungal brown leaf spot is round, on old leaves, with no gum.',
    },
    treatment: {
      vi: 'Cắt bỏ phần bệnh hoặc nhổ cây bị nặng lúc trời khô, đem tiêu hủy. Rửa và khử trùng dao sau mỗi cây. Phun thuốc ít tác dụng.',
      en: 'In dry weather, cut out diseased parts or pull the worst plants and destroy them. Disinfect the knife between plants. Sprays do little.',
    },
    prevention: {
      vi: 'Dùng hom sạch bệnh, bón đủ kali, vùi tàn dư và luân canh.',
      en: 'Use clean cuttings, give enough potash, bury crop remains and rotate.',
    },
  },
  {
    label: 'green-mite',
    kind: 'pest',
    name: { vi: 'Nhện xanh hại sắn', en: 'Cassava green mite' },
    symptoms: {
      vi: 'Lá non ở ngọn lấm tấm chấm vàng, nhỏ và hẹp lại. Bị nặng thì ngọn rụng trụi lá. Nhện rất nhỏ, ở mặt dưới lá, phát triển mạnh mùa khô.',
      en: 'Young top leaves are speckled yellow, small and narrow. In a bad attack the tip is stripped bare. The mites are tiny, live underneath and thrive in dry weather.',
    },
    lookAlikes: {
      vi: 'Nhện đỏ hay gặp hơn ở Việt Nam, gây chấm giống vậy nhưng bắt đầu từ lá già. Khảm lá loang thành mảng và làm lá nhăn.',
      en: 'Red mites, more usual in Vietnam, speckle leaves alike but start on old ones. Mosaic makes larger patches and puckers the leaf.',
    },
    treatment: {
      vi: 'Tưới phun lên lá nếu có nước, ngắt ngọn bị nặng đem hủy. Nhện thường giảm khi có mưa. Hỏi cán bộ kỹ thuật trước khi phun, vì thuốc sâu diệt cả thiên địch.',
      en: 'Sprinkle the leaves if you have water, and destroy the worst tips. Mites usually fall away with rain. Ask an adviser before spraying, since insecticides kill their enemies too.',
    },
    prevention: {
      vi: 'Dùng hom sạch, trồng đầu mùa mưa để cây khỏe trước mùa khô.',
      en: 'Use clean cuttings, and plant early in the rains so that plants are strong by the dry season.',
    },
  },
  {
    label: 'brown-streak',
    kind: 'disease',
    name: { vi: 'Sọc nâu', en: 'Cassava brown streak' },
    symptoms: {
      vi: 'Lá già vàng loang dọc các gân nhỏ nhưng không biến dạng. Thân có sọc nâu, ruột củ thối khô màu nâu. Đây là bệnh ở châu Phi; chúng tôi chưa biết có ghi nhận nào tại Việt Nam.',
      en: 'Older leaves yellow along the small veins but keep their shape. Stems have brown streaks and roots a dry brown rot. This is an African disease; we know of no report from Vietnam.',
    },
    lookAlikes: {
      vi: 'Ở Việt Nam, nhiều khả năng là khảm lá, chổi rồng, nhện hại hoặc thiếu dinh dưỡng.',
      en: "In Vietnam, mosaic, witches' broom, mites or a nutrient shortage is more likely.",
    },
    treatment: {
      vi: 'Đánh dấu cây, không lấy hom từ cây đó và hỏi chuyên gia, kèm ảnh lá, thân và củ cắt ngang. Đừng mua thuốc hay nhổ cả ruộng khi chưa được xác nhận.',
      en: "Mark the plant, take no cuttings from it and ask an expert, with photos of the leaves, stem and a cut root. Don't buy a product or clear the field before it is confirmed.",
    },
    prevention: {
      vi: 'Chỉ dùng hom khỏe, rõ nguồn gốc. Không trồng hom nhập về chưa qua kiểm dịch.',
      en: "Use only healthy cuttings of known origin. Never plant imported cuttings that haven't passed quarantine.",
    },
  },
];
