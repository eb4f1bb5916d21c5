import { screen } from '@testing-library/react-native';
import { t, YESTERDAY } from './support/appFixture';
import {
  expectNoText,
  expectText,
  openMealDetail,
  openMealForm,
  pressButton,
  pressRadio,
  pressSheetButton,
  sendEvent,
  typeText,
} from './support/interactions';
import { insertOutsideMeal, readTables } from './support/records';

it('requires an amount but no title, and saves for yesterday', async () => {
  await openMealForm('New meal out');
  await pressButton('Save');
  expectText(t('fieldErrors.amountRequired'));

  await typeText(t('meal.paid'), '9,000원');
  await pressRadio(t('common.yesterday'));
  await pressButton('Save');

  expectText(t('meal.saved', { amount: '9,000 won' }));
  expect((await readTables()).meals).toMatchObject([
    {
      kind: 'out',
      title: null,
      total: 9000,
      eatenAt: expect.stringContaining(YESTERDAY),
    },
  ]);
});

it('suggests matching restaurants with their last amount and kind', async () => {
  await insertOutsideMeal('out', '교촌치킨', 20000, '2026-03-01');
  await insertOutsideMeal('delivery', '교촌치킨', 23000, '2026-03-10');
  await insertOutsideMeal('out', '명동칼국수', 9000, '2026-03-11');
  await openMealForm('New meal out');
  await typeText(t('meal.restaurant'), 'ㄱㅊ');
  expectNoText(/명동칼국수/);

  await pressButton('교촌치킨 23,000 won');
  await pressButton('Save');

  expect((await readTables()).meals[3]).toMatchObject({
    kind: 'delivery',
    title: '교촌치킨',
    paid: 23000,
  });
});

it('edits the kind, amount and time of a saved meal, then deletes it', async () => {
  await insertOutsideMeal('out', 'Noodles', 9000);
  await openMealDetail('Noodles');
  await pressButton('Edit');
  await pressRadio('Delivery');
  await typeText(t('meal.paid'), '12000');
  await sendEvent(
    screen.getByTestId('date-picker'),
    'change',
    new Date(2026, 0, 31, 23, 30),
  );
  await pressButton('Save');

  expect(screen.getByTestId('bill-total')).toHaveTextContent('12,000 won');
  expect((await readTables()).meals).toMatchObject([
    { kind: 'delivery', eatenAt: expect.stringContaining('2026-01-31T23:30') },
  ]);

  await pressButton('Delete');
  await pressSheetButton('Delete');
  expectText(t('meal.empty'));
});
