import type { PestEntry } from './types';

export const BEAN: PestEntry[] = [
  {
    label: 'angular-leaf-spot',
    kind: 'disease',
    name: { vi: 'Đốm góc lá', en: 'Angular leaf spot' },
    symptoms: {
      vi: 'Đốm xám rồi nâu, có góc cạnh vì bị gân lá chặn lại. Lá vàng và rụng sớm. Trên quả có vết tròn nâu đỏ.',
      en: 'Grey and then brown spots, angular because the veins hem them in. Leaves yellow and fall early. Pods get round red-brown patches.',
    },
    lookAlikes: {
      vi: 'Gỉ sắt có mụn tròn nổi, quệt tay dính bột. Cháy lá vi khuẩn úng nước, viền vàng tươi.',
      en: 'Rust has raised round pustules that shed powder. Bacterial blight is water-soaked with a bright yellow border.',
    },
    treatment: {
      vi: 'Ngắt lá bệnh, không vào ruộng khi lá ướt, tưới vào gốc. Nếu bệnh lan lúc ra hoa, dùng thuốc có ghi trị đốm lá đậu, đúng theo nhãn và thời gian cách ly.',
      en: 'Pick off spotted leaves, stay out while they are wet and water at the base. If it spreads at flowering, use a product labelled for bean leaf spot, keeping to the label and its wait before harvest.',
    },
    prevention: {
      vi: 'Không để giống từ ruộng bệnh. Vùi tàn dư và luân canh với lúa hoặc ngô.',
      en: "Don't save seed from an infected field. Bury crop remains and rotate with rice or maize.",
    },
  },
  {
    label: 'rust',
    kind: 'disease',
    name: { vi: 'Gỉ sắt', en: 'Bean rust' },
    symptoms: {
      vi: 'Mụn nhỏ màu nâu đỏ, thường có quầng vàng, vỡ ra bột như gỉ sắt, nhiều nhất ở mặt dưới lá. Bị nặng thì lá khô và rụng.',
      en: 'Small red-brown pustules, often with a yellow halo, burst into rusty powder, mostly under the leaf. Badly hit leaves dry and fall.',
    },
    lookAlikes: {
      vi: 'Đốm góc lá phẳng, có góc cạnh và không có bột.',
      en: 'Angular leaf spot is flat and angular, with no powder.',
    },
    treatment: {
      vi: 'Ngắt lá bị nặng, làm giàn cho thoáng, không tưới lên lá buổi chiều. Nếu bệnh đến trước khi đậu quả, dùng thuốc có ghi trị gỉ sắt đậu, đúng theo nhãn và thời gian cách ly.',
      en: "Remove the worst leaves, trellis for air and don't wet the foliage late in the day. If it comes before pods set, use a product labelled for bean rust, keeping to the label and its wait before harvest.",
    },
    prevention: {
      vi: 'Chọn giống kháng, trồng thưa, luân canh và dọn sạch dây đậu cũ.',
      en: 'Choose a resistant variety, space well, rotate and clear old vines.',
    },
  },
];
