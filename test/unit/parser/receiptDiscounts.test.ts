import { testLayouts } from './describeRows';

describe('discounts', () => {
  testLayouts([
    {
      title: 'discount rows with codes and food words, repeated in the totals',
      text: `
        01 생물고등어 4,500 2 9,000
        에누리(쿠폰) 2600000000011 -2,000
        02 느타리버섯 1,500 1 1,500
        느타리 - 300
        03 만두 8,000 1 8,000
        카드행사 -1,000
        총합계 18,500
        할인(에누리) -3,300
        구매금액 15,200
        카드결제: 15,200`,
      items: `
        생물고등어 = 9000 -2000 x2
        느타리버섯 = 1500 -300
        만두 = 8000 -1000`,
      paidTotal: 15200,
    },
    {
      title: 'a discount total that is already inside the prices',
      text: `
        001 우엉
        200011 2,000 1 2,000*
        002 연근
        200028 3,000 1 3,000
        (*)할인금액: -1,200
        합계: 5,000`,
      items: `
        우엉 = 2000
        연근 = 3000`,
      paidTotal: 5000,
    },
    {
      title: 'the same label when the total subtracts it',
      text: `
        우엉 2,000 1 2,000
        연근 3,000 1 3,000
        할인금액: -1,000
        합계: 4,000`,
      items: `
        우엉 = 2000 -400
        연근 = 3000 -600`,
      paidTotal: 4000,
    },
    {
      title: 'item discounts that are already inside the prices',
      text: `
        오이 1,500 1 1,500
        (행사할인 -500)
        가지 2,000 1 2,000
        (행사할인 -700)
        파프리카 1,800 1 1,800
        합계 5,300
        신용카드 5,300`,
      items: `
        오이 = 1500 ?
        가지 = 2000 ?
        파프리카 = 1800`,
      paidTotal: 5300,
    },
    {
      title: 'a 1+1 offer across two products',
      text: `
        식빵 3,000 1 3,000
        물냉면 6,980 1 6,980
        비빔냉면 6,980 1 6,980
        1+1 행사할인 -6,980
        합계 9,980`,
      items: `
        식빵 = 3000
        물냉면 = 6980 -3490
        비빔냉면 = 6980 -3490`,
      paidTotal: 9980,
    },
    {
      title: 'one row that covers three items',
      text: `
        식빵 3,000 1 3,000
        호두 5,000 2 10,000
        잣 5,000 2 10,000
        땅콩 5,000 2 10,000
        에누리(행사) -15,000
        합계 18,000`,
      items: `
        식빵 = 3000
        호두 = 10000 -5000 x2
        잣 = 10000 -5000 x2
        땅콩 = 10000 -5000 x2`,
      paidTotal: 18000,
    },
    {
      title: 'discounts that name their items below the table',
      text: `
        딸기 9,900 1 9,900
        한우등심 30,000 1 30,000
        소금 2,000 1 2,000
        딸기 할인 -1,900
        한우등심 쿠폰 -6,000
        합계 34,000`,
      items: `
        딸기 = 9900 -1900
        한우등심 = 30000 -6000
        소금 = 2000`,
      paidTotal: 34000,
    },
    {
      title: 'two discounts on one item, one of them unsigned',
      text: `
        갈치 10,000 1 10,000
        행사할인 2,000
        수산대전 -1,600
        합계 6,400`,
      items: '갈치 = 10000 -3600',
      paidTotal: 6400,
    },
    {
      title: 'points and vouchers as means of payment',
      text: `
        닭다리 9,000 1 9,000
        감자 3,000 1 3,000
        합계 12,000
        포인트사용 -2,000
        온누리상품권 -5,000
        결제금액 5,000
        신용카드 5,000`,
      items: `
        닭다리 = 9000
        감자 = 3000`,
      paidTotal: 12000,
    },
    {
      title: 'points directly below the last item',
      text: `
        닭다리 9,000
        감자 3,000
        포인트 사용 -2,000
        결제금액 10,000`,
      items: `
        닭다리 = 9000
        감자 = 3000`,
      paidTotal: 12000,
    },
    {
      title: 'a discount and split payments without an amount paid',
      text: `
        닭다리 9,000 1 9,000
        감자 3,000 1 3,000
        합계 12,000
        회원할인 -1,200
        현금 5,000
        신용카드 5,800`,
      items: `
        닭다리 = 9000 -900
        감자 = 3000 -300`,
      paidTotal: 10800,
    },
    {
      title: 'a discount paid in cash with change',
      text: `
        닭다리 9,000 1 9,000
        감자 3,000 1 3,000
        합계 12,000
        회원할인 -1,200
        받은돈 20,000
        거스름돈 9,200`,
      items: `
        닭다리 = 9000 -900
        감자 = 3000 -300`,
      paidTotal: 10800,
    },
    {
      title: 'a discount total above the item discounts as uncertain',
      text: `
        닭다리 9,000 1 9,000
        행사할인 -2,000
        감자 3,000 1 3,000
        합계 12,000
        총할인액 -3,500
        결제금액 8,500`,
      items: `
        닭다리 = 9000 -3050 ?
        감자 = 3000 -450 ?`,
      paidTotal: 8500,
    },
    {
      title: 'an image that ends at the total before discounts',
      text: `
        닭다리 9,000 1 9,000
        행사할인 -2,000
        감자 3,000 1 3,000
        총합계 12,000`,
      items: `
        닭다리 = 9000 -2000
        감자 = 3000`,
      paidTotal: 10000,
    },
    {
      title: 'a discount above every price without a negative price',
      text: `
        마늘 1,000
        쿠폰 -5,000`,
      items: '마늘 = 1000 -1000 ?',
    },
    {
      title: "a discount on the item's row and one in brackets",
      text: `
        사과 5,000 1 5,000 -1,000
        배 4,000 1 4,000
        할인 (400)
        합계 7,600`,
      items: `
        사과 = 5000 -1000
        배 = 4000 -400`,
      paidTotal: 7600,
    },
    {
      title: 'a card discount below the last item as uncertain',
      text: `
        사과 5,000
        배 4,000
        카드할인 -900
        합계 8,100`,
      items: `
        사과 = 5000
        배 = 4000 -900 ?`,
      paidTotal: 8100,
    },
  ]);
});
