import type { PestEntry } from './types';

export const CASHEW: PestEntry[] = [
  {
    label: 'anthracnose',
    kind: 'disease',
    name: { vi: 'Thán thư', en: 'Anthracnose' },
    symptoms: {
      vi: 'Lá non, chồi và chùm bông có vết úng nước, chuyển nâu đỏ rồi khô đen. Bông rụng, trái non teo đen. Nặng khi gặp mưa hoặc sương lúc ra bông.',
      en: 'Young leaves, shoots and flowers get water-soaked spots that turn red-brown and then black. Flowers drop and young nuts shrivel. Worst with rain or dew at flowering.',
    },
    lookAlikes: {
      vi: 'Bọ xít muỗi chích tạo chấm đen lõm, có rỉ nhựa, và thường đi kèm thán thư.',
      en: 'Tea mosquito bug leaves sunken black marks that ooze gum, and often comes together with anthracnose.',
    },
    treatment: {
      vi: 'Cắt chồi và bông khô đem hủy, tỉa tán cho thoáng. Nếu trời ẩm lúc cây ra đọt, ra bông, dùng thuốc có ghi trị thán thư điều, đúng theo nhãn.',
      en: 'Cut and destroy dead shoots and flower stalks, and prune for air. If it is wet during flushing or flowering, use a product labelled for cashew anthracnose, as the label directs.',
    },
    prevention: {
      vi: 'Tỉa cành, dọn vườn sau thu hoạch. Bón cân đối và theo dõi bọ xít muỗi.',
      en: 'Prune and clean the orchard after harvest. Balance fertilizer and watch for tea mosquito bug.',
    },
  },
  {
    label: 'gummosis',
    kind: 'disease',
    name: { vi: 'Chảy nhựa thân (xì mủ)', en: 'Gummosis' },
    symptoms: {
      vi: 'Vỏ thân hoặc cành sẫm màu, nứt và chảy nhựa vàng nâu. Gỗ bên dưới thâm đen, cành phía trên vàng lá rồi khô.',
      en: 'Bark on the trunk or a branch darkens, cracks and oozes amber gum. The wood beneath is stained, and the branch above yellows and dies.',
    },
    lookAlikes: {
      vi: 'Sâu đục thân (xén tóc) cũng làm chảy nhựa nhưng có lỗ đục và mùn gỗ. Vết dao chặt chảy nhựa mà gỗ vẫn sáng màu.',
      en: 'Stem borers also cause gum, but leave holes and sawdust. A knife wound oozes while the wood stays pale.',
    },
    treatment: {
      vi: 'Lúc trời khô, cắt cành chết và cạo vỏ bệnh tới phần lành, khử trùng dao sau mỗi cây. Quét vết cắt bằng thuốc gốc đồng có ghi dùng cho cây điều, đúng theo nhãn.',
      en: 'In dry weather, cut off dead branches and pare diseased bark back to sound tissue, disinfecting tools between trees. Paint cuts with a copper product labelled for cashew, as the label directs.',
    },
    prevention: {
      vi: 'Tránh làm xước thân khi phát cỏ. Thoát nước mùa mưa, tủ gốc mùa khô, không lấy chồi ghép từ cây bệnh.',
      en: 'Avoid wounding trunks when weeding. Drain in the rains, mulch in the dry season and take no grafts from sick trees.',
    },
  },
  {
    label: 'leaf-miner',
    kind: 'pest',
    name: { vi: 'Sâu phồng lá (sâu đục lá)', en: 'Cashew leaf miner' },
    symptoms: {
      vi: 'Lá non có đường ngoằn ngoèo, sau thành mảng phồng trắng xám. Mảng phồng khô nâu rồi thủng khi lá già.',
      en: 'Young leaves show winding trails that become grey-white blisters. These dry brown and fall out as the leaf ages.',
    },
    lookAlikes: {
      vi: 'Vết thán thư nâu đặc, không có lớp màng phồng.',
      en: 'Anthracnose spots are solid brown, with no blistered skin.',
    },
    treatment: {
      vi: 'Ngắt lá còn sâu ở cây nhỏ đem hủy. Cây lớn thường không cần phun. Nếu cây con bị nặng lúc ra đọt, dùng thuốc có ghi trừ sâu đục lá điều, đúng theo nhãn.',
      en: 'Pick and destroy mined leaves on small trees. Grown trees rarely need a spray. If young trees are badly hit while flushing, use a product labelled for cashew leaf miner, as the label directs.',
    },
    prevention: {
      vi: 'Thăm vườn mỗi đợt ra lá non. Giữ kiến vàng và ong ký sinh.',
      en: 'Check each new flush. Protect weaver ants and parasitic wasps.',
    },
  },
  {
    label: 'red-rust',
    kind: 'disease',
    name: { vi: 'Đốm rong (gỉ đỏ)', en: 'Red rust (algal spot)' },
    symptoms: {
      vi: 'Đốm tròn màu cam hoặc đỏ gạch, hơi nổi, mịn như nhung ở mặt trên lá già. Hay gặp trong vườn rậm và ẩm.',
      en: 'Round, slightly raised, velvety orange or brick-red spots on top of older leaves. Common in dense, damp orchards.',
    },
    lookAlikes: {
      vi: 'Thán thư có vết phẳng, khô và hại lá non là chính.',
      en: 'Anthracnose spots are flat and dry, and mostly on young leaves.',
    },
    treatment: {
      vi: 'Tỉa cành cho nắng lọt vào tán, gom lá bệnh. Bị nhẹ không cần phun. Nếu lan lên cành, dùng thuốc gốc đồng có ghi dùng cho cây điều, đúng theo nhãn.',
      en: 'Prune to let sun in and clear diseased leaves. A light attack needs no spray. If it reaches the branches, use a copper product labelled for cashew, as the label directs.',
    },
    prevention: {
      vi: 'Tỉa thưa cây giao tán, làm cỏ và bón đủ phân.',
      en: 'Thin overlapping trees, weed and feed well.',
    },
  },
];
