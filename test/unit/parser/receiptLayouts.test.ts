import { testLayouts } from './describeRows';

describe('item rows', () => {
  testLayouts([
    {
      title: 'one row per item, with row numbers and tax marks',
      text: `
        노브랜드 한빛점 (031)000-0000
        000-00-00000
        경기도 한빛시 가람구 새터로 120
        영수증 미지참시 교환/환불 불가
        [구 매]2026-03-14 11:02 POS:1001-2002
        상 품 명 단 가 수량 금 액
        01* 흙쪽파 2,980 1 2,980
        02 감자전분 350g 1 1,480 2 2,960
        03*2배사과식초( 2,100 1 2,100
        04무 1,500 1 1,500
        05 3겹화장지30롤 12,900 1 12,900
        총 품목 수량 5
        (*)면 세 물 품 5,080
        과 세 물 품 15,782
        부 가 세 1,578
        합 계 22,440
        결 제 대 상 금 액 22,440
        카드결제(IC) 일시불 / 22,440
        금회발생포인트 22
        누계(가용)포인트 5,637( 5,615)`,
      items: `
        흙쪽파 = 2980
        감자전분 350g 1 = 2960 x2
        2배사과식초( = 2100
        무 = 1500
        nonFood: 3겹화장지30롤 = 12900`,
      source: 'receipt',
      store: '노브랜드 한빛점',
      date: '2026-03-14',
      paidTotal: 22440,
    },
    {
      title: 'a name row above a code row',
      text: `
        (주)새터식자재마트
        사업자번호:000-00-00000
        판매일:26-05-09 17:40,토요일 계산대:003
        NO. 상품명 단가 수량 금액
        001 쌀 4kg
        8800000000011 15,900 2 31,800 #
        002 참치액-바다 500
        8800000000028 6,500 1 6,500*
        003 정육코너행사상품
        $*200417 9,900 1 9,900
        004 종량제봉투 20L
        22000015 490 1 490 #
        (#)면세물품: 42,190
        합 계: 48,690
        현금지불: 50,000
        거스름돈: 1,310`,
      items: `
        쌀 4kg = 31800 x2
        참치액-바다 500 = 6500
        정육코너행사상품 = 9900
        nonFood: 종량제봉투 20L = 490`,
      store: '새터식자재마트',
      date: '2026-05-09',
      paidTotal: 48690,
    },
    {
      title: 'point marks and bracketed list prices',
      text: `
        가람농협 하나로마트
        2026-02-01 10:15:00 0001-00012
        상품(코드) 단가 수량 금액
        001 P저지방우유 1L [2,950]
        *8800000000035 2,450 2 4,900
        002 Pⓔ탄산수 .
        8800000000042 800 1 800
        003 P파 .
        *230011 1,900 1 1,900
        판 매 총 액: 7,600
        >> 받 을 금 액: 7,600
        신 용 액: 7,600
        잔 여 포 인 트: 12,000`,
      items: `
        저지방우유 1L = 4900 x2
        탄산수 = 800
        파 = 1900`,
      store: '가람농협 하나로마트',
      paidTotal: 7600,
    },
    {
      title: 'weighed goods over four rows',
      text: `
        상품코드 단 가 수량 금 액
        001 한우 국거리 (냉장)
        01011 20020 00000 30303 00031 40404
        00155 120
        *[중량] 310g 15,510 1 15,510
        002 참외
        *01022 00101 12000 50505 00000 100
        6,990 1 6,990
        합 계 22,500`,
      items: `
        한우 국거리 (냉장) = 15510
        참외 = 6990`,
      paidTotal: 22500,
    },
    {
      title: 'the quantity before the unit price, with coupon blocks',
      text: `
        판매
        냉동블루베리
        500101 2x 14,990 29,980 T
        CPN
        냉동블루베리
        20202 2x 3,000 6,000-T
        호주산양갈비
        500202 1x 42,310 42,310
        *L00000000000001
        상품수 소계 : 3
        ORGANIC EGGS
        500303 1 8,490 8,490
        *** CPN
        EGGS IRC
        3030 1 1,000 - 1,000 T
        면세 49,800
        **** 합계 (VAT 포함) 73,780
        카드 73,780
        쿠폰합계 3 7,000`,
      items: `
        냉동블루베리 = 29980 -6000 x2
        호주산양갈비 = 42310
        ORGANIC EGGS = 8490 -1000`,
      paidTotal: 73780,
    },
    {
      title: 'an e-receipt with the code below the numbers',
      text: `
        모바일 영수증
        순번 상품명 수량 금액
        001 모닝빵(10입) 1 4,490원
        2000000000015
        [쿠폰할인] - 900원
        002 현미칩 2 5,980원
        P 2000000000022`,
      items: `
        모닝빵(10입) = 4490 -900
        현미칩 = 5980 x2`,
      paidTotal: null,
    },
    {
      title: 'an e-receipt with the total above the items',
      text: `
        전자영수증
        한빛마트 가람점
        2026.07.02 19:11
        결제금액 8,400원
        상품명 수량 금액
        부추 1 2,400원
        어묵 2 6,000원`,
      items: `
        부추 = 2400
        어묵 = 6000 x2`,
      store: '한빛마트 가람점',
      paidTotal: 8400,
    },
    {
      title: 'a convenience store receipt with gifts and a carrier discount',
      text: `
        GS25 가람역점 0200000000
        2026/08/21 NO:12345
        참치마요삼각 2 2,400
        제로콜라500 1 2,200
        제로콜라500 1 증정
        비타500 1 1,100
        합계수량/금액 5 5,700
        과세매출 5,182
        부가세 518
        합 계 5,700
        통신사할인 -570
        신용카드 5,130`,
      items: `
        참치마요삼각 = 2400 -240 x2
        제로콜라500 = 2200 -220
        제로콜라500 = 0
        비타500 = 1100 -110`,
      store: 'GS25 가람역점',
      date: '2026-08-21',
      paidTotal: 5130,
    },
    {
      title: 'promotion tags and a price inside a name',
      text: `
        상 품 명 수량 금 액
        녹차파인트474 행사
        8800000000059 1 5,900
        공병 보증금 100원
        *1100000000017 2 200
        봉투보증금액 200
        합계 ₩6,100`,
      items: `
        녹차파인트474 = 5900
        nonFood: 공병 보증금 100원 = 200 x2`,
      paidTotal: 6100,
    },
    {
      title: "a butcher's weights and prices per 100 g or kg",
      text: `
        상호: 가람정육점 대표: 아무개
        거래일시: 260103 14:20
        품명 단가 중량 금액
        목살 2,480 612g 15,170
        이력번호 L00000000000002
        한우양지 59,000 0.305 17,990
        앞다리 12,000 1.250 15,000
        사골 9,000 2.5kg 22,500
        합계금액 70,660`,
      items: `
        목살 = 15170
        한우양지 = 17990
        앞다리 = 15000
        사골 = 22500`,
      store: '가람정육점',
      date: '2026-01-03',
      paidTotal: 70660,
    },
    {
      title: 'a discount column',
      text: `
        상품명 단가 수량 할인 금액
        시금치 2,500 2 500 4,500
        달걀 30구 7,900 1 0 7,900
        청국장 3,000 1 -300 2,700
        합계 15,100`,
      items: `
        시금치 = 4500 x2
        달걀 30구 = 7900
        청국장 = 2700`,
      paidTotal: 15100,
    },
    {
      title: 'a long name that pushes its numbers to the next row',
      text: `
        상품명 단가 수량 금액
        1. 도토리묵 2,300 1 2,300
        2. 국산 들기름으로 구운 재래김 16봉
        7,980 1 7,980
        3. 배 3,000 3 9,000
        합계 19,280`,
      items: `
        도토리묵 = 2300
        국산 들기름으로 구운 재래김 16봉 = 7980
        배 = 9000 x3`,
      paidTotal: 19280,
    },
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
  ]);
});
