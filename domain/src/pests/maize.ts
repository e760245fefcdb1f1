import type { PestEntry } from './types';

export const MAIZE: PestEntry[] = [
  {
    label: 'fall-armyworm',
    kind: 'pest',
    name: { vi: 'Sâu keo mùa thu', en: 'Fall armyworm' },
    symptoms: {
      vi: 'Lá nõn thủng, rách nham nhở, trong nõn có phân như mùn cưa. Sâu có hình chữ Y ngược trên đầu và bốn chấm đen xếp vuông ở gần đuôi.',
      en: 'Whorl leaves are holed and ragged, with droppings like sawdust. The caterpillar has an upside-down Y on its head and four dark dots in a square near its tail.',
    },
    lookAlikes: {
      vi: 'Châu chấu ăn từ mép lá, không để phân trong nõn. Sâu đục thân tạo hàng lỗ nhỏ thẳng nhau rồi đục vào thân.',
      en: 'Grasshoppers eat from the edge and leave no droppings in the whorl. Stem borer makes rows of small holes, then enters the stalk.',
    },
    treatment: {
      vi: 'Ngắt ổ trứng, bắt sâu trong nõn. Nếu nhiều cây có vết ăn mới, phun vào nõn lúc chiều mát khi sâu còn nhỏ. Ưu tiên thuốc sinh học có ghi trừ sâu keo mùa thu, dùng đúng theo nhãn.',
      en: 'Crush egg masses and pick caterpillars from the whorls. If many plants show fresh damage, spray the whorls in the evening while larvae are small. Prefer a biological product labelled for fall armyworm, used as the label directs.',
    },
    prevention: {
      vi: 'Làm đất kỹ, gieo đồng loạt, luân canh với lúa nước. Thăm ruộng thường xuyên từ khi cây mới mọc.',
      en: 'Till well, sow with your neighbours and rotate with paddy rice. Check often from emergence.',
    },
  },
  {
    label: 'leaf-blight',
    kind: 'disease',
    name: { vi: 'Đốm lá lớn (cháy lá)', en: 'Leaf blight' },
    symptoms: {
      vi: 'Vết dài hình thoi, màu xám xanh rồi nâu nhạt, xuất hiện từ lá dưới lên. Nhiều vết nối lại làm khô cả lá.',
      en: 'Long, cigar-shaped patches, grey-green and then tan, from the lower leaves up. They join and dry the whole leaf.',
    },
    lookAlikes: {
      vi: 'Đốm xám có vết hẹp hình chữ nhật nằm giữa hai gân. Thiếu kali làm cháy dọc mép lá già.',
      en: 'Grey leaf spot makes narrow rectangles between veins. Potash shortage burns the edges of old leaves.',
    },
    treatment: {
      vi: 'Tỉa bỏ lá gốc bị nặng, làm cỏ, khơi rãnh thoát nước. Nếu bệnh lên gần lá mang bắp vào lúc trổ cờ, dùng thuốc có ghi trị đốm lá ngô, đúng theo nhãn.',
      en: 'Strip the worst lower leaves, weed and open the drains. If it nears the ear leaf around tasselling, use a product labelled for maize leaf blight, as the label directs.',
    },
    prevention: {
      vi: 'Dùng giống kháng, trồng vừa phải, vùi thân lá sau thu hoạch và luân canh với cây họ đậu.',
      en: "Use a resistant hybrid, don't crowd plants, bury crop remains and rotate with legumes.",
    },
  },
  {
    label: 'rust',
    kind: 'disease',
    name: { vi: 'Gỉ sắt', en: 'Maize rust' },
    symptoms: {
      vi: 'Nhiều mụn nhỏ màu vàng cam hoặc nâu nổi trên lá, vỡ ra bột như gỉ sắt. Bị nặng thì lá khô sớm, hạt lép.',
      en: 'Many small orange or brown pustules that burst into rusty powder. Heavy attacks dry the leaves early and shrivel the grain.',
    },
    lookAlikes: {
      vi: 'Các bệnh đốm lá có vết phẳng, quệt tay không dính bột.',
      en: 'Leaf spots are flat and leave no powder on a finger.',
    },
    treatment: {
      vi: 'Làm cỏ cho thoáng, không bón thêm đạm. Bắp đã chắc hạt thì không cần phun. Nếu bệnh lan nhanh trước khi trổ cờ, dùng thuốc có ghi trị gỉ sắt ngô, đúng theo nhãn.',
      en: 'Weed for air and add no more nitrogen. Once the grain is firm, no spray is needed. If it spreads fast before tasselling, use a product labelled for maize rust, as the label directs.',
    },
    prevention: {
      vi: 'Chọn giống kháng, gieo đúng thời vụ, nhổ bỏ cây mọc sót từ vụ trước.',
      en: 'Choose a resistant hybrid, sow on time and pull volunteers from the last crop.',
    },
  },
  {
    label: 'gray-leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm xám', en: 'Grey leaf spot' },
    symptoms: {
      vi: 'Vết hẹp hình chữ nhật, màu nâu nhạt đến xám, nằm gọn giữa hai gân lá. Bệnh bắt đầu ở lá dưới khi trời nóng ẩm kéo dài.',
      en: 'Narrow tan to grey rectangles that stay between two veins. It starts on lower leaves in long warm, humid spells.',
    },
    lookAlikes: {
      vi: 'Đốm lá lớn có vết to hình thoi, lan qua gân. Đốm lá nhỏ có vết ngắn, cạnh không thẳng.',
      en: 'Leaf blight makes large cigar shapes that cross veins. Southern leaf blight has short spots with uneven sides.',
    },
    treatment: {
      vi: 'Bỏ lá gốc bị nặng, làm cỏ cho lá mau khô. Nếu bệnh lên gần lá mang bắp vào lúc trổ cờ, dùng thuốc có ghi trị đốm lá ngô, đúng theo nhãn.',
      en: 'Remove the worst lower leaves and weed so that foliage dries fast. If it nears the ear leaf around tasselling, use a product labelled for maize leaf spot, as the label directs.',
    },
    prevention: {
      vi: 'Luân canh, cày vùi thân lá vụ trước, chọn giống ít nhiễm.',
      en: "Rotate, plough in the last crop's remains and choose a tolerant hybrid.",
    },
  },
  {
    label: 'grasshopper',
    kind: 'pest',
    name: { vi: 'Châu chấu (cào cào)', en: 'Grasshopper' },
    symptoms: {
      vi: 'Lá bị ăn khuyết từ mép vào, nặng thì chỉ còn gân giữa. Thường bị trước ở những hàng sát bờ cỏ.',
      en: 'Leaves are eaten from the edge in, sometimes down to the midrib. Rows beside grassy borders are hit first.',
    },
    lookAlikes: {
      vi: 'Sâu keo mùa thu ăn trong nõn và để lại nhiều phân.',
      en: 'Fall armyworm feeds in the whorl and leaves plenty of droppings.',
    },
    treatment: {
      vi: 'Vợt bắt lúc sáng sớm khi chúng còn chậm. Với ổ châu chấu non, có thể dùng chế phẩm sinh học có ghi trừ châu chấu, đúng theo nhãn. Thấy đàn lớn thì báo ngay cho xã.',
      en: 'Net them early in the morning while they are slow. On bands of young hoppers, a biological product labelled for grasshoppers can be used as the label directs. Report a swarm to the commune at once.',
    },
    prevention: {
      vi: 'Cày xới đất sau vụ để diệt ổ trứng, dọn cỏ bờ trước khi gieo.',
      en: 'Till after harvest to destroy egg pods, and clear grassy borders before sowing.',
    },
  },
  {
    label: 'streak-virus',
    kind: 'disease',
    name: { vi: 'Sọc lá do vi rút', en: 'Maize streak virus' },
    symptoms: {
      vi: 'Nhiều sọc vàng nhạt, mảnh, đứt quãng chạy dọc gân lá. Cây nhiễm sớm bị lùn. Đây là bệnh ở châu Phi; chúng tôi chưa biết có ghi nhận nào tại Việt Nam.',
      en: 'Many thin, broken, pale yellow streaks along the veins. Plants infected early are stunted. This is an African disease; we know of no report from Vietnam.',
    },
    lookAlikes: {
      vi: 'Ở Việt Nam, nhiều khả năng là bệnh bạch tạng (sọc lá do nấm), khảm lá, lùn sọc đen hoặc thiếu kẽm.',
      en: 'In Vietnam, downy mildew, mosaic, black-streaked dwarf or a shortage of zinc is more likely.',
    },
    treatment: {
      vi: 'Đánh dấu cây và hỏi chuyên gia, kèm ảnh cả cây và mặt dưới lá. Đừng mua thuốc khi chưa biết đúng bệnh.',
      en: "Mark the plants and ask an expert, with photos of the whole plant and the underside of a leaf. Don't buy a product before the cause is known.",
    },
    prevention: {
      vi: 'Dùng hạt giống rõ nguồn gốc, gieo đồng loạt, dọn cỏ quanh ruộng.',
      en: 'Use seed of known origin, sow with your neighbours and clear grasses around the field.',
    },
  },
];
