import { testLayouts } from './describeRows';

describe('order totals', () => {
  testLayouts([
    {
      title: 'an order coupon, points and a delivery fee',
      text: `
        주문 상품
        닭가슴살 1kg
        9,000원 1개
        현미 2kg
        6,000원 7,000원 1개
        결제 정보
        상품금액 16,000원
        상품할인금액 -1,000원
        배송비 +3,000원
        쿠폰할인 -2,000원
        적립금 사용 -500원
        결제금액 15,500원
        적립 예정 금액 78원`,
      items: `
        닭가슴살 1kg = 9000 -1200
        현미 2kg = 6000 -800
        nonFood: 배송비 = 3000`,
      paidTotal: 16000,
    },
    {
      title: 'a payment section that starts with the amount paid',
      text: `
        주문상세
        닭가슴살 1kg
        9,000원 1개
        현미 2kg
        6,000원 1개
        총 결제금액 14,000원
        상품금액 15,000원
        첫 주문 3,000원 쿠폰 -3,000원
        배달팁 2,000원`,
      items: `
        닭가슴살 1kg = 9000 -1800
        현미 2kg = 6000 -1200
        nonFood: 배달팁 = 2000`,
      paidTotal: 14000,
    },
    {
      title: 'a discount on the delivery fee',
      text: `
        주문 상품
        닭가슴살 1kg
        9,000원 1개
        상품금액 9,000원
        배달팁 3,000원
        배달팁 할인 -3,000원
        결제금액 9,000원`,
      items: `
        닭가슴살 1kg = 9000
        nonFood: 배달팁 = 3000 -3000`,
      paidTotal: 9000,
    },
    {
      title: 'a struck-through delivery fee',
      text: `
        주문 상품
        닭가슴살 1kg
        9,000원 1개
        40,000원 이상 무료배송
        배송비 3,000원 0원`,
      items: '닭가슴살 1kg = 9000',
      paidTotal: null,
    },
    {
      title: 'prices per unit when the total requires them',
      text: `
        주문 상품
        햇양파 1kg
        2,500원 2개
        대추방울토마토
        6,000원 3개
        결제금액 23,000원`,
      items: `
        햇양파 1kg = 5000 x2
        대추방울토마토 = 18000 x3`,
      paidTotal: 23000,
    },
    {
      title: 'prices per line when the total requires them',
      text: `
        배송완료 로켓프레시
        햇양파 1kg
        5,000 원 · 2개
        총 상품가격 5,000 원
        총 결제금액 5,000 원`,
      items: '햇양파 1kg = 5000 x2',
      paidTotal: 5000,
    },
    {
      title: 'an unknown price basis without a total as uncertain',
      text: `
        주문 상품
        햇양파 1kg
        5,000원 2개`,
      items: '햇양파 1kg = 5000 x2 ?',
      paidTotal: null,
    },
    {
      title: 'a partial order without allocating its coupon',
      text: `
        주문 상품
        현미 2kg
        6,000원 1개
        상품금액 15,000원
        쿠폰할인 -2,000원
        결제금액 13,000원`,
      items: '현미 2kg = 6000',
      paidTotal: 13000,
    },
  ]);
});

describe('cancelled items', () => {
  testLayouts([
    {
      title: 'a cancelled shipment',
      text: `
        취소완료 · 로켓프레시
        부추, 300g, 1개
        2,100 원 · 1개
        배송 · 주문 관리
        쑥갓, 150g, 1개
        1,700 원 · 1개
        배송완료 · 4/3(금) 도착 · 로켓프레시
        근대, 200g, 1개
        1,900 원 · 1개
        주문취소 배송조회`,
      items: `
        cancelled: 부추, 300g, 1개 = 2100
        cancelled: 쑥갓, 150g, 1개 = 1700
        근대, 200g, 1개 = 1900`,
    },
    {
      title: 'a sold-out item and its refund',
      text: `
        주문 상품
        [품절] 부추 300g
        2,100원 1개
        근대 200g
        1,900원 1개
        결제금액 4,000원
        환불금액 2,100원`,
      items: `
        cancelled: 부추 300g = 2100
        근대 200g = 1900`,
      paidTotal: 1900,
    },
    {
      title: 'a status below each price',
      text: `
        주문 상품
        부추 300g
        2,100원 1개
        취소완료
        근대 200g
        1,900원 1개
        배송완료`,
      items: `
        cancelled: 부추 300g = 2100
        근대 200g = 1900`,
    },
    {
      title: 'a mark between two items from the total',
      text: `
        배송완료
        부추 300g
        2,100원 1개
        품절
        근대 200g
        1,900원 1개
        결제금액 1,900원`,
      items: `
        cancelled: 부추 300g = 2100
        근대 200g = 1900 ?`,
      paidTotal: 1900,
    },
    {
      title: 'a mark on the price row',
      text: `
        배송완료
        부추 300g
        2,100원 1개 주문취소
        근대 200g
        1,900원 1개
        결제금액 1,900원`,
      items: `
        cancelled: 부추 300g = 2100
        근대 200g = 1900`,
      paidTotal: 1900,
    },
  ]);
});
