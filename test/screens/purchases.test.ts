import { screen, within } from '@testing-library/react-native';
import { renderApp, t } from './support/appFixture';
import {
  expectFooterTotal,
  expectNoText,
  expectText,
  getCard,
  getFocusedLabel,
  openAddPurchase,
  openTab,
  pressButton,
  pressSheetButton,
  sendEvent,
  typeText,
} from './support/interactions';
import { insertHomeMeal, insertPurchase, readTables } from './support/records';

describe('manual entry', () => {
  const nameLabel = t('purchase.itemName');
  const amountLabel = t('purchase.amount');

  async function openManualEntry() {
    await openAddPurchase();
    await pressButton('Manual');
  }

  it('saves a trimmed name alone as an ingredient without a price', async () => {
    await openManualEntry();
    await typeText(nameLabel, '  kimchi ');
    await pressButton('Save');

    expect(getCard('ingredient-card', 'kimchi')).toHaveTextContent(/no price/);
    expect((await readTables()).ingredients).toMatchObject([
      { name: 'kimchi', price: 0 },
    ]);
  });

  it('moves to the amount on Enter, then adds a row, and saves no blank row', async () => {
    await openManualEntry();
    await typeText(nameLabel, 'pork');
    await sendEvent(screen.getByLabelText(nameLabel), 'submitEditing');
    expect(getFocusedLabel()).toBe(amountLabel);

    await typeText(amountLabel, '7000');
    await sendEvent(screen.getByLabelText(amountLabel), 'submitEditing');
    expect(screen.getAllByLabelText(nameLabel)[1]).toHaveProp(
      'autoFocus',
      true,
    );

    await pressButton('Save');
    expect((await readTables()).purchaseLines).toMatchObject([
      { name: 'pork', amount: 7000 },
    ]);
  });

  it('suggests matching recent names with their last price', async () => {
    await insertPurchase([['삼겹살', 9000]]);
    await insertPurchase([
      ['삼겹살', 11000],
      ['두부', 2500],
    ]);
    await openManualEntry();
    await typeText(nameLabel, 'ㅅㄱ');
    expectNoText(/두부/);

    await pressButton('삼겹살 11,000 won');
    expect(screen.getByLabelText(nameLabel)).toHaveDisplayValue('삼겹살');
    expectFooterTotal('11,000 won');
  });

  it('accepts each notation of 7,000 won', async () => {
    await openManualEntry();
    for (const text of [
      '7000',
      '7.000',
      '7 000',
      '₩7,000',
      '7,000원',
      '７０００',
    ]) {
      await typeText(amountLabel, text);
      expect(screen.getByLabelText(amountLabel)).toHaveDisplayValue(text);
      expectFooterTotal('7,000 won');
    }

    await sendEvent(screen.getByLabelText(amountLabel), 'blur');
    expect(screen.getByLabelText(amountLabel)).toHaveDisplayValue('7,000');
  });

  it('names the cause of each invalid amount', async () => {
    await openManualEntry();
    await typeText(nameLabel, 'pork');
    for (const [text, error] of [
      ['7.5', 'amountNotInteger'],
      ['1e3', 'amountNotNumber'],
      ['-1', 'amountNegative'],
      ['abc', 'amountNotNumber'],
      ['10000001', 'amountTooLarge'],
    ]) {
      await typeText(amountLabel, text);
      await pressButton('Save');
      expectText(t(`fieldErrors.${error}`));
    }
    expect((await readTables()).purchases).toEqual([]);
  });

  it('refuses an empty table, a blank name and a name of 41 characters', async () => {
    await openManualEntry();
    await pressButton('Save');
    expectText(t('purchase.noRows'));

    await typeText(amountLabel, '7000');
    await pressButton('Save');
    expectText(t('fieldErrors.nameRequired'));

    await typeText(nameLabel, '가'.repeat(41));
    await pressButton('Save');
    expectText(t('fieldErrors.nameTooLong'));

    await typeText(nameLabel, '가'.repeat(40));
    await pressButton('Save');
    expect((await readTables()).ingredients).toMatchObject([
      { name: '가'.repeat(40) },
    ]);
  });
});

describe('saved purchases', () => {
  const readIngredientStatuses = async () =>
    (await readTables()).ingredients.map(({ name, status }) => [name, status]);

  beforeEach(async () => {
    const [porkId] = await insertPurchase(
      [
        ['pork', 7000],
        ['tofu', 2500],
      ],
      { store: 'Hanbit Mart' },
    );
    await insertPurchase([['milk', 2800]], {
      store: 'Corner shop',
      purchasedAt: '2026-02-28',
    });
    await insertHomeMeal('Stew', [[porkId, 20]]);
    await renderApp();
    await openTab('Compare');
    await pressButton(t('compare.groceries'));
  });

  it("lists the month's purchases and opens their lines", async () => {
    expect(screen.getByTestId('purchase-card')).toHaveTextContent(
      /Hanbit Mart.*9,500 won/,
    );

    await pressButton('Hanbit Mart');
    expectText(
      '2,500 won',
      within(screen.getByRole('button', { name: 'tofu' })),
    );
    expect(screen.getByTestId('bill-total')).toHaveTextContent('9,500 won');
  });

  it.each([
    ['purchase.deleteWithIngredients', 'deleted'],
    ['purchase.deleteOnly', 'active'],
  ])(
    'leaves the unused ingredient, after %s, as %s',
    async (choice, expectedStatus) => {
      await pressButton('Hanbit Mart');
      await pressButton('Delete');
      expectText(t('purchase.deleteUnusedMessage', { count: 1 }));
      await pressSheetButton(t(choice));

      expectText(t('purchase.emptyMonth'));
      expect(await readIngredientStatuses()).toEqual([
        ['pork', 'active'],
        ['tofu', expectedStatus],
        ['milk', 'active'],
      ]);
    },
  );

  it('deletes nothing when the question is cancelled', async () => {
    const expectedTables = await readTables();
    await pressButton('Hanbit Mart');
    await pressButton('Delete');
    await pressSheetButton(t('common.cancel'));

    expect(await readTables()).toEqual(expectedTables);
  });
});
