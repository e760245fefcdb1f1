import type { PestEntry } from './types';

export const RICE_INSECTS: PestEntry[] = [
  {
    label: 'brown-planthopper',
    kind: 'pest',
    guideOnly: true,
    name: { vi: 'Rầy nâu', en: 'Brown planthopper' },
    symptoms: {
      vi: 'Rầy nhỏ màu nâu, rầy cám màu trắng ngà, bu ở gốc lúa sát mặt nước. Lúa vàng rồi khô thành từng chòm tròn, gọi là cháy rầy. Rầy còn truyền bệnh vàng lùn, lùn xoắn lá.',
      en: 'Small brown insects and whitish young crowd the stems just above the water. Rice yellows and dries in round patches, called hopperburn. They also carry the stunt viruses.',
    },
    lookAlikes: {
      vi: 'Khô vằn cũng làm khô từng chòm nhưng bẹ có vết vằn. Vỗ nhẹ gốc lúa: nếu là rầy sẽ thấy rầy rơi xuống nước.',
      en: 'Sheath blight also dries patches, but bands the sheaths. Tap the base of a hill: hoppers fall onto the water.',
    },
    treatment: {
      vi: 'Ngưng bón đạm, vạch gốc xem rầy ở nhiều chỗ. Nếu rầy ít và còn nhiều nhện thì chưa cần phun. Khi rầy cám dày và tăng nhanh, phun thuốc có ghi trừ rầy nâu vào gốc lúa, đúng theo nhãn.',
      en: "Stop nitrogen and check the stems in several places. With few hoppers and many spiders, don't spray. When young hoppers are dense and rising, aim a product labelled for brown planthopper at the base, as the label directs.",
    },
    prevention: {
      vi: 'Xuống giống đồng loạt theo lịch né rầy, dùng giống kháng, sạ thưa. Tránh phun thuốc sâu sớm đầu vụ để giữ thiên địch.',
      en: 'Sow with your neighbours on the hopper-escape schedule, use a resistant variety and sow thinly. Avoid early insecticide sprays, which kill natural enemies.',
    },
  },
  {
    label: 'leaf-folder',
    kind: 'pest',
    guideOnly: true,
    name: { vi: 'Sâu cuốn lá nhỏ', en: 'Leaf folder' },
    symptoms: {
      vi: 'Sâu nhả tơ cuốn dọc lá thành ống rồi nằm trong ăn phần xanh, để lại vệt trắng dài. Mở ống lá thấy sâu xanh trong và phân sâu.',
      en: 'The caterpillar ties a leaf lengthways into a tube and scrapes it from inside, leaving long white streaks. Open the tube to find a clear green caterpillar and droppings.',
    },
    lookAlikes: {
      vi: 'Bọ gai cũng gây vệt trắng nhưng không cuốn lá. Bạc lá không có tơ và phân sâu.',
      en: "Hispa also leaves white streaks, but doesn't fold the leaf. Bacterial leaf blight has no silk or droppings.",
    },
    treatment: {
      vi: 'Ngưng bón thêm đạm và theo dõi: lúa đang đẻ nhánh thường tự ra lá bù. Chỉ khi nhiều sâu non còn sống đang hại lá đòng mới dùng thuốc có ghi trừ sâu cuốn lá, đúng theo nhãn.',
      en: 'Hold back nitrogen and watch: tillering rice usually replaces the lost leaves. Only when many live young caterpillars are on the flag leaves, use a product labelled for leaf folder, as the label directs.',
    },
    prevention: {
      vi: 'Sạ thưa, không bón thừa đạm. Trồng hoa trên bờ và tránh phun thuốc sớm để giữ ong ký sinh, nhện.',
      en: 'Sow thinly and avoid excess nitrogen. Grow flowers on the bunds and avoid early sprays, to keep wasps and spiders.',
    },
  },
  {
    label: 'stem-borer',
    kind: 'pest',
    name: { vi: 'Sâu đục thân', en: 'Stem borer' },
    symptoms: {
      vi: 'Lúa non bị héo khô đọt giữa, lúa trổ thì bông bạc trắng. Đọt hoặc bông rút ra dễ dàng, thân có lỗ đục và phân sâu.',
      en: 'In young rice the central shoot dries; at heading the panicle turns white. Either pulls out easily, and the stem has a hole and droppings.',
    },
    lookAlikes: {
      vi: 'Đạo ôn cổ bông cũng làm bông bạc nhưng cổ bông thâm và khó rút. Chuột cắn thì thân đứt xéo.',
      en: "Neck blast also whitens panicles, but the neck is dark and won't pull out. Rats cut stems at a slant.",
    },
    treatment: {
      vi: 'Ngắt ổ trứng, cắt sát gốc những dảnh héo đem hủy. Sâu đã chui vào thân thì phun ít tác dụng. Chỉ dùng thuốc có ghi trừ sâu đục thân lúa khi nhiều ổ trứng đang nở, đúng theo nhãn.',
      en: 'Pick off egg masses, and cut and destroy dead tillers. Sprays do little once larvae are inside. Use a product labelled for rice stem borer only when many egg masses are hatching, as the label directs.',
    },
    prevention: {
      vi: 'Cày lật gốc rạ, ngâm nước sau thu hoạch. Xuống giống đồng loạt và không bón thừa đạm.',
      en: 'Plough and flood the stubble after harvest. Sow with your neighbours and avoid excess nitrogen.',
    },
  },
  {
    label: 'hispa',
    kind: 'pest',
    name: { vi: 'Bọ gai (sâu gai)', en: 'Rice hispa' },
    symptoms: {
      vi: 'Bọ nhỏ màu xanh đen, mình đầy gai, gặm mặt lá thành những vệt trắng song song. Sâu non đục trong lá tạo mảng phồng trắng, chóp lá khô dần.',
      en: 'Small, spiny, blue-black beetles scrape parallel white lines on the leaf. Their grubs mine white blisters inside it, and the tips dry.',
    },
    lookAlikes: {
      vi: 'Sâu cuốn lá gây vệt trắng kèm lá cuốn thành ống. Đốm sọc vi khuẩn có sọc vàng nâu và hạt keo.',
      en: 'Leaf folder leaves white streaks in a folded leaf. Bacterial leaf streak is yellow-brown, with beads of ooze.',
    },
    treatment: {
      vi: 'Vợt bắt bọ vào sáng sớm, ngắt chóp lá có sâu non đem hủy, ngưng bón đạm. Chỉ khi thấy rõ nhiều bọ trên ruộng mới dùng thuốc có ghi trừ bọ gai, đúng theo nhãn.',
      en: 'Net the beetles early in the morning, clip and destroy mined leaf tips, and stop nitrogen. Only when you can see many beetles, use a product labelled for hispa, as the label directs.',
    },
    prevention: {
      vi: 'Dọn cỏ bờ và lúa chét, sạ thưa, không bón thừa đạm.',
      en: 'Clear bund grasses and ratoons, sow thinly and avoid excess nitrogen.',
    },
  },
];
