import type { Picture } from './pictures';
import type { CropId } from '@duocmua/domain/crops';

export type SampleTopic = {
  crop: CropId;
  title: string;
  body: string;
  /** A test login; otherwise a neighbour who grows the crop. */
  by?: 'farmer' | 'expert';
  pictures?: Picture[];
  replies?: string[];
  expertReply?: string;
};

/** Model-written, newest first. They show the screens, and are not advice. */
export const TOPICS: SampleTopic[] = [
  {
    crop: 'rice',
    title: 'Lúa OM 18 có đốm hình thoi trên lá, có phải đạo ôn?',
    body: 'Lúa nhà tôi được 32 ngày. Mấy bữa nay sáng nào cũng có sương mù, lá nổi đốm hình thoi, giữa xám, viền nâu.\n\nTuần trước tôi mới bón đợt hai. Bà con coi giúp là bệnh gì, giờ nên làm sao?',
    pictures: ['spottedLeaves', 'yellowLeaves'],
    replies: [
      'Ruộng tôi kế bên cũng bị y vậy, chỗ nào sạ dày là nặng hơn.',
      'Năm ngoái tôi lỡ bón thêm urê, ba bữa sau cháy lá hết một góc ruộng.',
    ],
    expertReply:
      'Vết bệnh giống đạo ôn lá. Trước mắt ngưng bón đạm và phân bón lá, giữ nước trong ruộng 3–5 cm. Nếu vết mới vẫn lan, nên mang mẫu lá ra trạm bảo vệ thực vật để được chỉ đúng thuốc.',
  },
  {
    crop: 'rice',
    title: 'Vụ này sạ thưa 8 kg một công, lúa cứng cây thấy rõ',
    body: 'Trước giờ tôi sạ 15 kg một công. Vụ này thử 8 kg, lúc đầu nhìn thưa cũng lo, mà giờ lúa nở bụi đều, bông dài, mưa lớn không đổ. Tiền giống đỡ gần phân nửa.',
    by: 'farmer',
    pictures: ['ripeField'],
    replies: [
      'Anh Tư sạ tay hay sạ máy vậy anh?',
      'Sạ thưa thì phải diệt ốc cho kỹ, không là mất khoảng.',
      'Vụ sau tôi thử hai công coi sao.',
    ],
  },
  {
    crop: 'coffee',
    title: 'Hái cà phê chín trên 90% có đáng công không?',
    body: 'Hợp tác xã nói sẽ cộng thêm giá nếu hái chín. Nhà tôi 2 ha, phải hái ba đợt, công hái lại đang cao. Ai làm rồi cho tôi xin ý kiến.',
    pictures: ['cherries'],
    replies: [
      'Đáng đó anh. Hái chín nhân nặng hơn, phơi cũng mau khô.',
      'Nhớ ký giấy trước với bên mua cho chắc.',
    ],
  },
  {
    crop: 'durian',
    title: 'Mùa khô tới: nhớ đo độ mặn trước khi tưới sầu riêng',
    body: 'Sầu riêng chịu mặn rất kém. Bà con nên đo nước mỗi lần lấy vào mương, trữ sẵn nước ngọt và phủ gốc bằng rơm hay cỏ khô để giữ ẩm.',
    by: 'expert',
    replies: ['Cảm ơn kỹ sư. Xóm tôi mới hùn tiền mua chung một cây bút đo.'],
  },
  {
    crop: 'mango',
    title: 'Xoài cát Hòa Lộc nên bao trái lúc nào?',
    body: 'Vườn tôi đậu trái được hơn một tháng, trái cỡ trứng gà. Bao bây giờ có sớm quá không bà con?',
    pictures: ['mangoes'],
    replies: ['Tôi chờ hết đợt rụng trái non, tỉa bớt rồi mới bao.'],
  },
  {
    crop: 'maize',
    title: 'Ngô bị sâu ăn nõn, phân đùn như mùn cưa',
    body: 'Nương ngô nhà tôi được 5 lá, nõn bị cắn nát. Con sâu có hình chữ Y ngược trên đầu. Đây là sâu gì?',
    expertReply:
      'Theo mô tả thì giống sâu keo mùa thu. Anh thăm nương lúc sáng sớm, ngắt ổ trứng, bắt sâu non và đếm số cây bị hại để báo cán bộ khuyến nông.',
  },
  {
    crop: 'rice',
    title: 'Ốc bươu vàng nhiều quá, có cách nào đỡ tốn thuốc?',
    body: 'Mới sạ 5 ngày mà ốc cắn mất mấy khoảng ở chỗ trũng. Ruộng gần ao cá nên tôi không dám rải thuốc.',
    replies: [
      'Đánh rãnh rồi rút nước, ốc dồn xuống rãnh, bắt lẹ lắm.',
      'Chặn lưới ở miệng bọng, cắm cọc cho nó đẻ rồi gom trứng.',
    ],
  },
  {
    crop: 'chili',
    title: 'Giống ớt chỉ thiên nào ít bị thối trái?',
    body: 'Vụ rồi ớt nhà tôi thối trái gần một phần ba. Vụ này tôi muốn đổi giống và lên liếp cao hơn.',
  },
  {
    crop: 'pepper',
    title: 'Tiêu vàng lá, rụng đốt sau mùa mưa',
    body: 'Khoảng hai chục trụ ở cuối vườn vàng dần từ dưới lên. Chỗ đó mưa lớn hay đọng nước.',
    expertReply:
      'Nên khơi rãnh thoát nước trước, rồi bới nhẹ xem rễ có thối hay nổi u không. Dụng cụ dùng ở trụ bệnh cần rửa sạch trước khi qua trụ khác.',
  },
  {
    crop: 'coconut',
    title: 'Dừa xiêm rụng trái non nhiều',
    body: 'Dừa 5 năm tuổi, buồng nào cũng rụng gần nửa. Tôi bồi bùn mỗi năm một lần, ít khi bón phân.',
    replies: ['Mùa nắng phải tưới thêm anh ơi, vườn tôi tưới đều là bớt rụng.'],
  },
  {
    crop: 'tomato',
    title: 'Cà chua bị thâm đen dưới đít trái',
    body: 'Trái còn xanh đã bị lõm đen ở đáy, lá vẫn tốt. Tôi trồng trong nhà lưới, hai ngày tưới một lần.',
    expertReply:
      'Có thể là thối đáy trái do cây hút không đủ canxi khi đất lúc khô lúc ướt. Chị thử chia nhỏ lượng nước, tưới đều mỗi ngày và hái bỏ trái hư.',
  },
  {
    crop: 'bean',
    title: 'Đậu đỏ Đắk Lắk trồng xen cà phê được không?',
    body: 'Lô cà phê tái canh năm đầu còn trống đất. Tôi tính gieo hai hàng đậu đỏ ở giữa để lấy ngắn nuôi dài.',
    replies: ['Được, nhớ chừa xa gốc cà phê. Thu xong lấy thân đậu tủ gốc luôn.'],
  },
  {
    crop: 'rice',
    title: 'Rơm sau thu hoạch: bán cuộn hay vùi lại ruộng?',
    body: 'Xã vận động không đốt đồng nữa. Tôi đang phân vân bán rơm cuộn hay cày vùi cho tốt đất.',
    by: 'farmer',
    replies: [
      'Tôi bán một nửa, còn một nửa để chất nấm rơm.',
      'Vùi thì phải cách vụ cho rơm kịp mục, sạ liền là lúa bị ngộ độc.',
    ],
  },
  {
    crop: 'dragonFruit',
    title: 'Chong đèn thanh long bằng bóng LED có ra đều không?',
    body: 'Tiền điện vụ nghịch nặng quá. Ai đổi qua bóng LED rồi cho tôi hỏi phải chong bao nhiêu đêm.',
  },
  {
    crop: 'cassava',
    title: 'Tìm hom giống sắn sạch bệnh khảm lá',
    body: 'Rẫy tôi bị khảm lá hai vụ liền, củ nhỏ hẳn. Tôi không dám lấy hom cũ trồng lại nữa.',
    replies: ['Anh hỏi trung tâm khuyến nông tỉnh, họ có giống kháng.'],
  },
  {
    crop: 'tea',
    title: 'Đốn chè cuối năm nên để cao bao nhiêu?',
    body: 'Nương chè nhà em 8 năm tuổi, tán cao quá bụng nên khó hái. Các bác thường đốn thế nào ạ?',
  },
  {
    crop: 'cashew',
    title: 'Điều đang ra bông gặp mưa trái mùa',
    body: 'Đêm qua mưa một trận, sáng nay lại có sương. Tôi sợ khô bông như năm ngoái.',
    replies: ['Vườn tôi tỉa cành cho thoáng nên mau ráo, đỡ hơn nhiều.'],
  },
  {
    crop: 'citrus',
    title: 'Nuôi kiến vàng trong vườn bưởi da xanh',
    body: 'Tôi giăng dây cho kiến đi từ cây này qua cây kia. Được một năm thì sâu ăn đọt bớt hẳn. Ai ở gần ghé tôi chia cho vài tổ.',
    replies: ['Hay quá anh. Có phải cho kiến ăn thêm không?'],
  },
  {
    crop: 'vegetables',
    title: 'Ủ phân bò bao lâu thì bón rau được?',
    body: 'Tôi trộn phân bò với rơm, đậy bạt được một tháng. Thò tay vô giữa đống vẫn còn nóng.',
    replies: ['Còn nóng là chưa hoai. Đảo lên, chờ tới khi nguội, tơi và hết mùi.'],
  },
  {
    crop: 'jackfruit',
    title: 'Mít Thái năm thứ hai nên để mấy trái?',
    body: 'Cây ra trái nhiều quá, cắt bỏ thì tiếc mà để hết thì sợ suy cây.',
    replies: ['Cây còn tơ tôi chỉ để một, hai trái sát thân thôi.'],
  },
  {
    crop: 'rice',
    title: 'Ai đã thử tưới ướt khô xen kẽ chưa?',
    body: 'Tôi mới đặt ống nhựa đục lỗ để canh mực nước. Thấy mặt ruộng nứt chân chim cũng hơi lo.',
    replies: ['Tôi làm ba vụ rồi, bớt được hai lần bơm. Lúc lúa trổ thì phải giữ nước.'],
  },
  {
    crop: 'rubber',
    title: 'Cao su rụng lá thì nghỉ cạo lúc nào?',
    body: 'Vườn tôi bắt đầu vàng lá, mủ giảm dần. Bà con thường nghỉ cạo từ khi nào?',
  },
  {
    crop: 'coffee',
    title: 'Tưới đợt đầu cho cà phê sau thu hoạch',
    body: 'Hái xong đã ba tuần, trời nắng gắt. Tôi nên tưới liền hay chờ thêm cho cây phân hóa mầm hoa?',
    replies: ['Tôi chờ nụ dài như mỏ sẻ, lá hơi héo buổi trưa rồi mới tưới đẫm.'],
  },
  {
    crop: 'rice',
    title: 'Chuột cắn lúa đang làm đòng',
    body: 'Ruộng sát bờ kênh bị cắn từng chòm. Một mình tôi đặt bẫy không xuể.',
    replies: [
      'Rủ cả cánh đồng đặt bẫy cùng lúc mới ăn thua. Đừng xài điện, chết người đó.',
    ],
  },
];
