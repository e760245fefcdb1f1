import { BAGGED_MANGO, CHILI, COFFEE, DURIAN } from './closeUps';
import { LEAF_CHART, PADDY, WATER_TUBE } from './fieldPictures';

import type { Sample } from './sample';

export const TECHNIQUES: Sample[] = [
  {
    id: 'ngap-kho-xen-ke',
    crop: 'rice',
    hoursAgo: 30,
    title: 'Tưới ngập khô xen kẽ: bớt tiền bơm, lúa cứng cây',
    cover: PADDY,
    figure: WATER_TUBE,
    text: `Cây lúa không cần ngâm chân trong nước suốt vụ. Để ruộng khô từng đợt, rễ ăn sâu hơn, lúa ít đổ ngã và bà con bớt được vài lần bơm.

## Làm một ống xem nước

Cắt một đoạn ống nhựa dài 30 cm, rộng 10–15 cm. Khoan nhiều lỗ nhỏ ở 20 cm phía dưới. Ấn phần có lỗ xuống ruộng, chỗ gần bờ, rồi móc hết đất trong ống ra.

![Nước trong ống thấp hơn mặt ruộng 15 cm là lúc bơm lại.](anh-hinh)

## Khi nào khô, khi nào ngập

| Giai đoạn | Giữ nước |
| --- | --- |
| Ba tuần đầu | Đủ ẩm, rồi ngập nông để ém cỏ |
| Đẻ nhánh | Để nước tự rút, xuống 15 cm mới bơm |
| Trước và sau trổ một tuần | Luôn ngập 3–5 cm |
| Vào chắc | Ngập khô xen kẽ trở lại |
| 10 ngày trước gặt | Rút cạn |

Trước mỗi lần bón phân, nhớ cho nước vào xăm xắp.

> Ruộng nhiễm phèn hoặc nhiễm mặn thì không nên để khô nứt, vì phèn và muối sẽ xì lên mặt.`,
  },
  {
    id: 'bon-dam-theo-mau-la',
    crop: 'rice',
    hoursAgo: 100,
    title: 'Nhìn màu lá lúa mà bón đạm cho vừa',
    cover: LEAF_CHART,
    text: `Ruộng xanh đậm nhìn thì mát mắt, nhưng đó thường là ruộng dư đạm: lá mềm, dễ đổ, lại mời gọi rầy và đạo ôn. Một tấm bảng so màu lá giúp bà con biết lúa có thật sự đói hay không.

## So màu thế nào

1. So trước đợt bón thúc đẻ nhánh và đợt bón đón đòng, lần nào cũng vào cùng một giờ buổi sáng.
2. Chọn ít nhất mười bụi khỏe, rải đều khắp ruộng.
3. Lấy lá trên cùng đã xòe hết, đặt phần giữa lá lên bảng. Không cần ngắt lá.
4. Đứng quay lưng về phía mặt trời để bóng mình che lên bảng.

## Đọc kết quả

- Quá nửa số lá **nhạt hơn** ô chuẩn ghi trên bảng: lúa đang thiếu, cần bón.
- Lá **bằng hoặc đậm hơn** ô chuẩn: bớt đạm hoặc chờ thêm ít ngày.

> Lá vàng chưa chắc là thiếu đạm. Hãy nhổ thử một bụi: rễ đen và hôi là ngộ độc hữu cơ, bón thêm chỉ tốn tiền. Ruộng đang bị đạo ôn cũng phải ngưng đạm.`,
  },
  {
    id: 'hai-ca-phe-chin',
    crop: 'coffee',
    hoursAgo: 125,
    title: 'Hái chín, phơi ngay: giữ trọn ký và giá cho cà phê',
    cover: COFFEE,
    text: `Trái xanh cho nhân nhỏ, nhẹ và dễ bị đen. Tuốt cả cành một lượt thì đỡ công, nhưng phần hao ký và mất giá có khi còn lớn hơn tiền công tiết kiệm được.

## Ngoài vườn

- Chia làm hai, ba đợt hái; cây nào chín rộ thì hái trước.
- Trải bạt kín gốc. Xoay nhẹ chùm trái, đừng tuốt ngược làm gãy mầm hoa vụ sau.
- Trái rụng dưới đất phải để riêng. Cuối vụ nhặt sạch để mọt không còn chỗ trú.

## Trên sân phơi

- Hái ngày nào, đổ ra phơi ngày đó. Ủ trong bao làm trái nóng lên và sinh mốc.
- Phơi trên bạt hoặc sân xi măng, trải mỏng chừng ba, bốn phân.
- Đảo ít nhất bốn lần mỗi ngày; che lại khi có sương hay mưa.

> Chỉ đóng bao khi độ ẩm của nhân còn khoảng 12–13%. Kê bao cách nền, cách tường và xa nơi để phân, thuốc.`,
  },
  {
    id: 'ngua-xi-mu-sau-rieng',
    crop: 'durian',
    hoursAgo: 150,
    title: 'Ngừa xì mủ sầu riêng bắt đầu từ rãnh thoát nước',
    cover: DURIAN,
    text: `Mầm bệnh xì mủ, thối rễ sống sẵn trong đất và lan theo nước. Vườn nào gốc ráo nhanh sau mưa thì vườn đó ít bệnh.

## Trước mùa mưa

- Khơi rãnh giữa các hàng, không để nước đọng quanh mô.
- Tỉa những cành sà sát đất cho gốc có nắng và gió.
- Kéo rơm cỏ ra xa cổ rễ; đừng bồi đất lấp gốc.
- Bón phân chuồng đã ủ hoai, tránh bón dư đạm.

## Mỗi tuần đi một vòng

Xem thân cây lúc vỏ đang khô. Vết bệnh mới là một mảng sẫm màu, ươn ướt, sau đó rỉ nhựa nâu. Cạo nhẹ sẽ thấy lớp vỏ bên trong nâu đỏ.

Thấy bệnh thì đánh dấu cây, gom trái thối ra khỏi vườn và khử trùng dao kéo trước khi sang cây khác.

> Vết còn nhỏ thì dễ chữa. Hãy chụp ảnh hỏi chuyên gia ngay, và chỉ dùng thuốc có ghi cây sầu riêng trên nhãn.`,
  },
  {
    id: 'bao-trai-xoai',
    crop: 'mango',
    hoursAgo: 200,
    title: 'Bao trái xoài đúng lúc: vỏ đẹp, bớt nhiều lần phun',
    cover: BAGGED_MANGO,
    text: `Một chiếc túi nhỏ che cho trái xoài khỏi ruồi đục trái, nước mưa mang mầm bệnh và cành lá cọ quẹt. Tốn công một lần, nhẹ lo tới ngày hái.

## Chọn lúc bao

Chờ qua đợt rụng trái non, khi trái lớn cỡ quả trứng gà, thường là 35–45 ngày sau khi đậu. Bao sớm thì phí túi, bao trễ thì ruồi đã kịp đẻ trứng.

## Bốn bước

1. Tỉa bỏ trái méo, trái có vết; mỗi chùm giữ một, hai trái đẹp.
2. Cắt sạch cuống bông khô quanh trái.
3. Đợi trái thật ráo sương, mở phồng túi rồi lồng vào cho trái nằm giữa.
4. Xếp miệng túi ôm sát cuống và quấn kín để nước, kiến và rệp không lọt vào.

> Mỗi đợt bao, hãy cột một màu dây. Tới mùa chỉ cần nhìn màu dây là biết lứa nào đã đủ ngày.`,
  },
  {
    id: 'than-thu-ot',
    crop: 'chili',
    hoursAgo: 250,
    title: 'Giữ ruộng ớt qua mùa mưa, ít bị thán thư',
    cover: CHILI,
    text: `Thán thư, bà con quen gọi là nổ trái, bắt đầu bằng một vết tròn hơi lõm rồi lan ra thành nhiều vòng. Mỗi giọt mưa rơi trúng vết bệnh lại bắn mầm bệnh sang trái bên cạnh.

## Từ lúc làm đất

- Đừng trồng lại trên đất vừa trồng ớt, cà chua hay cà tím.
- Lên luống cao, phủ màng hoặc rơm để đất không văng lên trái.
- Dùng hạt giống sạch bệnh và trồng thưa hơn mùa nắng.

## Khi cây mang trái

- Tỉa nhánh dưới chạc ba vào ngày nắng; cắm cọc cho cây khỏi ngã.
- Tưới vào gốc, tránh tưới ướt tán lúc chiều tối.
- Hái hết trái bệnh vào một giỏ riêng, đem chôn xa ruộng và nguồn nước.

> Ớt được hái liên tục, nên nếu dùng thuốc phải xem kỹ thời gian cách ly trên nhãn. Hái xong lứa rồi mới phun.`,
  },
];
