import type { PestEntry } from './types';

export const DURIAN: PestEntry[] = [
  {
    label: 'leaf-blight',
    kind: 'disease',
    name: { vi: 'Cháy lá', en: 'Leaf blight' },
    symptoms: {
      vi: 'Mảng úng nước như bị phỏng, lan rộng rồi khô nâu nhạt. Lá bệnh có thể dính vào nhau bằng tơ nấm, sau đó rụng làm trơ cành.',
      en: 'Water-soaked patches that look scalded, then spread and dry pale brown. Fungal threads may stick leaves together before they fall and leave twigs bare.',
    },
    lookAlikes: {
      vi: 'Thán thư cháy từ chóp lá, có vân đồng tâm. Nhiễm mặn hoặc thiếu nước làm cháy chóp lá đều khắp cây.',
      en: 'Anthracnose burns from the tip in rings. Salt or drought burns leaf tips evenly over the whole tree.',
    },
    treatment: {
      vi: 'Cắt cành lá bệnh, gom lá rụng đem ra khỏi vườn. Ngưng bón đạm, không tưới lên tán. Nếu còn lan, dùng thuốc có ghi trị cháy lá sầu riêng, đúng theo nhãn và thời gian cách ly.',
      en: "Cut out diseased twigs and remove fallen leaves. Stop nitrogen and don't wet the canopy. If it still spreads, use a product labelled for durian leaf blight, keeping to the label and its wait before harvest.",
    },
    prevention: {
      vi: 'Trồng thưa, tỉa cành sát đất, dọn cỏ và thoát nước tốt trong mùa mưa.',
      en: 'Space trees well, prune low branches, weed, and keep drains open in the rains.',
    },
  },
  {
    label: 'algal-leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm rong', en: 'Algal leaf spot' },
    symptoms: {
      vi: 'Đốm tròn hơi nổi trên mặt lá, mịn như nhung, màu cam gỉ hoặc xanh xám. Thường ở lá già trong tán rậm, có thể lan lên cành làm nứt vỏ.',
      en: 'Round, slightly raised, velvety spots on top of the leaf, rusty orange or grey-green. Usually on old leaves in a dense canopy; it may crack the bark of twigs.',
    },
    lookAlikes: {
      vi: 'Đốm lá Phomopsis nhỏ, không nổi lên và có quầng vàng.',
      en: 'Phomopsis spots are small and flat, with a yellow halo.',
    },
    treatment: {
      vi: 'Tỉa tán cho nắng lọt vào, bỏ cành bị nặng, ngưng phun phân bón lá. Nếu rong lan lên cành, dùng thuốc gốc đồng có ghi dùng cho sầu riêng, đúng theo nhãn.',
      en: 'Prune to let sun in, remove the worst twigs and stop foliar feeds. If it reaches the branches, use a copper product labelled for durian, as the label directs.',
    },
    prevention: {
      vi: 'Giữ vườn thoáng, thoát nước tốt. Chăm cho cây lại sức sau thu hoạch.',
      en: 'Keep the orchard airy and well drained. Help trees recover after harvest.',
    },
  },
  {
    label: 'phomopsis-leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm lá Phomopsis (đốm mắt cua)', en: 'Phomopsis leaf spot' },
    symptoms: {
      vi: 'Nhiều chấm nâu nhỏ như đầu kim, có quầng vàng, rải trên lá già. Bị nặng thì lá vàng và rụng sớm.',
      en: 'Many pinhead brown spots with yellow halos on mature leaves. Badly spotted leaves yellow and fall early.',
    },
    lookAlikes: {
      vi: 'Đốm rong nổi lên như nhung. Vết rầy chích nằm trên lá non và làm lá quăn.',
      en: 'Algal spots are raised and velvety. Psyllid marks are on young leaves and curl them.',
    },
    treatment: {
      vi: 'Tỉa bỏ lá bệnh nặng, gom lá rụng, tránh tưới ướt lá lúc chiều tối. Nếu cơi lá mới cũng bị, dùng thuốc có ghi trị đốm lá sầu riêng, đúng theo nhãn.',
      en: "Remove the worst leaves, clear fallen ones and don't wet the foliage late in the day. If the new flush is hit too, use a product labelled for durian leaf spot, as the label directs.",
    },
    prevention: {
      vi: 'Chọn cây giống sạch bệnh, tỉa tán thông thoáng, bón phân cân đối.',
      en: 'Start with clean plants, prune for air and balance fertilizer.',
    },
  },
  {
    label: 'psyllid',
    kind: 'pest',
    name: { vi: 'Rầy nhảy (rầy phấn)', en: 'Durian psyllid' },
    symptoms: {
      vi: 'Rầy non có tua sáp trắng, bám ở đọt và mặt dưới lá non. Lá bị chấm vàng, quăn, khô mép rồi rụng. Có thể thấy mật dính và muội đen.',
      en: 'Young insects with white waxy tails sit on shoots and under young leaves. Leaves get yellow specks, curl, dry at the edge and fall. Honeydew and sooty mould may follow.',
    },
    lookAlikes: {
      vi: 'Rầy xanh cũng làm cháy mép lá non nhưng không có sáp trắng. Rệp sáp ít di chuyển, hay bám ở trái.',
      en: 'Green leafhoppers also burn young leaf edges, but leave no wax. Mealybugs barely move and favour the fruit.',
    },
    treatment: {
      vi: 'Xịt nước mạnh lên đọt non, treo bẫy dính vàng để theo dõi. Nếu rầy nhiều lúc cây vừa nhú đọt, dùng thuốc có ghi trừ rầy trên sầu riêng, đúng theo nhãn và đổi nhóm thuốc giữa các lần.',
      en: 'Hose the young shoots and hang yellow sticky traps to keep watch. If numbers are high as a flush opens, use a product labelled for durian psyllid as the label directs, changing product group between sprays.',
    },
    prevention: {
      vi: 'Chăm cho cây ra đọt đồng loạt, không bón thừa đạm. Giữ bọ rùa và nhện trong vườn.',
      en: 'Manage trees to flush together and avoid excess nitrogen. Protect ladybirds and spiders.',
    },
  },
];
