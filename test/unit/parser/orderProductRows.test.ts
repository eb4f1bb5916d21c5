import { describeItems, parseText } from './describeRows';

/** Parses the rows of one product between two others, and returns its items. */
function parseProductRows(text) {
  const items = describeItems(
    parseText(`
      주문 상품
      근대 200g
      1,900원 1개
      ${text}
      부추 300g
      2,100원 1개`),
  );
  expect([items.shift(), items.pop()]).toEqual([
    '근대 200g = 1900',
    '부추 300g = 2100',
  ]);
  return items;
}

describe('a product on an order screen', () => {
  it.each([
    '쌀 2인',
    '녹차 크레페이',
    '유부주머니',
    '쿠키 5종 골라담기',
    '검색 1위 그래놀라 400g',
    '[도착보장] 가람 곰탕 6팩',
  ])('keeps the name %j, which resembles a label or a button', name => {
    expect(parseProductRows(`${name}\n4,300원 1개`)).toEqual([
      `${name} = 4300`,
    ]);
  });

  it.each([
    '4,300원회원특가 5,500원 1개',
    '4,300원쿠폰적용 5,500원 1개',
    '4,3001쿠폰적용가 5,500원 1개',
    '4, 3001회원특가 5,500원 1개',
    '5,500원\n가람포인트 1,200원 일인\n4,300원',
    '100g당 2.150원\n4,300원',
    '4,300원\n배송비 01',
    '4.3001 / 수량 1개',
    '5,500원\n21% 4,300원새벽배송',
    '와우할인가 21% 5,500원\n4,300원',
    '5,500원\n쿠폰할인 적용됨\n4,300원',
    '4,300원\n쿠폰 적용 시 3,300원',
    '4,300원\n가람카드 첫 결제 3,000원 즉시 할인',
    '5,500원\n가람포인트 1,200원 할인\n4,300원',
    '5,500원\n즉시할인\n4,300원',
    '수량 1개 / 무료배송 4,300원',
    '판매가격 4,300원\n수량 1',
    '상품금액 4,300원\n수량 1',
    '상품번호 700123\n단가 4,300원',
  ])('reads the charged price in %j', priceRows => {
    expect(parseProductRows(`햇밤 1kg\n${priceRows}`)).toEqual([
      '햇밤 1kg = 4300',
    ]);
  });

  it.each([
    ['', '햇밤 1kg = 3300 ?'],
    ['결제금액 3,300원', '햇밤 1kg = 3300'],
    ['결제금액 4,300원', '햇밤 1kg = 4300 ?'],
  ])('checks a coupon price against the total %j', (totalRow, expectedItem) => {
    const text = `주문 상품\n햇밤 1kg\n4,300원\n쿠폰 적용가 3,300원\n${totalRow}`;
    expect(describeItems(parseText(text))).toEqual([expectedItem]);
  });

  it('marks a price that follows an unreadable one', () => {
    expect(parseProductRows('햇밤 1kg\n4.30원 5,500원 1개')).toEqual([
      '햇밤 1kg = 5500 ?',
    ]);
  });

  it.each([
    '[가람] 햇밤 1kg\n1박스',
    '[가람] 햇밤 1kg\n1kg (100g당 430원)',
    '[가람] 햇밤 1kg\n크기: 특대 30알',
    '[가람] 햇밤 1kg\n칼집 내기 (+500원)',
    '[가람] 햇밤 1kg\n산지직송',
    '[가람] 햇밤 1kg\n재고 7개',
    '[가람] 햇밤 1kg\n500g x 2팩',
    '[가람] 햇밤 1kg\n[가람] 가을 열매 4종 (택1)',
    '[가람] 햇밤 1kg\n행사상품\n1개 더 담으면 1+1',
    '[가람] 햇밤 1kg 교환, 반품 신청',
    '배송 · 주믄 관리 바로구메\n[가람] 햇밤 1kg',
    '상품명 : [가람] 햇밤 1kg',
  ])('omits the option, badge, button or label in %j', nameRows => {
    expect(parseProductRows(`${nameRows}\n4,300원 1개`)).toEqual([
      '[가람] 햇밤 1kg = 4300',
    ]);
  });

  it.each([
    '햇밤, 1kg,\n2개',
    '칼집햇밤\n(500g x 2팩)',
    '햇밤, 1kg,\n1박스',
    '가람농원 무농약 공주산\n칼집햇밤 1kg',
  ])('joins the wrapped name %j', nameRows => {
    expect(parseProductRows(`${nameRows}\n4,300원 1개`)).toEqual([
      `${nameRows.replace('\n', ' ')} = 4300`,
    ]);
  });
});
