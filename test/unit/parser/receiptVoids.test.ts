import { testLayouts } from './describeRows';

describe('voids', () => {
  testLayouts([
    {
      title: 'a negative quantity',
      text: `
        맛살 2,500 1 2,500
        햄 4,000 1 4,000
        맛살 2,500 -1 -2,500
        합계 4,000`,
      items: `
        cancelled: 맛살 = 2500
        햄 = 4000`,
      paidTotal: 4000,
    },
    {
      title: 'a void of one unit under a heading',
      text: `
        001 쌀 4kg
        8800000000011 15,000 3 45,000
        002 햄
        8800000000066 4,000 1 4,000
        ** 지정취소 **
        003 쌀 4kg
        8800000000011 15,000 1 -15,000
        합계 34,000`,
      items: `
        쌀 4kg = 30000 x2
        햄 = 4000
        cancelled: 쌀 4kg = 15000`,
      paidTotal: 34000,
    },
    {
      title: 'an unsigned row that is marked as cancelled',
      text: `
        맛살 1 2,500
        [취소]단무지 1 1,800
        합계 2,500`,
      items: `
        맛살 = 2500
        cancelled: 단무지 = 1800`,
      paidTotal: 2500,
    },
    {
      title: "a void that also reverses the item's discount",
      text: `
        햄 4,000 1 4,000
        맛살 2,500 1 2,500
        행사할인 -500
        맛살 2,500 -1 -2,500
        행사할인 500
        합계 4,000`,
      items: `
        햄 = 4000
        cancelled: 맛살 = 2500`,
      paidTotal: 4000,
    },
    {
      title: 'a void row without a name',
      text: `
        햄 4,000
        맛살 2,500
        직전취소 -2,500
        합계 4,000`,
      items: `
        햄 = 4000
        cancelled: 맛살 = 2500`,
      paidTotal: 4000,
    },
  ]);
});
