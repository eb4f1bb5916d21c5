import { testLayouts } from './describeRows';

describe('order screen noise and variants', () => {
  testLayouts([
    {
      title: 'recommendations below the payment section as noise',
      text: `
        주문상세
        브로콜리 1송이
        2,490원 1개
        결제 정보
        상품금액 2,490원
        결제금액 2,490원
        함께 사면 좋은 상품
        방울토마토 500g
        5,990원
        아보카도 2입
        4,990원`,
      items: '브로콜리 1송이 = 2490',
      paidTotal: 2490,
    },
    {
      title: 'a price whose 원 is misread',
      text: `
        주문 상품
        양상추 1통
        2,4901 1개
        파프리카 2입
        3,980원 1
        비트 1개
        1.990 원 1개`,
      items: `
        양상추 1통 = 2490
        파프리카 2입 = 3980
        비트 1개 = 1990`,
    },
    {
      title: 'names that contain the words of buttons and badges',
      text: `
        주문 상품
        [무료배송] 완도 전복 1kg
        32,900원 1개
        [쿠폰할인] 오늘 도착한 생굴 500g
        9,900원 1개
        밥이랑 먹으면 맛있어요
        2,500원 1개
        와일드 로켓 샐러드
        3,300원 1개`,
      items: `
        [무료배송] 완도 전복 1kg = 32900
        [쿠폰할인] 오늘 도착한 생굴 500g = 9900
        밥이랑 먹으면 맛있어요 = 2500
        와일드 로켓 샐러드 = 3300`,
    },
    {
      title: 'a desktop order table',
      text: `
        주문상세 주문번호 2600000000002
        배송완료
        상품정보 판매가 수량 주문금액
        무농약 깻잎 30장 1,500원 2 3,000원
        우리콩 순두부 2,200원 1 2,200원
        상품금액 5,200원
        배송비 5,000원
        결제금액 10,200원`,
      items: `
        무농약 깻잎 30장 = 3000 x2
        우리콩 순두부 = 2200
        nonFood: 배송비 = 5000`,
      source: 'screenshot',
      paidTotal: 10200,
    },
    {
      title: 'the payment section above the items, and badges before names',
      text: `
        주문상세
        2026. 3. 2 주문
        상품 가격 23,400 원
        할인 금액 -2,340 원
        쿠팡캐시 -400 원
        가람카드 / 일시불 20,660 원
        총 결제 금액 20,660 원
        (00000) 한빛시 가람구 새터로 1 101동 101호
        배송완료 · 3/3(화) 도착
        로켓프레시 메추리알, 30구, 1개
        8,400 원 · 1개
        로켓프레시 돼지 뒷다리 불고기용 (냉장),
        500g, 1개
        7,500 원 · 2개`,
      items: `
        메추리알, 30구, 1개 = 8400 -840
        돼지 뒷다리 불고기용 (냉장), 500g, 1개 = 15000 -1500 x2`,
      date: '2026-03-02',
      paidTotal: 21060,
    },
    {
      title: 'amounts inside names and option rows',
      text: `
        주문 상품
        1,000원 균일가 콩나물
        990원 | 1개
        비타민C 1,000 mg
        9,900원 | 1개
        쪽파 2단
        • 기본 : 2,000원
        4,000원`,
      items: `
        1,000원 균일가 콩나물 = 990
        비타민C 1,000 mg = 9900
        쪽파 2단 = 4000`,
    },
    {
      title: 'an English order screen',
      text: `
        Order details
        Organic milk 1L
        ₩3,500
        Qty 2
        Eggs 10pk
        ₩4,900
        Delivery fee ₩3,000
        Total ₩11,400`,
      items: `
        Organic milk 1L = 3500 x2
        Eggs 10pk = 4900
        nonFood: Delivery fee = 3000`,
      source: 'screenshot',
      paidTotal: 11400,
    },
    {
      title: 'words and numbers from product packaging',
      text: `
        주문 상품
        고소한 검은콩 두유 1L
        국산콩
        1,000 ml 2,980원 1개
        초코 시리얼 600g
        500원 6,900원 1개
        결제금액 9,880원`,
      items: `
        고소한 검은콩 두유 1L = 2980
        초코 시리얼 600g = 6900 ?`,
      paidTotal: 9880,
    },
    {
      title: 'a top edge that leaves only the size of a name',
      text: `
        g, 1개
        2,700 원 · 1개
        배송 · 주문 관리
        근대, 200g, 1개
        1,900 원 · 1개`,
      items: '근대, 200g, 1개 = 1900',
    },
    {
      title: 'a subtotal below each seller',
      text: `
        장바구니
        햇밤 1kg
        9,000원
        상품금액 9,000원
        건표고 100g
        7,400원
        상품금액 7,400원`,
      items: `
        햇밤 1kg = 9000
        건표고 100g = 7400`,
    },
    {
      title: 'an unknown wallet in a payment section above the items',
      text: `
        주문상세
        배송비 0원
        가람페이 25,000원
        배송완료
        햇밤 1kg
        9,000원 1개`,
      items: '햇밤 1kg = 9000',
    },
    {
      title: 'tabs, a delivery choice and adverts around a cart',
      text: `
        일반구매(1) 자주산상품
        빠른배달 20~30분 1,500원
        당일배송 1 택배배송 0
        무농약햇밤 1kg
        9,000원
        자주 구매한 상품
        건표고 100g
        7,400원`,
      items: '무농약햇밤 1kg = 9000',
    },
    {
      title: 'an icon after the quantity that is misread as a digit',
      text: `
        샛별배송
        햇밤 1kg
        9,000원 2개 0
        샛별배송
        건표고 100g
        7,400원 14,800원 2개 8`,
      items: `
        햇밤 1kg = 9000 x2
        건표고 100g = 7400 x2`,
    },
    {
      title: "a seller's fee that the totals repeat",
      text: `
        주문상품
        가람농원 배송비 3,500원
        햇밤 1kg
        9,000원 1개
        배송비 3,500원`,
      items: `
        nonFood: 가람농원 배송비 = 3500
        햇밤 1kg = 9000`,
    },
    {
      title: 'a saved fee as noise',
      text: `
        주문상품
        햇밤 1kg
        9,000원 1개
        배송비 3,500원 절약`,
      items: '햇밤 1kg = 9000',
    },
  ]);
});
