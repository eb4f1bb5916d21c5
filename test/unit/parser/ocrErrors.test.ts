import { testLayouts } from './describeRows';

describe('OCR errors', () => {
  testLayouts([
    {
      title: 'misread separators and digits',
      text: `
        당면 3.450 1 3.450
        올리브유 12, 900 1 12, 900
        춘장 l,250 2 2,5OO
        후추 L.990 1.990
        합게 20, 8401`,
      items: `
        당면 = 3450
        올리브유 = 12900
        춘장 = 2500 x2
        후추 = 1990`,
      paidTotal: 20840,
    },
    {
      title: 'lost, joined and displaced quantities',
      text: `
        001 멸치
        200011 4,300 8,600
        002 다시마
        200028 3,040 13,040
        003 미역
        200035 2,200 4,400 # 2
        004 김가루
        88000000000731,700 3 5,100
        005 톳
        200042 1,5002 3,000
        합계 24,140`,
      items: `
        멸치 = 8600 x2
        다시마 = 3040
        미역 = 4400 x2
        김가루 = 5100 x3
        톳 = 3000 x2`,
      paidTotal: 24140,
    },
    {
      title: 'a quantity that is joined to the amount or to the name',
      text: `
        콩자반 1 3,500
        오이무침 29,000
        동그랑땡 1 6,000
        무생채 1 3,000
        깻잎전2 8,000
        호박죽 1 4,000
        합계 33,500`,
      items: `
        콩자반 = 3500
        오이무침 = 9000 x2 ?
        동그랑땡 = 6000
        무생채 = 3000
        깻잎전 = 8000 x2
        호박죽 = 4000`,
    },
    {
      title: 'a unit price that is joined to the name',
      text: `
        매실청3,900 1 3,900
        토마토소스604,480 2 8,960
        합계 w12,860`,
      items: `
        매실청 = 3900
        토마토소스 60 = 8960 x2`,
      paidTotal: 12860,
    },
    {
      title: 'a misread amount that the unit price and the total repair',
      text: `
        버터 6,980 1 6,930
        치즈 4,500 2 9,000
        합계 15,980`,
      items: `
        버터 = 6980 ?
        치즈 = 9000 x2`,
      paidTotal: 15980,
    },
    {
      title: 'a misread unit price when the total confirms the amount',
      text: `
        버터 6,930 1 6,980
        치즈 4,500 2 9,000
        합계 15,980`,
      items: `
        버터 = 6980
        치즈 = 9000 x2`,
      paidTotal: 15980,
    },
    {
      title: 'a failed row check without a total as uncertain',
      text: `
        버터 6,980 1 6,930
        치즈 4,500 2 9,000`,
      items: `
        버터 = 6930 ?
        치즈 = 9000 x2`,
      paidTotal: null,
    },
    {
      title: 'a misread quantity from the unit price and the amount',
      text: `
        쌀 4kg 15,000 7 30,000
        치즈 4,500 2 9,000
        합계 39,000`,
      items: `
        쌀 4kg = 30000 x2
        치즈 = 9000 x2`,
      paidTotal: 39000,
    },
    {
      title: 'a mismatch without inventing an amount',
      text: `
        버터 1 6,930
        치즈 2 9,000
        합계 15,980`,
      items: `
        버터 = 6930
        치즈 = 9000 x2`,
      paidTotal: 15980,
    },
    {
      title: 'a discount that lost its minus sign',
      text: `
        양송이 2,980 1 2,980
        양송이 600
        치즈 4,500 2 9,000
        합계 11,380`,
      items: `
        양송이 = 2980 -600 ?
        치즈 = 9000 x2`,
      paidTotal: 11380,
    },
    {
      title: 'a misread discount from the row that repeats it',
      text: `
        버터 6,980 1 6,980
        행사일인 -1,300
        치즈 4,500 2 9,000
        합계 15,980
        할인금액 -1,800
        결제금맥 14,180`,
      items: `
        버터 = 6980 -1800 ?
        치즈 = 9000 x2`,
      paidTotal: 14180,
    },
    {
      title: 'a totals block with unreadable labels',
      text: `
        버터 6,980 1 6,980
        치즈 4,500 2 9,000
        목 량 3
        세 물풍 14,527
        가 1,453
        겨 15,980`,
      items: `
        버터 = 6980
        치즈 = 9000 x2`,
      paidTotal: 15980,
    },
    {
      title: 'a misread amount paid when the other totals agree',
      text: `
        버터 6,980 1 6,980
        치즈 4,500 2 9,000
        합계 15,980
        결제금액 75,980
        신용카드 15,980`,
      items: `
        버터 = 6980
        치즈 = 9000 x2`,
      paidTotal: 15980,
    },
    {
      title: 'rows that are merged into one line',
      text: `
        버터 6,980 1 6,980 행사할인 -1,000
        치즈 4,500 2 9,000 생크림 5,200 1 5,200
        합계 20,180 (부가세 1,835)`,
      items: `
        버터 = 6980 -1000
        치즈 = 9000 x2
        생크림 = 5200`,
      paidTotal: 20180,
    },
    {
      title: 'one line per cell',
      text: `
        버터
        6,980
        1
        6,980
        행사할인
        -1,000
        치즈 4,500
        2 9,000
        생크림 5,200 1
        5,200
        합계
        20,180`,
      items: `
        버터 = 6980 -1000
        치즈 = 9000 x2
        생크림 = 5200`,
      paidTotal: 20180,
    },
    {
      title: 'an item whose name is unreadable',
      text: `
        001 멸치
        8800000000011 4,300 1 4,300
        8800000000028 3,000 1 3,000
        합계 7,300`,
      items: `
        멸치 = 4300
        = 3000`,
      paidTotal: 7300,
    },
    {
      title: 'stray marks between and after the columns',
      text: `
        | 01 버터 _ 6,980\` ㅣ 。 6,980 |
        02 치즈 . 4,500. 2. 9,000 려
        합 계 15,980 ]`,
      items: `
        버터 = 6980
        치즈 = 9000 x2`,
      paidTotal: 15980,
    },
    {
      title: 'an amount that is cut off at the right edge',
      text: `
        버터 6,980 1 6,980
        치즈 4,500 2
        생크림 5,200 1 5,200
        합계 21,180`,
      items: `
        버터 = 6980
        치즈 = 9000 x2
        생크림 = 5200`,
      paidTotal: 21180,
    },
    {
      title: 'a last digit that only rounding explains as uncertain',
      text: `
        버터 1 6,986
        치즈 2 9,000
        합계 15,980`,
      items: `
        버터 = 6986 ?
        치즈 = 9000 x2`,
      paidTotal: 15980,
    },
    {
      title: 'a misread that equals the card discount',
      text: `
        버터 6,980 1 1,980
        치즈 3,020 1 3,020
        합계 10,000
        카드할인 -5,000
        결제금액 5,000`,
      items: `
        버터 = 6980 -3490 ?
        치즈 = 3020 -1510`,
      paidTotal: 5000,
    },
  ]);
});
