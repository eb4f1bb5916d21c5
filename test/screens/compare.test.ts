import { screen, within } from '@testing-library/react-native';
import { renderApp, t } from './support/appFixture';
import {
  expectText,
  getButton,
  openTab,
  pressButton,
  pressRadio,
  pressSheetButton,
} from './support/interactions';
import {
  insertHomeMeal,
  insertOutsideMeal,
  insertPurchase,
} from './support/records';

const EMPTY_SIDE_MESSAGE =
  'Log at least one home and one outside meal to compare.';

function getSection(name) {
  return within(screen.getByTestId(`${name}-card`));
}

async function openCompare() {
  await renderApp();
  await openTab('Compare');
}

beforeEach(async () => {
  const [beefId] = await insertPurchase([['beef', 20000]]);
  await insertHomeMeal('Steak', [[beefId, 50]]);
});

it('says by how much eating out was cheaper', async () => {
  await insertOutsideMeal('out', 'Noodles', 7500);
  await openCompare();

  expectText('Eating out was cheaper by 2,500 won');
});

it('shows the other side and grocery spending when one side is empty', async () => {
  await openCompare();

  expectText(EMPTY_SIDE_MESSAGE);
  expectText('10,000 won', getSection('home'));
  expectText('20,000 won', getSection('grocery'));
});

it('opens the meals behind each figure', async () => {
  const [kimchiId] = await insertPurchase([['kimchi', 0]]);
  await insertHomeMeal('Stew', [[kimchiId, 20]]);
  await insertOutsideMeal('out', 'Noodles', 9000);
  await insertOutsideMeal('delivery', 'Chicken', 23001);
  await insertOutsideMeal('delivery', 'Pizza', 30000, '2026-02-28');
  await openCompare();
  expectText('11,000 won', getSection('saving'));

  for (const [label, expectedTitles] of [
    [t('compare.averageOf.home'), ['Steak', 'Stew']],
    [t('mealGroups.outside'), ['Noodles', 'Chicken']],
    ['23,001 won', ['Chicken']],
    [t('compare.unpriced', { count: 1 }), ['Stew']],
  ]) {
    await pressButton(label);
    expect(screen.getAllByTestId('meal-card')).toHaveLength(
      expectedTitles.length,
    );
    expectedTitles.forEach(title => expectText(title));
    await pressButton(t('common.back'));
  }
});

it('selects a month from the trend, whose bars state their averages', async () => {
  await insertOutsideMeal('delivery', 'Pizza', 30000, '2026-01-31');
  await openCompare();
  await pressRadio(/January 2026.*30,000 won/);

  expect(screen.getByTestId('selected-month')).toHaveTextContent(
    /January 2026/,
  );
  expect(screen.getByTestId('outside-card')).toHaveTextContent(/30,000 won/);
  const bars = screen.getAllByRole('radio');
  expect(bars).toHaveLength(6);
  expect(bars[3]).toBeChecked();
  expect(bars[5]).toHaveAccessibleName(/March 2026.*10,000 won/);
});

it('picks a month of an earlier year, but no future month', async () => {
  await insertOutsideMeal('out', 'Noodles', 8000, '2025-06-01');
  await openCompare();
  expect(getButton(t('compare.nextMonth'))).toBeDisabled();

  await pressButton('March 2026');
  await pressSheetButton(t('compare.previousYear'));
  await pressSheetButton('Jun');

  expect(screen.getByTestId('outside-card')).toHaveTextContent(/8,000 won/);
  expect(screen.getByRole('radio', { name: /June 2025/ })).toBeChecked();
});
