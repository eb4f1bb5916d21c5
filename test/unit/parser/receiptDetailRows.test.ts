import { testLayouts } from './describeRows';

describe('rows below an item', () => {
  testLayouts([
    {
      title: 'free and charged options',
      text: `
        칼국수 9,000 2 18,000
        ㄴ덜맵게 0 1 0
        ▶ 파 빼고 01 0
        ▶ 면추가 1,500 1 1,500
        겉절이 0 1 0
        합계 19,500`,
      items: `
        칼국수 = 18000 x2
        면추가 = 1500
        겉절이 = 0`,
    },
    {
      title: 'attributes between a name and its numbers',
      text: `
        001 곤드레 200
        생산자: 김가람
        200011 4,500 1 4,500
        002 더덕
        (원산지 국산)
        200028 8,000 1 8,000`,
      items: `
        곤드레 200 = 4500
        더덕 = 8000`,
    },
    {
      title: 'list prices, reduced prices and a discount in brackets',
      text: `
        조청 8,000 1 8,000
        (일반가 9,600)
        약과 5,000 2 10,000
        (에누리 10%) (1,000)
        할인적용가 9,000
        식혜 3,000 1 3,000`,
      items: `
        조청 = 8000
        약과 = 10000 -1000 x2
        식혜 = 3000`,
    },
    {
      title: 'an unknown amount under every item, which the total excludes',
      text: `
        조청 8,000 1 8,000
        시중가 9,600
        약과 5,000 2 10,000
        시중가 11,000
        합계 18,000`,
      items: `
        조청 = 8000
        약과 = 10000 x2`,
    },
    {
      title: 'the rest of a name that fills its column',
      text: `
        가람식품 저온압착 생들 14,000 1 14,000
        기름 300ml
        유자차 4,500 1 4,500
        따뜻하게
        가람식품 국산 통밀 시리 6,000 1 6,000
        손만두
        7,000 1 7,000`,
      items: `
        가람식품 저온압착 생들기름 300ml = 14000
        유자차 = 4500
        가람식품 국산 통밀 시리 = 6000
        손만두 = 7000`,
    },
    {
      title: 'a void whose name ends in a number',
      text: `
        001 둥굴레차 100T
        200011 6,500 1 6,500
        002 율무 500g
        200028 7,000 1 7,000
        003 둥굴레차 100T
        200011 6,500 -1 -6,500`,
      items: `
        cancelled: 둥굴레차 100T = 6500
        율무 500g = 7000`,
    },
    {
      title: 'a gift above a total without a label',
      text: `
        보리음료 2 3,400
        양갱 2 2,000
        양갱 1 증정
        5,400
        부가세 491`,
      items: `
        보리음료 = 3400 x2
        양갱 = 2000 x2
        양갱 = 0`,
      paidTotal: 5400,
    },
  ]);
});
