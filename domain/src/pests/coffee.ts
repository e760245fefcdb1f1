import type { PestEntry } from './types';

export const COFFEE: PestEntry[] = [
  {
    label: 'rust',
    kind: 'disease',
    name: { vi: 'Gỉ sắt', en: 'Coffee leaf rust' },
    symptoms: {
      vi: 'Mặt trên lá có đốm vàng nhạt, mặt dưới có lớp bột vàng cam, quệt tay thấy dính màu. Bị nặng thì lá rụng nhiều, cành khô.',
      en: 'Pale yellow spots on top of the leaf, with orange powder underneath that rubs off on a finger. Heavy attacks drop the leaves and dry the branches.',
    },
    lookAlikes: {
      vi: 'Đốm mắt cua có tâm xám và không có bột cam. Nhện đỏ làm mặt lá sạm màu đồng, không thành đốm.',
      en: 'Brown eye spot has a grey centre and no orange powder. Red spider mite bronzes the leaf without forming spots.',
    },
    treatment: {
      vi: 'Tỉa cành cho thoáng, gom lá bệnh đem chôn, bón đủ phân cho cây lại sức. Nếu bệnh tăng vào đầu mùa mưa, phun thuốc có ghi trị gỉ sắt cà phê vào mặt dưới lá, đúng theo nhãn.',
      en: 'Prune for air, bury diseased leaves and feed the trees well. If it builds early in the rains, spray the undersides with a product labelled for coffee rust, as the label directs.',
    },
    prevention: {
      vi: 'Trồng hoặc ghép cải tạo bằng giống kháng. Tỉa cây che bóng và thường xuyên lật mặt dưới lá xem trong mùa mưa.',
      en: 'Plant or graft resistant varieties. Thin the shade trees, and check under the leaves often during the rains.',
    },
  },
  {
    label: 'red-spider-mite',
    kind: 'pest',
    name: { vi: 'Nhện đỏ', en: 'Red spider mite' },
    symptoms: {
      vi: 'Mặt trên lá mất bóng, sạm màu nâu đồng, rõ nhất dọc gân. Nhìn kỹ thấy chấm đỏ li ti bò và tơ mỏng. Nặng nhất vào mùa khô.',
      en: 'The top of the leaf loses its shine and turns bronze, most of all along the veins. Look closely for tiny moving red dots and fine webbing. Worst in the dry season.',
    },
    lookAlikes: {
      vi: 'Gỉ sắt có bột cam ở mặt dưới lá. Lá cháy nắng không có nhện và tơ.',
      en: 'Rust has orange powder underneath. Sun scorch has no mites or webbing.',
    },
    treatment: {
      vi: 'Tưới đủ nước và xịt nước mạnh lên tán lá. Nếu nhện vẫn tăng, chỉ phun những cây bị hại bằng thuốc có ghi trừ nhện trên cà phê, đúng theo nhãn.',
      en: 'Water well and hose the canopy. If mites still increase, treat only the affected trees with a product labelled for mites on coffee, as the label directs.',
    },
    prevention: {
      vi: 'Giữ cây che bóng, tủ gốc mùa khô. Hạn chế thuốc sâu phổ rộng vì thuốc diệt cả thiên địch của nhện.',
      en: "Keep shade trees and mulch in the dry season. Limit broad insecticides, which kill the mites' enemies.",
    },
  },
  {
    label: 'cercospora-leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm mắt cua', en: 'Brown eye spot' },
    symptoms: {
      vi: 'Đốm tròn màu nâu, giữa xám trắng, ngoài có quầng vàng. Quả có thể bị vết lõm đen và chín ép. Hay gặp ở cây con và vườn thiếu phân.',
      en: 'Round brown spots with a grey-white centre and a yellow halo. Berries may get dark sunken patches and ripen early. Common on seedlings and underfed trees.',
    },
    lookAlikes: {
      vi: 'Gỉ sắt có bột cam ở mặt dưới. Vết sâu vẽ bùa bóc được lớp da lá.',
      en: "Rust has orange powder underneath. The skin of a leaf miner's blotch peels off.",
    },
    treatment: {
      vi: 'Bón bù phân, nhất là đạm và kali, che bớt nắng và ngắt lá bệnh nặng. Nếu lan sang quả, dùng thuốc có ghi trị đốm mắt cua cà phê, đúng theo nhãn.',
      en: 'Make up nitrogen and potash, give some shade and pick off the worst leaves. If it reaches the berries, use a product labelled for brown eye spot, as the label directs.',
    },
    prevention: {
      vi: 'Bón cân đối, thêm phân hữu cơ và không để cây khô hạn. Vườn ươm cần giàn che và thoáng gió.',
      en: 'Feed evenly, add organic matter and avoid drought stress. Keep nurseries shaded and airy.',
    },
  },
  {
    label: 'phoma-leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm đen lá (nấm Phoma)', en: 'Phoma leaf spot' },
    symptoms: {
      vi: 'Vết nâu đen ở mép hoặc chóp lá non, làm lá cong và rách. Đọt có thể khô. Hay gặp ở vùng cao, khi trời lạnh, ẩm và nhiều gió.',
      en: 'Dark brown to black patches on the edge or tip of young leaves, which curl and tear. Shoots may die back. Common high up, in cold, wet, windy weather.',
    },
    lookAlikes: {
      vi: 'Thán thư (khô cành, khô quả) cũng cháy mép lá và khó phân biệt bằng mắt. Đốm mắt cua tròn, tâm xám.',
      en: 'Anthracnose also burns leaf edges and is hard to tell apart by eye. Brown eye spot is round with a grey centre.',
    },
    treatment: {
      vi: 'Cắt bỏ đọt và lá bệnh lúc trời khô, đem ra khỏi vườn. Vì dễ nhầm với thán thư, nên hỏi chuyên gia trước khi mua thuốc.',
      en: 'Cut out diseased shoots and leaves in dry weather and take them away. Since it is easily confused with anthracnose, ask an expert before buying a product.',
    },
    prevention: {
      vi: 'Trồng hàng cây chắn gió, tỉa tán cho thoáng, không bón thừa đạm.',
      en: 'Plant windbreaks, prune for air and avoid excess nitrogen.',
    },
  },
  {
    label: 'leaf-miner',
    kind: 'pest',
    name: { vi: 'Sâu vẽ bùa (sâu đục lá)', en: 'Coffee leaf miner' },
    symptoms: {
      vi: 'Mảng nâu khô, hơi phồng, hình dạng không đều. Bóc lớp da lá thấy khoảng rỗng, có sâu nhỏ hoặc phân đen.',
      en: 'Irregular, dry, slightly raised brown blotches. Peel the skin to find a hollow with tiny larvae or black droppings.',
    },
    lookAlikes: {
      vi: 'Đốm do nấm thì đặc, không tách được thành hai lớp.',
      en: "Fungal spots are solid and don't split into two layers.",
    },
    treatment: {
      vi: 'Ngắt lá còn sâu đem hủy. Bị ít thì không cần phun, vì ong ký sinh thường tự khống chế. Nếu lá rụng nhiều, hỏi cán bộ kỹ thuật.',
      en: 'Pick and destroy leaves with live larvae. A light attack needs no spray, since wasps usually control it. If many leaves fall, ask an adviser.',
    },
    prevention: {
      vi: 'Giữ cây che bóng và giữ ẩm đất mùa khô. Hạn chế thuốc sâu phổ rộng.',
      en: 'Keep shade and soil moisture in the dry season. Limit broad insecticides.',
    },
  },
];
