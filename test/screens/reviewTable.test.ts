import { screen } from '@testing-library/react-native';
import { t, YESTERDAY } from './support/appFixture';
import {
  expectFooterTotal,
  expectNoText,
  expectText,
  getCard,
  getReviewRow,
  measureList,
  openAddPurchase,
  pickImages,
  pressButton,
  pressCheckbox,
  pressSheetButton,
  sendEvent,
  typeText,
} from './support/interactions';
import { createReceipt, insertPurchase, readTables } from './support/records';

const DISCOUNTED_ROWS = [
  '삼겹살 15,800 1 15,800',
  '행사할인 -4,740',
  '두부 2,500 1 2,500',
  '종량제봉투 490 1 490',
  '부가세 45',
  '합계 14,050',
];

async function reviewReceipt(...rows) {
  await openAddPurchase();
  await pickImages(createReceipt(...rows));
  await measureList();
}

function getIncludeToggle(name) {
  return screen.getByRole('checkbox', {
    name: t('purchase.include', { name }),
  });
}

function expectDifference(direction, difference) {
  expectText(t(`totalCheck.${direction}`, { difference, total: '14,050 won' }));
}

describe('a receipt with a discount', () => {
  beforeEach(() => reviewReceipt(...DISCOUNTED_ROWS));

  it('saves the discounted price, and a bag as a line without an ingredient', async () => {
    const row = getReviewRow('삼겹살');
    expect(row.getByLabelText(t('purchase.amount'))).toHaveDisplayValue(
      '15,800',
    );
    expect(row.getByLabelText(t('purchase.discount'))).toHaveDisplayValue(
      '4,740',
    );
    expectText(t('purchase.netAmount', { amount: '11,060 won' }), row);
    expectText(t('totalCheck.match', { total: '14,050 won' }));

    await pressButton('Save');

    expect(getCard('ingredient-card', '삼겹살')).toHaveTextContent(
      /11,060 won/,
    );
    expect(await readTables()).toMatchObject({
      purchases: [
        {
          store: '한빛마트',
          purchasedAt: YESTERDAY,
          source: 'receipt',
          total: 14050,
        },
      ],
      purchaseLines: [{ amount: 11060 }, { amount: 2500 }, { amount: 490 }],
      ingredients: [{ name: '삼겹살' }, { name: '두부' }],
    });
  });

  it('applies an edited and a cleared discount, and saves despite the mismatch', async () => {
    await typeText(t('purchase.discount'), '5,000');
    expectText(t('purchase.netAmount', { amount: '10,800 won' }));
    expectDifference('under', '260 won');

    await typeText(t('purchase.discount'), '');
    expectFooterTotal('18,790 won');
    expectDifference('over', '4,740 won');

    await pressButton('Save');
    expect((await readTables()).ingredients[0].price).toBe(15800);
  });

  it('refuses a discount greater than the amount', async () => {
    await typeText(t('purchase.amount'), '4,000', getReviewRow('삼겹살'));
    await pressButton('Save');

    expectText(t('fieldErrors.discountTooLarge'), getReviewRow('삼겹살'));
    expect((await readTables()).purchases).toEqual([]);
  });

  it('lets total and VAT rows be ticked, but not a discount row', async () => {
    for (const name of ['행사할인', '부가세', '합계']) {
      expect(getIncludeToggle(name)).not.toBeChecked();
      await pressCheckbox(t('purchase.include', { name }));
    }

    expect(getIncludeToggle('행사할인')).not.toBeChecked();
    expect(getIncludeToggle('부가세')).toBeChecked();
    expect(getIncludeToggle('합계')).toBeChecked();
    expectFooterTotal('28,145 won');
  });

  it('omits unticked and removed rows, and keeps "not food" in the total', async () => {
    await pressCheckbox(t('purchase.include', { name: '삼겹살' }));
    await pressButton(t('common.remove', { name: '종량제봉투' }));
    await pressCheckbox(t('purchase.notFood'), getReviewRow('두부'));
    expectDifference('under', '11,550 won');

    await pressButton('Save');
    expect(await readTables()).toMatchObject({
      purchases: [{ total: 2500 }],
      purchaseLines: [{ name: '두부' }],
      ingredients: [],
    });
  });
});

describe('the printed total', () => {
  it('matches when it was rounded down to 10 won', async () => {
    await reviewReceipt('두부 7,798 1 7,798', '합계 7,790');

    expectText(t('totalCheck.match', { total: '7,790 won' }));
    expectFooterTotal('7,798 won');
  });

  it('marks a repaired amount until it is edited', async () => {
    await reviewReceipt(
      '두부 2,500 1 2,500',
      '양파 3,000 1 8,000',
      '합계 5,500',
    );
    expectText(t('purchase.uncertain'), getReviewRow('양파'));

    await typeText(t('purchase.amount'), '3,100', getReviewRow('양파'));
    expectNoText(t('purchase.uncertain'));
  });
});

describe('rice', () => {
  const getBowlField = () => screen.getByLabelText(t('rice.bowlsPerUnit'));

  it('derives editable bowls from the weight and shows the price of one', async () => {
    await reviewReceipt('이천쌀 10kg 34,900 1 34,900', '쌀떡 3,000 1 3,000');
    expect(
      getReviewRow('쌀떡').getByRole('checkbox', { name: t('rice.chip') }),
    ).not.toBeChecked();
    expect(getBowlField()).toHaveDisplayValue('100');
    expectText(t('rice.bowlPrice', { amount: '349 won' }));
    expectNoText(t('rice.fallback'));

    await typeText(t('rice.bowlsPerUnit'), '50');
    expectText(t('rice.bowlPrice', { amount: '698 won' }));

    await pressButton('Save');
    expect(getCard('ingredient-card', '이천쌀 10kg')).toHaveTextContent(
      /50 bowls/,
    );
  });

  it('flags the fallback of 10 bowls until it is edited', async () => {
    await reviewReceipt('쌀 20,000 1 20,000', '합계 20,000');
    expect(getBowlField()).toHaveDisplayValue('10');
    expectText(t('rice.fallback'));

    await typeText(t('rice.bowlsPerUnit'), '40');
    expectNoText(t('rice.fallback'));
  });

  it('offers the pack count of instant rice in one tap', async () => {
    await reviewReceipt('햇반 210g*24 24,000 1 24,000', '합계 24,000');
    await pressButton(t('rice.suggestion', { share: '24 bowls' }));
    await pressButton('Save');

    expect((await readTables()).ingredients).toMatchObject([
      { bowlsPerUnit: 24, remainingBowls: 24 },
    ]);
  });

  it('shortens a name to 40 characters after reading its weight', async () => {
    const name =
      '경기도 이천에서 농부가 정성으로 키워 올해 가을에 수확하고 당일 도정한 특등급 이천쌀 10kg';
    const expectedName = name.slice(0, 40).trim();
    await reviewReceipt(`${name} 34,900 1 34,900`, '합계 34,900');
    expect(screen.getByLabelText(t('purchase.itemName'))).toHaveDisplayValue(
      expectedName,
    );

    await pressButton('Save');
    expect((await readTables()).ingredients).toMatchObject([
      { name: expectedName, bowlsPerUnit: 100 },
    ]);
  });
});

describe('the purchase date', () => {
  it('asks before saving the date and total of an existing purchase', async () => {
    await insertPurchase([['milk', 2500]], { purchasedAt: YESTERDAY });
    await reviewReceipt('두부 2,500 1 2,500', '합계 2,500');

    await pressButton('Save');
    expectText(t('purchase.duplicateTitle'));
    await pressSheetButton(t('common.cancel'));
    expect((await readTables()).purchases).toHaveLength(1);

    await pressButton('Save');
    await pressSheetButton(t('purchase.saveAnyway'));
    expect((await readTables()).purchases).toHaveLength(2);
  });

  it('sets the spending month and the age of the ingredients', async () => {
    await reviewReceipt('두부 2,500 1 2,500', '합계 2,500');
    await sendEvent(
      screen.getByTestId('date-picker'),
      'change',
      new Date(2026, 1, 27),
    );
    expectText(t('purchase.earlierMonth', { month: 'February 2026' }));

    await pressButton('Save');
    expectText('past its typical storage time');
    expect((await readTables()).purchases[0].purchasedAt).toBe('2026-02-27');
  });
});
