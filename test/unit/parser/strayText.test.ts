import { describeItems, parseText } from './describeRows';

describe('store names', () => {
  it.each([
    ['상품명 어믈긍 액', null],
    ['싱품멍 단기 수량 금액', null],
    ['구입 후 14일 이내, 입점매장 제외', null],
    ['가람식자재마트 6 41', '가람식자재마트'],
    ['8 가람마트 . 새터점 ;', '가람마트 새터점'],
    ['가람마트 2 호점', '가람마트 2 호점'],
    ['이마트 24', '이마트 24'],
    ['가람프레시 새터동3단지점', '가람프레시 새터동3단지점'],
    ['상 호 가람젓갈 성 명 김가람', '가람젓갈'],
    ['가맹점명 가람떡방', '가람떡방'],
    ['가람마트\n가맹점명 및 주소가 실제와 다르면 신고 바랍니다', '가람마트'],
  ])('reads the header %j as %j', (header, expectedStore) => {
    expect(
      parseText(`${header}\n2026-04-09 12:30\n명란 9,000 1 9,000`).store,
    ).toBe(expectedStore);
  });
});

describe('item names', () => {
  it.each([
    ['쌀과자 120 「 호', '쌀과자 120'],
    ['쌀과자 |. 7', '쌀과자'],
    ["쌀과자(대).'", '쌀과자(대)'],
    ['쌀과자 . (4', '쌀과자'],
    ['0 쌀과자 0', '쌀과자'],
    ['. 쑥', '쑥'],
    ['쌀과자 12', '쌀과자 12'],
    ['쌀과자 고소한...', '쌀과자 고소한...'],
    ['견과 혼합 3개', '견과 혼합 3개'],
    ['항정살 2인', '항정살 2인'],
    ['구운소금(팩)', '구운소금(팩)'],
  ])('reads the name row %j as %j', (name, expectedName) => {
    const receipt = parseText(`001 ${name}\n200011 4,000 1 4,000`);
    expect(describeItems(receipt)).toEqual([`${expectedName} = 4000`]);
  });

  it.each([
    ['누룽지_.=2,700… 1 2,700', '누룽지 = 2700'],
    ['누룽지2700 2 5400', '누룽지 = 5400 x2'],
    ['누룽지 7O0 3 2,100', '누룽지 = 2100 x3'],
    ['누룽지 2,700 2 5 400', '누룽지 = 5400 x2'],
    ['누룽지 12 700 1 12,700', '누룽지 = 12700'],
  ])('separates the damaged prices of %j', (row, expectedItem) => {
    expect(describeItems(parseText(row))).toEqual([expectedItem]);
  });
});
