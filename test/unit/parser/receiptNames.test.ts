import { testLayouts } from './describeRows';

describe('names and amount formats', () => {
  testLayouts([
    {
      title: 'names that contain summary keywords',
      text: `
        종합계란 6,500
        총각김치 8,900
        카스 2,800
        연세우유 2,700
        할인삼겹살 9,900
        현미 12,000
        카드모양초콜릿 1,000
        국가대표김 3,000
        영계 5,500
        꽃게 14,000
        Total Greek Yogurt 4,000
        합계 70,300`,
      items: `
        종합계란 = 6500
        총각김치 = 8900
        카스 = 2800
        연세우유 = 2700
        할인삼겹살 = 9900
        현미 = 12000
        카드모양초콜릿 = 1000
        국가대표김 = 3000
        영계 = 5500
        꽃게 = 14000
        Total Greek Yogurt = 4000`,
      paidTotal: 70300,
    },
    {
      title: 'an item whose amount equals the sum above it',
      text: `
        깻잎 1,000
        상추 2,000
        버섯 3,000`,
      items: `
        깻잎 = 1000
        상추 = 2000
        버섯 = 3000`,
      paidTotal: null,
      store: null,
    },
    {
      title: 'English keywords and ungrouped amounts',
      text: `
        Corner Market
        Date: 2026-12-24
        pork 7000
        kimchi 3333
        rice 4kg 2 24000
        Discount -2000
        paper bag 100
        Subtotal 32433
        VAT 0
        Total 32433
        Cash 40000
        Change 7567`,
      items: `
        pork = 7000
        kimchi = 3333
        rice 4kg = 24000 -2000 x2
        nonFood: paper bag = 100`,
      store: 'Corner Market',
      date: '2026-12-24',
      paidTotal: 32433,
    },
    {
      title: 'amounts with a currency mark',
      text: `
        고등어 6,900원
        쌀 5kg x 2 39,800원
        두부 2개 3,000원
        콩나물 ₩1,200
        미나리 900 원
        합계: 51,800원`,
      items: `
        고등어 = 6900
        쌀 5kg = 39800 x2
        두부 = 3000 x2
        콩나물 = 1200
        미나리 = 900`,
      source: 'receipt',
      paidTotal: 51800,
    },
    {
      title: 'a multiplication sign between the columns',
      text: `
        양배추
        3,500 x 2 7,000
        사과 3 x 1,500 4,500
        귤 2,000원 × 2개 4,000원
        합계 15,500`,
      items: `
        양배추 = 7000 x2
        사과 = 4500 x3
        귤 = 4000 x2`,
      paidTotal: 15500,
    },
    {
      title: 'names that start or end with a number',
      text: `
        상품명 수량 금액
        17차 500 1 1,500
        18곡 미숫가루 1 5,000
        생수 2L 6 6,000
        계란 30 1 7,500
        합계 20,000`,
      items: `
        17차 500 = 1500
        18곡 미숫가루 = 5000
        생수 2L = 6000 x6
        계란 30 = 7500`,
      paidTotal: 20000,
    },
    {
      title: 'a card slip without items',
      text: `
        신용카드 매출전표
        가맹점명: 새터청과
        거래일시: 26/04/18 12:30:11
        공급가액 18,182원
        부가세 1,818원
        합계 20,000원
        승인번호 00000000`,
      items: '',
      store: '새터청과',
      date: '2026-04-18',
      paidTotal: 20000,
    },
    {
      title: 'department subtotals and tax words',
      text: `
        사과 1 5,000 면세
        소계 5,000
        생수 1 900 과세
        소계 900
        총합계 5,900`,
      items: `
        사과 = 5000
        생수 = 900`,
      paidTotal: 5900,
    },
    {
      title: 'a list price row and a name with a word of the header',
      text: `
        상품명 단가 수량 금액
        001 컵라면
        정상가 4,800
        8800000000011 4,200 1 4,200
        002 교환용 수세미
        8800000000028 1,200 4 4,800
        합계 9,000`,
      items: `
        컵라면 = 4200
        nonFood: 교환용 수세미 = 4800 x4`,
      paidTotal: 9000,
    },
    {
      title: 'a bag between the subtotal and the amount paid',
      text: `
        사과 5,000 1 5,000
        합계 5,000
        봉투 100
        결제금액 5,100`,
      items: `
        사과 = 5000
        nonFood: 봉투 = 100`,
      paidTotal: 5100,
    },
    {
      title: 'amounts that are joined to their names',
      text: `
        갈비7000원
        두부1500원
        합계8500원`,
      items: `
        갈비 = 7000
        두부 = 1500`,
      paidTotal: 8500,
    },
    {
      title: 'an ungrouped amount among grouped ones as uncertain',
      text: `
        pork 7,000
        kimchi 3333
        rice 4,400`,
      items: `
        pork = 7000
        kimchi = 3333 ?
        rice = 4400`,
    },
    {
      title: 'names that end like a wallet or start like a void',
      text: `
        녹차 크레페이 1 3,000
        유부주머니 1 4,000
        정정당당 두부 1 2,000
        판매계 9,000
        가람페이 9,000`,
      items: `
        녹차 크레페이 = 3000
        유부주머니 = 4000
        정정당당 두부 = 2000`,
      paidTotal: 9000,
    },
    {
      title: 'damaged weights',
      text: `
        깐마늘 1kg 2 8,000 16,000
        잡뼈 l,500g 400 6,000
        사골 900 1, 200g 10,800`,
      items: `
        깐마늘 1kg = 16000 x2
        잡뼈 = 6000
        사골 = 10800`,
    },
    {
      title:
        'a point mark before a digit, a trace number, and a name like an address',
      text: `
        매출일 2026-04-09 11: 05: 40
        001 P1등급 사태
        이력:002000000001
        200011 9,000 1 9,000
        002 펩시 제로 500
        200012 1,500 1 1,500`,
      items: `
        1등급 사태 = 9000
        펩시 제로 500 = 1500`,
    },
    {
      title: 'a list price column',
      text: `
        통밀빵 6,000 5,000 1 5,000
        비타민C 1,000 9,000 1 9,000`,
      items: `
        통밀빵 = 5000
        비타민C 1,000 = 9000`,
    },
    {
      title: 'a price inside a name',
      text: `
        1500원 나물 1,000 2 2,000`,
      items: '1500원 나물 = 2000 x2',
    },
  ]);
});
