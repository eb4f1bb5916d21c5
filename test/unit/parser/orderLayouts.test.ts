import { testLayouts } from './describeRows';

describe('order screens', () => {
  testLayouts([
    {
      title: 'a price per unit below the name',
      text: `
        9:41 LTE 87
        주문목록
        2026. 4. 2
        배송완료 · 4/3(금) 도착 · 로켓프레시
        국내산 미나리, 200g, 2개
        4,380 원 · 1개
        2개
        교환, 반품 신청 배송조회
        햅쌀, 4kg, 1개
        15,900 원 · 2개 장바구니 담기
        배송 · 주문 관리 바로구매`,
      items: `
        국내산 미나리, 200g, 2개 = 4380
        햅쌀, 4kg, 1개 = 31800 x2 ?`,
      source: 'screenshot',
      store: '쿠팡',
      date: '2026-04-02',
      paidTotal: null,
    },
    {
      title: 'struck-through prices, wrapped names and a parent product row',
      text: `
        주문 내역 상세
        2026.06.11 21:05
        주문번호 2600000000001
        배송완료 6.12(금) 04:30
        샛별배송
        [바다상회] 손질 고등어 2팩
        7,900원 9,900원 1개
        샛별배송
        [들녘목장] 무항생제 1등급 한돈 목살
        구이용 600g (냉장)
        [들녘목장] 무항생제 1등급 한돈 목살 3종 (택...
        13,000원 26,000원 2개
        전체 상품 다시 담기
        결제 정보
        상품금액 35,900원
        상품할인금액 -15,000원
        배송비 0원
        결제금액 20,900원`,
      items: `
        [바다상회] 손질 고등어 2팩 = 7900
        [들녘목장] 무항생제 1등급 한돈 목살 구이용 600g (냉장) = 13000 x2`,
      store: '컬리',
      date: '2026-06-11',
      paidTotal: 20900,
    },
    {
      title: 'option rows, thumbnail text and a price without a name',
      text: `
        주문 상품 결제 정보 배달 정보
        2,150원 1개
        판매가 무농약 콩나물 300g
        끝났어요 • 무농약 콩나물 300g 2개 (2,98
        0원)
        2,980원 2개
        냉동 다진마늘 큐브 270g
        • 냉동 다진마늘 큐브 270g 1개 (5,
        490원)`,
      items: `
        무농약 콩나물 300g = 2980 x2
        냉동 다진마늘 큐브 270g = 5490`,
      paidTotal: null,
    },
    {
      title: 'a cart with badges and steppers',
      text: `
        냉장 유정란 10구
        6,000원
        25% 4,500원
        - 2 + 9,000원 ×
        상온 소면 900g
        3,200원
        (100g당 356원)
        - 1 + 3,200원 ×
        12,200원 주문하기`,
      items: `
        유정란 10구 = 9000 x2
        소면 900g = 3200`,
    },
    {
      title: 'labelled prices and quantities below a brand line',
      text: `
        주문상세내역
        주문일 2026.10.03 (주문번호 20261003-ABC123)
        쓱배송
        배송완료
        들녘
        찌개용 두부 300g
        판매가 2,560원 / 수량 2개
        리뷰쓰기 장바구니
        바다상회
        자른 미역 50g
        수량 1개
        2,980원
        결제정보
        주문금액
        5,540원
        배송비
        +3,000원
        총 결제금액
        8,540원`,
      items: `
        찌개용 두부 300g = 2560 x2
        자른 미역 50g = 2980
        nonFood: 배송비 = 3000`,
      store: 'SSG.COM',
      date: '2026-10-03',
      paidTotal: 8540,
    },
    {
      title: 'the name, quantity and price on one row',
      text: `
        주문내역
        배달완료
        요마트 가람점
        주문일시 2026년 9월 5일 오후 7:12
        깐쪽파 200g x 1 3,490원
        바나나우유 240ml x 4 6,400원
        무 1개 1,990원
        상품합계 11,880원
        배달요금 3,000원
        총 결제금액 14,880원`,
      items: `
        깐쪽파 200g = 3490
        바나나우유 240ml = 6400 x4
        무 = 1990
        nonFood: 배달요금 = 3000`,
      store: '요마트',
      date: '2026-09-05',
      paidTotal: 14880,
    },
    {
      title: 'an option row and point offers',
      text: `
        구매확정
        2026.11.20. 결제
        해남 꿀고구마 3kg
        옵션: 중 사이즈 / 1개
        13,900원
        최대 417원 적립
        리뷰 쓰고 최대 150원 받기
        구매확정
        제주 감귤 5kg
        선택: 로열과
        1개 | 19,900원
        총 주문금액 33,800원`,
      items: `
        해남 꿀고구마 3kg = 13900
        제주 감귤 5kg = 19900`,
      paidTotal: 33800,
    },
    {
      title: 'a total label on every item',
      text: `
        주문상세
        매직배송
        유기농 콩나물 270g
        수량 2개
        상품금액 3,600원
        우리밀 부침가루 500g
        수량 1개
        상품금액 3,900원
        결제정보
        총 상품금액 7,500원
        결제금액 7,500원`,
      items: `
        유기농 콩나물 270g = 3600 x2
        우리밀 부침가루 500g = 3900`,
      store: '홈플러스',
      paidTotal: 7500,
    },
  ]);
});
