import { screen } from '@testing-library/react-native';
import { deleteIngredient } from '../../src/services/ingredientService';
import { fixture, t, TODAY, YESTERDAY } from './support/appFixture';
import {
  expectFooterTotal,
  expectNoText,
  expectText,
  getMealLine,
  openMealDetail,
  openMealForm,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressSheetButton,
  typeText,
} from './support/interactions';
import { insertHomeMeal, insertPurchase, readTables } from './support/records';

function expectShare(name, text) {
  expect(getMealLine(name).getByTestId('stepper-value')).toHaveTextContent(
    text,
  );
}

describe('a new home meal', () => {
  it('lists recently used ingredients first and adds them at their last share', async () => {
    const [, porkId, riceId] = await insertPurchase([
      ['tofu', 2500],
      ['pork', 7000],
      ['rice', 4400, 20],
    ]);
    await insertHomeMeal('Stew', [
      [porkId, 35],
      [riceId, 1.5],
    ]);
    await openMealForm('New home meal');
    expect(screen.getAllByRole('checkbox').at(-1)).toHaveTextContent(/tofu/);

    await pressCheckbox('pork');
    await pressCheckbox('rice');

    expectShare('pork', '35%');
    expectShare('rice', '1.5 bowls');
    expectText('2,450 won', getMealLine('pork'));
    expectFooterTotal('2,780 won');
  });

  it('distinguishes ingredients of one name by date and remaining share', async () => {
    const [olderId] = await insertPurchase([['pork', 7000]], {
      purchasedAt: '2026-03-15',
    });
    await insertPurchase([['pork', 9000]]);
    await insertHomeMeal('Stew', [[olderId, 40]]);
    await openMealForm('New home meal');
    expectText(/pork.*Mar 15.*60%/);

    await pressCheckbox(/pork.*Mar 18.*100%/);
    expectFooterTotal('3,600 won');
  });

  it('refuses a chip above what remains, and takes it all with "Use the rest"', async () => {
    const [porkId] = await insertPurchase([['pork', 7000]]);
    await insertHomeMeal('Stew', [[porkId, 65]]);
    await openMealForm('New home meal');
    await pressCheckbox('pork');
    await pressButton('10%');
    await pressButton('50%');
    expectText('Only 35% left');
    expectShare('pork', '10%');

    await pressButton('Use the rest');
    expectNoText('Only 35% left');
    await pressButton('Save');

    expect(await readTables()).toMatchObject({
      meals: [{ total: 4550 }, { total: 2450 }],
      ingredients: [{ remainingPct: 0, status: 'usedUp' }],
    });
  });

  it('refuses a step above what remains', async () => {
    const [porkId] = await insertPurchase([['pork', 7000]]);
    await insertHomeMeal('Stew', [[porkId, 20]]);
    await openMealForm('New home meal');
    await pressCheckbox('pork');
    await pressButton('80%');
    await pressButton(t('common.increase', { label: 'pork' }));

    expectText('Only 80% left');
    expectShare('pork', '80%');
    expectFooterTotal('5,600 won');
  });

  it('steps rice in half bowls up to what remains', async () => {
    await insertPurchase([['rice', 3000, 1.5]]);
    await openMealForm('New home meal');
    await pressCheckbox('rice');
    await pressButton(t('common.increase', { label: 'rice' }));
    await pressButton(t('common.increase', { label: 'rice' }));

    expectText('Only 1.5 bowls left');
    expectShare('rice', '1.5 bowls');
  });

  it('requires an ingredient, reports one without a price, and saves for yesterday', async () => {
    await insertPurchase([['kimchi', 0]]);
    await openMealForm('New home meal');
    await pressButton('Save');
    expectText(t('fieldErrors.ingredientRequired'));

    await pressCheckbox('kimchi');
    expectText(t('meal.unpriced', { count: 1 }));
    await pressRadio(t('common.yesterday'));
    await pressButton('Save');

    expect(screen.getByTestId('meal-card')).toHaveTextContent(/kimchi/);
    expect((await readTables()).meals[0].eatenAt).toMatch(`${YESTERDAY}T12:00`);
  });

  it('adds an ingredient that is not in the fridge without losing the form', async () => {
    await insertPurchase([['pork', 7000]]);
    await openMealForm('New home meal');
    await typeText(t('meal.title'), 'Stew');
    await pressCheckbox('pork');
    await pressButton('50%');
    await typeText(t('search.label'), 'tofu');
    await pressButton(t('picker.addNew'));
    await typeText(t('purchase.amount'), '2000');
    await pressButton('Save');

    await pressButton(t('common.increase', { label: 'tofu' }));
    await pressButton('Save');

    expect((await readTables()).meals).toMatchObject([
      { title: 'Stew', total: 4000 },
    ]);
  });
});

describe('a repeated home meal', () => {
  it('replaces a used-up ingredient with the oldest active one of its name', async () => {
    const [usedUpId] = await insertPurchase([['pork', 7000]]);
    await insertHomeMeal('Stew', [[usedUpId, 100]], YESTERDAY);
    await insertPurchase([['pork', 9000]]);
    const [oldestId] = await insertPurchase([['pork', 8000]], {
      purchasedAt: '2026-03-16',
    });
    await openMealForm('Stew');
    await pressButton('Save');

    const { meals, mealLines } = await readTables();
    expect(meals[1]).toMatchObject({
      title: 'Stew',
      total: 8000,
      eatenAt: expect.stringContaining(TODAY),
    });
    expect(mealLines[1].ingredientId).toBe(oldestId);
  });

  it('flags a shortage and saves only after it is corrected', async () => {
    const [porkId, tofuId] = await insertPurchase([
      ['pork', 7000],
      ['tofu', 2500],
    ]);
    await insertHomeMeal('Stew', [
      [porkId, 60],
      [tofuId, 100],
    ]);
    await openMealDetail('Stew');
    await pressButton(t('meal.logAgain'));
    expectText('Only 40% left', getMealLine('pork'));
    expectText(t('shares.noneLeft'), getMealLine('tofu'));

    await pressButton('Save');
    expectText(t('fieldErrors.shareExceeded'));

    await pressButton(t('common.remove', { name: 'tofu' }));
    await pressButton('Use the rest');
    await pressButton('Save');
    expect((await readTables()).meals).toMatchObject([
      { total: 6700 },
      { total: 2800 },
    ]);
  });
});

describe('a saved home meal', () => {
  let porkId;

  beforeEach(async () => {
    [porkId] = await insertPurchase([['pork', 7000]]);
    await insertHomeMeal('Stew', [[porkId, 20]]);
  });

  it('can be edited up to the remaining share plus its own', async () => {
    await openMealDetail('Stew');
    await pressButton('Edit');
    await pressButton('90%');
    await pressButton('Save');

    expect(screen.getByTestId('bill-total')).toHaveTextContent('6,300 won');
    expect(await readTables()).toMatchObject({
      meals: [{ total: 6300 }],
      ingredients: [{ remainingPct: 10 }],
    });
  });

  it('lets the share of a deleted ingredient be lowered but not raised', async () => {
    await deleteIngredient(fixture.database, porkId);
    await openMealDetail('Stew');
    await pressButton('Edit');
    await pressButton('30%');
    expectText('Only 20% left');

    await pressButton('10%');
    await pressButton('Save');
    expect(await readTables()).toMatchObject({
      meals: [{ total: 700 }],
      ingredients: [{ status: 'deleted' }],
    });
  });

  it('returns its shares when it is deleted', async () => {
    await openMealDetail('Stew');
    await pressButton('Delete');
    await pressSheetButton('Delete');

    expectText(t('meal.empty'));
    expect((await readTables()).ingredients[0].remainingPct).toBe(100);
  });
});
