import { screen, within } from '@testing-library/react-native';
import { renderApp, resumeApp, t } from './support/appFixture';
import {
  expectNoText,
  expectText,
  getButton,
  getCard,
  openIngredient,
  openTab,
  pressButton,
  pressRadio,
  pressSheetButton,
  setSwitch,
  typeText,
} from './support/interactions';
import { insertHomeMeal, insertPurchase, readTables } from './support/records';

const EMPTY_MESSAGE = 'Your fridge is empty — scan a receipt or add an item.';

function getIngredientCard(name) {
  return within(getCard('ingredient-card', name));
}

function expectRemainingShare(name, share) {
  expectText(t('shares.remaining', { share }), getIngredientCard(name));
}

describe('Fridge', () => {
  beforeEach(async () => {
    await insertPurchase([
      ['삼겹살', 7000],
      ['쌀', 4400, 20],
      ['할머니 선물', 0],
    ]);
    await renderApp();
  });

  it('shows what remains, the price and the freshness hint', () => {
    expectRemainingShare('삼겹살', '100%');
    expectRemainingShare('쌀', '20 bowls');
    expectText('7,000 won', getIngredientCard('삼겹살'));
    expectText(
      'typically good for about 3 more days',
      getIngredientCard('삼겹살'),
    );
    expectText(t('freshness.none'), getIngredientCard('할머니 선물'));
  });

  it('updates the hint when the app resumes on a later day', async () => {
    jest.setSystemTime(new Date('2026-03-21T09:00:00'));
    await resumeApp();

    expectText('past its typical storage time', getIngredientCard('삼겹살'));
  });

  it('searches by initials and by half-composed syllables', async () => {
    for (const searchText of ['ㅅㄱㅅ', '삼ㄱ', '삼겨', '삼겺']) {
      await typeText(t('search.label'), searchText);
      expect(screen.getByTestId('ingredient-card')).toHaveTextContent(/삼겹살/);
    }

    await typeText(t('search.label'), '우유');
    expectText(t('search.noMatch', { searchText: '우유' }));

    await pressButton(t('search.clear'));
    expect(screen.getAllByTestId('ingredient-card')).toHaveLength(3);
  });
});

describe('Ingredient edit', () => {
  it('says how many meals a price correction changes, and updates open tabs', async () => {
    const [porkId] = await insertPurchase([['pork', 70000]]);
    for (const title of ['Stew', 'Curry', 'Stir-fry']) {
      await insertHomeMeal(title, [[porkId, 20]]);
    }
    await renderApp();
    await openTab('Meals');
    await openTab('Compare');
    await openTab('Fridge');
    await pressButton('pork');
    const notice = t('ingredient.changedMeals', { count: 3 });
    expectNoText(notice);

    await typeText(t('ingredient.price'), '7000');
    expectText(notice);
    await pressButton('Save');

    await openTab('Meals');
    expect(screen.getAllByText('1,400 won')).toHaveLength(3);
    await openTab('Compare');
    expectText('7,000 won', within(screen.getByTestId('grocery-card')));
  });

  it('locks the rice toggle of used rice and corrects its bowls', async () => {
    const [riceId] = await insertPurchase([['rice', 34900, 10]]);
    await insertHomeMeal('Dinner', [[riceId, 6]]);
    await openIngredient('rice');
    expect(screen.getByLabelText(t('rice.toggle'))).toHaveProp(
      'disabled',
      true,
    );
    expectText(t('rice.locked', { count: 1 }));

    await typeText(t('rice.bowlsPerUnit'), '5');
    await pressButton('Save');
    expectText(t('fieldErrors.bowlsBelowEaten'));

    await typeText(t('rice.bowlsPerUnit'), '100');
    expect(screen.getByLabelText(t('rice.remainingBowls'))).toHaveDisplayValue(
      '94',
    );
    await pressButton('Save');

    expectRemainingShare('rice', '94 bowls');
    expect((await readTables()).meals).toMatchObject([{ total: 2094 }]);
  });

  it('converts an unused ingredient to rice by the weight in its name', async () => {
    await insertPurchase([['barley 2kg', 9000]]);
    await openIngredient('barley 2kg');
    await setSwitch(t('rice.toggle'), true);
    await pressButton('Save');

    expectRemainingShare('barley 2kg', '20 bowls');
  });

  it('saves the name, the remaining share and the storage kind', async () => {
    await insertPurchase([['prok', 7000]]);
    await openIngredient('prok');
    await typeText(t('ingredient.name'), 'pork');
    await pressButton(
      t('common.decrease', { label: t('ingredient.remaining') }),
    );
    await pressRadio(t('storage.freezer'));
    await pressButton('Save');

    expectRemainingShare('pork', '95%');
    expect((await readTables()).ingredients[0].storage).toBe('freezer');
  });

  it('moves an ingredient to Used up, and reactivates it from there', async () => {
    await insertPurchase([['pork', 7000]]);
    await openIngredient('pork');
    await pressButton('Mark used up');
    expectText(EMPTY_MESSAGE);
    expect(getButton('Used up')).toBeCollapsed();
    expectNoText('pork');

    await pressButton('Used up');
    await pressButton('pork');
    await pressButton(
      t('common.increase', { label: t('ingredient.remaining') }),
    );
    await pressButton('Save');

    expectRemainingShare('pork', '5%');
    expectNoText('Used up');
  });

  it('deletes after a confirmation, leaving meals and spending unchanged', async () => {
    const [porkId] = await insertPurchase([['pork', 7000]]);
    await insertHomeMeal('Stew', [[porkId, 20]]);
    await openIngredient('pork');
    await typeText(t('ingredient.price'), '1');
    await pressButton('Delete');
    await pressSheetButton('Delete');

    expectText(EMPTY_MESSAGE);
    expect(await readTables()).toMatchObject({
      purchases: [{ total: 7000 }],
      ingredients: [{ status: 'deleted' }],
      mealLines: [{ nameSnapshot: 'pork', cost: 1400 }],
    });
  });
});
