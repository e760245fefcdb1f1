import { DIARY, FERTILIZER, PLANTHOPPER } from './closeUps';
import { RICE_BOAT, SLUICE, STRAW } from './fieldPictures';

import type { Sample } from './sample';

// Reminders that hold in any year. None reports an event or speaks for an organisation.
export const NEWS: Sample[] = [
  {
    id: 'nhan-coc-ban-lua',
    hoursAgo: 1,
    title: 'Nhận cọc bán lúa: nên ghi rõ những gì ra giấy?',
    cover: RICE_BOAT,
    text: `Lúa vừa đỏ đuôi là đã có người tới hỏi mua. Lúc giá đứng yên, một cái bắt tay là đủ. Nhưng khi giá lên xuống vài trăm đồng một ký, lời hứa miệng rất dễ bị mỗi bên nhớ một kiểu.

## Năm điều nên ghi

1. **Người mua là ai:** họ tên, số điện thoại, địa chỉ. Nếu qua môi giới thì ghi cả hai người.
2. **Bán cái gì:** giống lúa, diện tích, lúa tươi tại ruộng hay lúa khô.
3. **Giá và tiền cọc:** ghi bằng số lẫn bằng chữ. Tính theo công thì nói rõ công bao nhiêu mét vuông.
4. **Ngày cắt:** chậm nhất là ngày nào, quá ngày đó thì tiền cọc tính sao.
5. **Cân và trả tiền:** cân của ai, có trừ bao, trừ ẩm hay không, trả đủ vào lúc nào.

## Chỗ hay thiệt nhất

Lúa chín bị neo ngoài đồng sẽ khô, nhẹ ký và rụng nhiều. Vì vậy ngày cắt đáng được bàn kỹ không kém gì giá.

> Viết hai bản, hai bên cùng ký, rồi chụp lại bằng điện thoại. Nhận đủ tiền trước khi ghe rời bến.`,
  },
  {
    id: 'tham-dong-ray-nau',
    hoursAgo: 3,
    title: 'Thăm đồng thấy rầy nâu: khi nào mới cần phun?',
    cover: PLANTHOPPER,
    text: `Thấy vài con rầy chưa phải là lúc mang bình ra ruộng. Phun quá sớm làm chết nhện và bọ xít mù xanh, là những loài đang ăn rầy giúp mình. Lứa rầy sau vì thế thường đông hơn lứa trước.

## Xem ở gốc, đừng xem ở ngọn

Rầy nâu bám sát gốc lúa, ngay trên mặt nước. Hãy đi chéo ruộng, dừng ở ít nhất năm chỗ, vạch gốc ra đếm. Rầy cám màu trắng ngà, rất nhỏ nên dễ bị bỏ sót.

## Đếm rồi mới quyết

- **Rầy thưa, còn nhiều nhện:** chưa phun, ba bốn ngày sau thăm lại.
- **Khoảng ba con trở lên trên một tép, phần lớn là rầy non:** hỏi cán bộ bảo vệ thực vật để chọn thuốc.
- **Lúa vàng lụi từng chòm:** ruộng bắt đầu cháy rầy, cần xử lý ngay.

> Nếu phải phun, hãy hướng vòi xuống gốc lúa, pha đúng theo nhãn và giữ đủ thời gian cách ly.

Vụ sau, gieo sạ cùng lúc với cả cánh đồng, sạ thưa và bớt phân đạm là cách ngừa rầy rẻ nhất.`,
  },
  {
    id: 'do-man-truoc-khi-tuoi',
    hoursAgo: 25,
    title: 'Mùa hạn mặn: đo nước trước mỗi lần bơm vào vườn',
    cover: SLUICE,
    text: `Vào mùa khô, nước mặn theo thủy triều đi sâu vào sông rạch. Cùng một bến nước, buổi sáng còn ngọt mà buổi chiều đã có thể mặn. Đến khi lưỡi nếm ra vị lợ thì nhiều loại cây đã chịu không nổi.

## Đo sao cho đúng

Dùng bút đo độ mặn, lấy nước ở đúng độ sâu đặt ống bơm, vì nước mặn nặng hơn nên nằm bên dưới. Những ngày triều cường quanh rằm và mùng một, nên đo lại cả trong lúc đang bơm.

Sầu riêng, chôm chôm, măng cụt và cây giống thuộc nhóm sợ mặn nhất. Hãy hỏi cán bộ khuyến nông mức an toàn cho từng loại cây trong vườn.

## Làm ngay khi nước còn ngọt

- Vét mương, lót bạt và trữ đầy nước.
- Xem lại nắp cống, bờ bao, trám hết các lỗ mọi.
- Phủ gốc bằng rơm, lá dừa hoặc lục bình khô.
- Tỉa bớt cành và trái ở những cây đang yếu.

> Cây chịu khát vài ngày còn gượng lại được. Muối đã ngấm vào đất thì phải tốn rất nhiều nước ngọt mới rửa sạch.`,
  },
  {
    id: 'xem-bao-phan',
    hoursAgo: 28,
    title: 'Bốn điều cần xem trên bao phân trước khi trả tiền',
    cover: FERTILIZER,
    text: `Mua nhầm phân kém chất lượng là mất tiền hai lần: một lần ở cửa hàng, một lần lúc thu hoạch. Chỉ cần một phút đọc bao là tránh được phần lớn rủi ro.

1. **Thành phần.** Đọc bảng hàm lượng in chữ nhỏ, đừng chỉ tin mấy con số lớn trong tên hàng.
2. **Nơi sản xuất.** Phải có tên, địa chỉ rõ ràng và mã số phân bón.
3. **Ngày sản xuất, hạn dùng.** Chữ in sắc nét, không tẩy xóa hay dán đè.
4. **Đường may.** Miệng bao còn nguyên, không có hàng lỗ kim cũ.

## Bao rẻ chưa chắc đã lợi

Một bao 50 kg loại 20-20-15 có 27,5 kg dinh dưỡng. Bao 16-16-8 cùng cỡ chỉ có 20 kg. Lấy giá bao chia cho số ký dinh dưỡng rồi hãy so.

> Luôn lấy hóa đơn. Giữ lại vỏ bao và một nắm phân trong túi kín cho tới cuối vụ, phòng khi cần khiếu nại.`,
  },
  {
    id: 'dung-dot-rom',
    hoursAgo: 52,
    title: 'Gặt xong đừng vội đốt: ba cách biến rơm thành tiền',
    cover: STRAW,
    text: `Đốt đồng thì nhanh, nhưng gần hết chất đạm và chất hữu cơ trong rơm cũng bay theo khói. Nếu còn thời gian trước vụ sau, bà con có ba cách lợi hơn.

## Cuộn lại để bán

Nhà vườn cần rơm phủ gốc, người nuôi bò cần rơm dự trữ. Hãy hẹn máy cuộn cùng lúc hẹn máy gặt, và cuộn khi rơm đã khô.

## Trồng nấm rơm

Chọn rơm sạch, không mốc, ủ cho chín rồi chất mô và rải meo. Chừng hai tuần sau là có lứa nấm đầu. Bã rơm còn lại đem bón cây rất tốt.

## Ủ thành phân

Xếp từng lớp rơm xen với phân chuồng, tưới vừa ẩm rồi đậy bạt. Vài tuần đảo một lần. Khi đống ủ nguội hẳn, tơi và có màu nâu sẫm là dùng được.

> Nếu cày vùi rơm tươi, hãy chờ ít nhất ba tuần rồi mới sạ, để lúa non không bị ngộ độc hữu cơ.`,
  },
  {
    id: 'nhat-ky-dong-ruong',
    hoursAgo: 76,
    title: 'Ghi nhật ký đồng ruộng: việc nhỏ giúp nông sản dễ bán',
    cover: DIARY,
    text: `Người mua bây giờ không chỉ hỏi trái có đẹp không. Họ còn hỏi trồng ở đâu, phun thuốc lần cuối ngày nào. Ai có sổ ghi chép thì trả lời được ngay.

## Mỗi lần chỉ cần một dòng

| Việc | Cần ghi |
| --- | --- |
| Xuống giống | Ngày, tên giống, nơi mua |
| Bón phân | Ngày, loại phân, số ký |
| Phun thuốc | Ngày, tên thuốc, số ngày cách ly |
| Thu hoạch | Ngày, sản lượng, người mua |

Hãy ghi ngay trong ngày, vì để tới cuối vụ thì không ai nhớ nổi. Ghi thêm số tiền, bà con sẽ biết vụ này thật sự lời bao nhiêu.

> Trong mục **Truy xuất nguồn gốc**, mỗi lô hàng có một mã QR. Người mua quét mã là xem được những việc bà con đã ghi.`,
  },
];
