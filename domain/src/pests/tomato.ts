import type { PestEntry } from './types';

export const TOMATO: PestEntry[] = [
  {
    label: 'late-blight',
    kind: 'disease',
    name: { vi: 'Mốc sương (sương mai)', en: 'Late blight' },
    symptoms: {
      vi: 'Mảng úng nước xanh xám, nhanh chóng chuyển nâu đen. Khi ẩm, mặt dưới lá có mốc trắng. Thân thâm đen, quả có mảng nâu cứng. Lan rất nhanh khi trời lạnh ẩm.',
      en: 'Grey-green, water-soaked patches quickly turn dark brown, with white mould underneath in damp weather. Stems blacken and fruit gets firm brown patches. It spreads very fast when cool and wet.',
    },
    lookAlikes: {
      vi: 'Đốm vòng có vân tròn đồng tâm và lan chậm hơn.',
      en: 'Early blight has rings like a target and spreads more slowly.',
    },
    treatment: {
      vi: 'Cắt ngay phần bệnh, cho vào bao đem hủy, ngưng tưới lên lá. Phun sớm cho những cây còn lại bằng thuốc có ghi trị mốc sương cà chua, đúng theo nhãn và thời gian cách ly.',
      en: 'Cut out diseased parts at once, bag and destroy them, and stop wetting the leaves. Promptly protect the other plants with a product labelled for tomato late blight, keeping to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Chọn giống kháng, làm giàn, trồng thưa. Không trồng gần hoặc ngay sau khoai tây.',
      en: "Choose a resistant variety, stake and space well. Don't plant beside or straight after potatoes.",
    },
  },
  {
    label: 'early-blight',
    kind: 'disease',
    name: { vi: 'Đốm vòng', en: 'Early blight' },
    symptoms: {
      vi: 'Đốm nâu có nhiều vòng tròn đồng tâm, xung quanh vàng, xuất hiện ở lá già trước. Quả có thể bị vết lõm đen gần cuống.',
      en: 'Brown spots with rings like a target and yellow around them, on old leaves first. Fruit may get a dark sunken patch near the stalk.',
    },
    lookAlikes: {
      vi: 'Đốm lá Septoria nhỏ, nhiều và tâm xám. Mốc sương úng nước, không có vòng.',
      en: 'Septoria spots are small and many, with grey centres. Late blight is water-soaked, without rings.',
    },
    treatment: {
      vi: 'Tỉa lá gốc bị bệnh, phủ rơm để đất không bắn lên lá, bón đủ phân. Nếu bệnh leo lên cao, dùng thuốc có ghi trị đốm vòng cà chua, đúng theo nhãn và thời gian cách ly.',
      en: 'Remove infected lower leaves, mulch against soil splash and feed well. If it climbs, use a product labelled for tomato early blight, keeping to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Luân canh với cây không thuộc họ cà, làm giàn và dọn tàn dư sau vụ.',
      en: 'Rotate with crops outside the tomato family, stake, and clear crop remains.',
    },
  },
  {
    label: 'bacterial-spot',
    kind: 'disease',
    name: { vi: 'Đốm vi khuẩn', en: 'Bacterial spot' },
    symptoms: {
      vi: 'Nhiều đốm nhỏ nâu đen, trông như thấm dầu, có thể có quầng vàng. Quả xanh có nốt sần như ghẻ. Nặng sau mưa gió.',
      en: 'Many small, dark, greasy-looking spots, sometimes with a yellow halo. Green fruit gets raised scabs. Worst after wind and rain.',
    },
    lookAlikes: {
      vi: 'Đốm lá Septoria có tâm xám với chấm đen và hầu như không hại quả.',
      en: 'Septoria spots have grey centres with black dots, and hardly ever touch the fruit.',
    },
    treatment: {
      vi: 'Tỉa lá bệnh lúc cây khô ráo, khử trùng dao kéo, chỉ tưới vào gốc. Thuốc gốc đồng có ghi dùng cho cà chua chỉ làm bệnh chậm lan; dùng đúng theo nhãn và thời gian cách ly.',
      en: 'Remove spotted leaves while plants are dry, disinfect tools and water only at the base. A copper product labelled for tomato only slows it; keep to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Dùng hạt và cây giống sạch bệnh. Không trồng ngay sau ớt hoặc cà chua.',
      en: "Use clean seed and seedlings. Don't follow chili or tomato.",
    },
  },
  {
    label: 'septoria-leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm lá Septoria', en: 'Septoria leaf spot' },
    symptoms: {
      vi: 'Rất nhiều đốm tròn nhỏ, tâm xám có chấm đen li ti, viền nâu đậm. Lá gốc bị trước, vàng rồi rụng.',
      en: 'Very many small round spots with dark rims and grey centres dotted with black. Lower leaves are hit first, then yellow and drop.',
    },
    lookAlikes: {
      vi: 'Đốm vòng to hơn và có vân tròn. Đốm vi khuẩn không có chấm đen ở tâm và hại cả quả.',
      en: 'Early blight spots are larger and ringed. Bacterial spot has no black dots and marks the fruit too.',
    },
    treatment: {
      vi: 'Ngắt lá bệnh, phủ gốc và tránh tưới lên lá. Nếu còn lan, dùng thuốc có ghi trị đốm lá cà chua, đúng theo nhãn và thời gian cách ly.',
      en: 'Pick off spotted leaves, mulch and keep water off the foliage. If it still spreads, use a product labelled for tomato leaf spot, keeping to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Luân canh, dọn tàn dư và cỏ dại họ cà, rửa sạch cọc giàn cũ.',
      en: 'Rotate, clear crop remains and nightshade weeds, and clean old stakes.',
    },
  },
  {
    label: 'leaf-mold',
    kind: 'disease',
    name: { vi: 'Mốc lá', en: 'Leaf mould' },
    symptoms: {
      vi: 'Mặt trên lá có đốm vàng nhạt, ngay bên dưới là lớp mốc mịn màu xanh nâu. Hay gặp trong nhà màng hoặc ruộng bí gió.',
      en: 'Pale yellow spots on top of the leaf, with velvety olive-brown mould right beneath. Common in greenhouses and still, humid fields.',
    },
    lookAlikes: {
      vi: 'Mốc sương có mốc trắng và vết úng nâu đen. Phấn trắng trông như rắc bột.',
      en: 'Late blight has white mould and dark, wet patches. Powdery mildew looks like flour.',
    },
    treatment: {
      vi: 'Mở thoáng nhà màng, tỉa lá gốc, tưới vào buổi sáng. Nếu còn lan, dùng thuốc có ghi trị mốc lá cà chua, đúng theo nhãn và thời gian cách ly.',
      en: 'Ventilate, strip the lower leaves and water in the morning. If it still spreads, use a product labelled for tomato leaf mould, keeping to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Chọn giống kháng, trồng thưa, vệ sinh nhà màng giữa hai vụ.',
      en: 'Choose a resistant variety, space well and clean the greenhouse between crops.',
    },
  },
  {
    label: 'leaf-curl-virus',
    kind: 'disease',
    name: { vi: 'Xoăn vàng lá (xoăn ngọn)', en: 'Yellow leaf curl virus' },
    symptoms: {
      vi: 'Lá ngọn nhỏ, mép vàng và cong lên như cái thìa. Cây lùn, rụng hoa, ít quả. Bệnh do bọ phấn trắng truyền.',
      en: 'Top leaves are small, yellow-edged and cupped upward. Plants are stunted, drop their flowers and set little fruit. Whiteflies carry it.',
    },
    lookAlikes: {
      vi: 'Nắng nóng làm lá già cuộn lại nhưng vẫn xanh. Hơi thuốc cỏ làm ngọn vặn vẹo đồng loạt.',
      en: 'Heat rolls old leaves, but they stay green. Herbicide drift twists many tips at once.',
    },
    treatment: {
      vi: 'Nhổ cây bệnh, cho vào bao đem hủy, vì không có thuốc chữa. Treo bẫy dính vàng. Nếu bọ phấn nhiều, bảo vệ cây còn khỏe bằng thuốc có ghi trừ bọ phấn trên cà chua, đúng theo nhãn.',
      en: 'Pull, bag and destroy sick plants, since there is no cure. Hang yellow sticky traps. If whiteflies are many, protect healthy plants with a product labelled for whitefly on tomato, as the label directs.',
    },
    prevention: {
      vi: 'Dùng giống kháng, ươm cây trong nhà lưới, phủ màng bạc và dọn cỏ.',
      en: 'Use a resistant variety, raise seedlings under net, lay silver mulch and weed.',
    },
  },
  {
    label: 'mosaic-virus',
    kind: 'disease',
    name: { vi: 'Khảm lá', en: 'Mosaic virus' },
    symptoms: {
      vi: 'Lá loang lổ xanh đậm, xanh nhạt, nhăn hoặc hẹp lại như lá dương xỉ. Cây còi, quả chín không đều.',
      en: 'Leaves are mottled dark and light green, and puckered or narrow like a fern. Plants are weak and fruit ripens unevenly.',
    },
    lookAlikes: {
      vi: 'Xoăn vàng lá làm lá ngọn cong lên, vàng mép. Thiếu dinh dưỡng làm lá vàng cân đối hai bên gân.',
      en: 'Leaf curl virus cups the top leaves and yellows their edges. A nutrient shortage yellows both halves of a leaf alike.',
    },
    treatment: {
      vi: 'Nhổ bỏ cây bệnh, vì không có thuốc chữa. Rửa tay bằng xà phòng và khử trùng dao kéo trước khi chạm vào cây khỏe.',
      en: 'Pull sick plants, since there is no cure. Wash hands with soap and disinfect tools before touching healthy ones.',
    },
    prevention: {
      vi: 'Dùng giống kháng, hạt sạch bệnh và theo dõi rệp muội. Không hút thuốc lá khi tỉa cây.',
      en: "Use resistant varieties and clean seed, and watch for aphids. Don't handle tobacco while pruning.",
    },
  },
];
