import { testLayouts } from './describeRows';

describe('positions of names, quantities and prices on order screens', () => {
  testLayouts([
    {
      title: 'prices above names',
      text: `
        주문내역
        배송완료
        18,900원
        햇밤 2kg
        수량 1개
        배송조회
        배송완료
        7,400원
        건표고 100g
        수량 1개`,
      items: `
        햇밤 2kg = 18900
        건표고 100g = 7400`,
    },
    {
      title: 'quantity and status columns',
      text: `
        주문상세
        햇밤 2kg 1 18,900원 배송완료
        건표고 100g 3 22,200원 배송완료
        대추 300g 1 6,000원 취소완료
        결제금액 41,100원`,
      items: `
        햇밤 2kg = 18900
        건표고 100g = 22200 x3
        cancelled: 대추 300g = 6000`,
    },
    {
      title: 'quantities before names, and fees that equal a discount',
      text: `
        배달 완료
        2 쑥갓 150g 3,000원
        1 우동면 3입 5,000원
        상품합계 8,000원
        배달요긍 1,600원
        봉투값 100원
        쿠폰할인 -1,600원
        결제금액 8,100원`,
      items: `
        쑥갓 150g = 3000 -600 x2
        우동면 3입 = 5000 -1000
        nonFood: 배달요긍 = 1600
        nonFood: 봉투값 = 100`,
    },
    {
      title: 'a quantity after the name, which a unit price confirms',
      text: `
        주문내역
        쑥갓 150g 2개
        • 가격 : 1,500원
        3,000원
        레몬 3개
        2,900원`,
      items: `
        쑥갓 150g = 3000 x2
        레몬 3개 = 2900`,
    },
    {
      title: 'offers, delivery promises and buttons around a name',
      text: `
        장바구니
        쑥갓 150g X
        3개 사면 15% 할인
        수량: 1
        1,500원
        삭제
        우동면 3입 X
        모레(금) 도착 보장
        5,000원`,
      items: `
        쑥갓 150g = 1500
        우동면 3입 = 5000`,
    },
    {
      title: 'names that resemble an address, and lookalike digits',
      text: `
        주문내역
        로켓프레시 가람 메밀면 400g
        l2,5O0 원 · 1개
        살구 젤리 90g
        1,800 원 · 1개`,
      items: `
        가람 메밀면 400g = 12500
        살구 젤리 90g = 1800`,
    },
  ]);
});
