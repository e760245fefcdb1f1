import type { PestEntry } from './types';

export const RICE_DISEASES: PestEntry[] = [
  {
    label: 'blast',
    kind: 'disease',
    name: { vi: 'Đạo ôn (cháy lá)', en: 'Rice blast' },
    symptoms: {
      vi: 'Vết bệnh hình thoi, hai đầu nhọn, giữa xám trắng, viền nâu. Nhiều vết nối lại làm lá cháy khô. Bệnh vào cổ bông thì cổ thâm đen, bông lép và dễ gãy.',
      en: 'Diamond-shaped spots with pointed ends, a grey-white centre and a brown edge. Spots join and scorch the leaf. An infected neck turns dark, and the panicle is empty and snaps easily.',
    },
    lookAlikes: {
      vi: 'Đốm nâu có vết tròn hoặc bầu dục, không nhọn hai đầu. Bông bạc do sâu đục thân thì rút ra dễ dàng.',
      en: 'Brown spot is round or oval, without pointed ends. A white head caused by stem borer pulls out easily.',
    },
    treatment: {
      vi: 'Ngưng bón đạm và phân bón lá, giữ đủ nước trong ruộng. Nếu vết mới vẫn xuất hiện, phun thuốc có ghi trị đạo ôn lúa, đúng theo nhãn. Ruộng đã bị trên lá cần phòng đạo ôn cổ bông khi lúa bắt đầu trổ.',
      en: 'Stop nitrogen and foliar feeds, and keep water in the field. If new spots keep appearing, use a product labelled for rice blast, as the label directs. Where leaves were infected, protect the necks as heading begins.',
    },
    prevention: {
      vi: 'Chọn giống ít nhiễm, sạ thưa, không bón thừa đạm. Thăm ruộng thường xuyên khi trời mát, nhiều sương mù.',
      en: 'Choose a resistant variety, sow thinly and avoid excess nitrogen. Walk the field often in cool, misty weather.',
    },
  },
  {
    label: 'bacterial-leaf-blight',
    kind: 'disease',
    name: { vi: 'Bạc lá (cháy bìa lá)', en: 'Bacterial leaf blight' },
    symptoms: {
      vi: 'Lá cháy từ chóp và hai mép lan dần xuống, lúc đầu vàng, sau bạc trắng, ranh giới gợn sóng. Sáng sớm có thể thấy giọt keo vàng trên vết bệnh.',
      en: 'Leaves dry from the tip and edges downward, yellow at first and then whitish, with a wavy border. Yellow beads of ooze may show early in the morning.',
    },
    lookAlikes: {
      vi: 'Đốm sọc vi khuẩn tạo sọc hẹp giữa các gân. Khô chóp lá có vân từng lớp. Lúa nhiễm mặn cũng cháy chóp nhưng thường bị đều cả ruộng.',
      en: 'Bacterial leaf streak makes narrow lines between veins. Leaf scald has layered bands. Salt also burns the tips, but usually across the whole field.',
    },
    treatment: {
      vi: 'Ngưng bón đạm và phân bón lá. Thay nước ruộng, không lội ruộng khi lá còn ướt. Thuốc trị nấm không chữa được bệnh này; thuốc có ghi trị bạc lá chỉ giúp khi bệnh mới chớm, dùng đúng theo nhãn.',
      en: "Stop nitrogen and foliar feeds. Change the field water and stay out while leaves are wet. Fungicides don't cure it; a product labelled for bacterial blight helps only early, used as the label directs.",
    },
    prevention: {
      vi: 'Dùng giống kháng và hạt giống sạch. Bón cân đối đạm với kali, dọn lúa chét và cỏ bờ. Thăm ruộng sau mưa to, gió lớn.',
      en: 'Use a resistant variety and clean seed. Balance nitrogen with potash, and clear ratoons and bund weeds. Check the field after storms.',
    },
  },
  {
    label: 'sheath-blight',
    kind: 'disease',
    name: { vi: 'Khô vằn (đốm vằn)', en: 'Sheath blight' },
    symptoms: {
      vi: 'Bẹ lá gần mặt nước có vết bầu dục xám xanh, viền nâu, sau loang vằn vện như da hổ. Bệnh leo dần lên lá và lan thành từng chòm ở chỗ lúa dày.',
      en: 'Grey-green oval patches with brown edges on the sheaths near the water, later merging into bands. It climbs to the leaves and spreads in patches where the crop is dense.',
    },
    lookAlikes: {
      vi: 'Đạo ôn có vết hình thoi nhỏ hơn trên phiến lá. Rầy nâu cũng làm lúa khô từng chòm: vạch gốc sẽ thấy rầy.',
      en: 'Blast makes smaller, diamond-shaped spots on the blade. Brown planthopper also dries the crop in patches: part the stems to see the insects.',
    },
    treatment: {
      vi: 'Ngưng bón đạm, dọn cỏ cho gốc lúa thoáng. Nếu bệnh còn leo lên cao, phun thuốc có ghi trị khô vằn vào phần gốc ở những chòm bị bệnh, đúng theo nhãn.',
      en: 'Stop nitrogen and weed to let air reach the stems. If it keeps climbing, aim a product labelled for sheath blight at the base of the affected patches, as the label directs.',
    },
    prevention: {
      vi: 'Sạ thưa, bón cân đối. Cày vùi rơm rạ và vớt rác nổi ở góc ruộng trước khi sạ, vì hạch nấm trôi theo nước.',
      en: 'Sow thinly and balance fertilizer. Plough in straw and skim floating debris before sowing, since the fungus drifts on water.',
    },
  },
  {
    label: 'brown-spot',
    kind: 'disease',
    name: { vi: 'Đốm nâu', en: 'Brown spot' },
    symptoms: {
      vi: 'Nhiều đốm nâu tròn hoặc bầu dục cỡ hạt mè rải khắp lá, thường có quầng vàng. Hạt có thể bị lem. Hay gặp ở ruộng phèn, thiếu phân hoặc thiếu nước.',
      en: 'Many round or oval brown spots, the size of sesame seeds, often with a yellow halo. Grains may be stained. Common on acid, underfed or dry fields.',
    },
    lookAlikes: {
      vi: 'Đạo ôn có vết nhọn hai đầu. Ngộ độc phèn làm lá lấm tấm nâu tím từ chóp xuống, rễ vàng nâu.',
      en: 'Blast spots have pointed ends. Iron toxicity speckles leaves purple-brown from the tip down and stains the roots.',
    },
    treatment: {
      vi: 'Giữ đủ nước, thay nước xả phèn và bón bù phần còn thiếu, nhất là lân và kali. Chỉ khi bệnh lên tới lá đòng mới cần thuốc có ghi trị đốm nâu lúa, dùng đúng theo nhãn.',
      en: 'Keep the field watered, flush acid water and make up missing nutrients, above all phosphate and potash. Only if it reaches the flag leaf, use a product labelled for rice brown spot, as the label directs.',
    },
    prevention: {
      vi: 'Dùng hạt giống sạch. Cải tạo đất bằng vôi và phân hữu cơ, không để ruộng khô nứt lâu ngày.',
      en: "Use clean seed. Improve the soil with lime and organic matter, and don't leave the field dry and cracked for long.",
    },
  },
  {
    label: 'bacterial-leaf-streak',
    kind: 'disease',
    name: { vi: 'Đốm sọc vi khuẩn (sọc trong)', en: 'Bacterial leaf streak' },
    symptoms: {
      vi: 'Sọc hẹp chạy dọc giữa các gân lá, soi lên nắng thấy trong. Sọc chuyển vàng nâu, trên mặt có hạt keo vàng li ti.',
      en: 'Narrow streaks between the veins that look clear against the light. They turn yellow-brown and carry tiny yellow beads.',
    },
    lookAlikes: {
      vi: 'Bạc lá cháy thành dải rộng từ chóp và mép lá. Vết bọ gai gặm màu trắng, không có hạt keo.',
      en: 'Bacterial leaf blight dries broad strips from the tip and edges. Hispa scrapes are white and have no beads.',
    },
    treatment: {
      vi: 'Ngưng bón đạm, rút bớt nước nếu ruộng ngập sâu, không lội ruộng khi lá ướt. Nếu bệnh lan nhanh, dùng thuốc có ghi trị đốm sọc vi khuẩn, đúng theo nhãn.',
      en: 'Stop nitrogen, lower deep water and stay out while leaves are wet. If it spreads fast, use a product labelled for bacterial leaf streak, as the label directs.',
    },
    prevention: {
      vi: 'Không lấy giống từ ruộng bệnh. Sạ thưa, bón cân đối, dọn gốc rạ và lúa chét.',
      en: "Don't save seed from an infected field. Sow thinly, balance fertilizer, and clear stubble and ratoons.",
    },
  },
  {
    label: 'bacterial-panicle-blight',
    kind: 'disease',
    name: { vi: 'Lép vàng (thối hạt vi khuẩn)', en: 'Bacterial panicle blight' },
    symptoms: {
      vi: 'Hạt lép, vỏ trấu chuyển màu vàng rơm rồi nâu từ phía cuống, trong khi nhánh gié vẫn xanh. Bông bị nặng đứng thẳng vì không vào gạo.',
      en: 'Grains stay empty and turn straw-coloured, then brown from the base, while the panicle branches stay green. Badly hit panicles stand upright.',
    },
    lookAlikes: {
      vi: 'Đạo ôn cổ bông làm cổ bông thâm đen. Sâu đục thân làm cả bông trắng, rút ra được.',
      en: 'Neck blast darkens the neck. Stem borer whitens the whole panicle, which pulls out.',
    },
    treatment: {
      vi: 'Ngưng bón đạm, giữ đủ nước lúc lúa trổ. Hạt đã lép thì không cứu được. Với phần ruộng sắp trổ, hỏi cán bộ kỹ thuật trước khi mua thuốc.',
      en: "Stop nitrogen and keep the field watered through heading. Empty grains can't be saved. For rice that is about to head, ask an adviser before buying a product.",
    },
    prevention: {
      vi: 'Bệnh truyền qua hạt nên dùng giống xác nhận. Sạ thưa, xuống giống đúng lịch để tránh trổ vào lúc nóng ẩm nhất.',
      en: 'It travels in seed, so use certified seed. Sow thinly and on schedule, so that heading misses the hottest, wettest weeks.',
    },
  },
  {
    label: 'leaf-scald',
    kind: 'disease',
    name: { vi: 'Khô chóp lá (bỏng lá)', en: 'Leaf scald' },
    symptoms: {
      vi: 'Vết khô lan từ chóp hoặc mép lá già, có vân nâu đậm nhạt xen kẽ thành từng lớp. Phần bị bệnh bạc màu như bị dội nước sôi.',
      en: 'A dry patch spreads from the tip or edge of older leaves, in alternating light and dark brown bands. The area bleaches as if scalded.',
    },
    lookAlikes: {
      vi: 'Bạc lá có ranh giới gợn sóng, có giọt keo và không có vân. Khô vằn bắt đầu từ bẹ gần mặt nước.',
      en: 'Bacterial leaf blight has a wavy border and ooze, but no bands. Sheath blight starts on the sheath near the water.',
    },
    treatment: {
      vi: 'Ngưng bón đạm, dọn cỏ cho ruộng thoáng. Bệnh nhẹ không cần phun. Nếu lan tới lá đòng, hỏi cán bộ kỹ thuật để chọn thuốc.',
      en: 'Stop nitrogen and weed to air the crop. A light attack needs no spray. If it reaches the flag leaf, ask an adviser which product fits.',
    },
    prevention: {
      vi: 'Dùng hạt giống sạch, sạ thưa, chia đạm bón nhiều lần. Cày vùi gốc rạ sau thu hoạch.',
      en: 'Use clean seed, sow thinly and split the nitrogen. Plough in stubble after harvest.',
    },
  },
  {
    label: 'tungro',
    kind: 'disease',
    name: { vi: 'Bệnh tungro (vàng lá do vi rút)', en: 'Tungro' },
    symptoms: {
      vi: 'Bụi lúa thấp, ít đẻ nhánh. Lá vàng hoặc vàng cam từ chóp xuống, có khi lấm tấm nâu. Bệnh xuất hiện từng chòm, do rầy xanh đuôi đen truyền.',
      en: 'Stunted hills with few tillers. Leaves turn yellow or orange from the tip down, sometimes with rusty specks. It appears in patches and is carried by green leafhoppers.',
    },
    lookAlikes: {
      vi: 'Rất giống vàng lùn do rầy nâu truyền, nhìn ảnh khó phân biệt. Thiếu đạm hoặc ngộ độc hữu cơ thường làm vàng đều cả ruộng.',
      en: 'Very like the yellow stunt carried by brown planthopper; a photo can hardly tell them apart. Nitrogen shortage or rotting straw usually yellows the whole field.',
    },
    treatment: {
      vi: 'Nhổ và vùi những bụi bị bệnh. Không có thuốc chữa bệnh vi rút. Báo cán bộ bảo vệ thực vật để xác định đúng bệnh và xem có cần trừ rầy không.',
      en: 'Pull and bury sick hills. No product cures a virus. Tell a plant protection officer, who can confirm it and judge whether the hoppers need control.',
    },
    prevention: {
      vi: 'Dùng giống kháng, xuống giống đồng loạt theo lịch né rầy. Cày vùi gốc rạ và lúa chét giữa hai vụ.',
      en: 'Use a resistant variety and sow with your neighbours on the local schedule. Plough in stubble and ratoons between crops.',
    },
  },
  {
    label: 'downy-mildew',
    kind: 'disease',
    name: { vi: 'Sương mai lúa', en: 'Downy mildew' },
    symptoms: {
      vi: 'Lá non có đốm hoặc vệt trắng vàng, có thể dày và xoắn lại. Cây thấp, bông cong queo, khó trổ thoát. Hay gặp ở chỗ trũng từng bị ngập.',
      en: 'Young leaves have yellow-white flecks and may thicken and twist. Plants are short, with distorted panicles that fail to emerge. Common in low spots that were flooded.',
    },
    lookAlikes: {
      vi: 'Lùn xoắn lá do rầy nâu truyền làm lá xanh đậm, rách mép. Ruồi đục lá và ngộ độc thuốc cỏ cũng làm lá non biến dạng.',
      en: 'Ragged stunt, carried by brown planthopper, gives dark, torn leaves. Whorl maggot and herbicide injury also distort young leaves.',
    },
    treatment: {
      vi: 'Tháo nước chỗ trũng, nhổ bỏ bụi bị nặng rồi dặm lại. Phun thuốc ít tác dụng với cây đã nhiễm, nên hỏi chuyên gia trước khi mua.',
      en: 'Drain low spots, pull badly hit hills and fill the gaps. Spraying does little for infected plants, so ask an expert before buying anything.',
    },
    prevention: {
      vi: 'San phẳng mặt ruộng, làm rãnh thoát nước để lúa non không bị ngập. Dọn cỏ quanh bờ.',
      en: "Level the field and cut drains so that seedlings aren't submerged. Clear grasses from the bunds.",
    },
  },
];
