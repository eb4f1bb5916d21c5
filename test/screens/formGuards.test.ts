import { fireEvent, screen } from '@testing-library/react-native';
import { fixture, flushUpdates, t } from './support/appFixture';
import {
  expectNoText,
  expectText,
  getButton,
  openAddPurchase,
  openIngredient,
  openMealDetail,
  openMealForm,
  pressButton,
  pressCheckbox,
  pressSheetButton,
  sendEvent,
  typeText,
} from './support/interactions';
import {
  insertOutsideMeal,
  insertPurchase,
  readTables,
} from './support/records';

const SAVE_FAILURE_MESSAGE = "Couldn't save, try again";
const TYPED_NAME = '김치찌개';

const FORMS = [
  {
    formName: 'Add purchase',
    async openForm() {
      await openAddPurchase();
      await pressButton('Manual');
    },
    label: t('purchase.itemName'),
    expectedTables: { ingredients: [{ name: 'pork' }, { name: TYPED_NAME }] },
  },
  {
    formName: 'Ingredient edit',
    openForm: () => openIngredient('pork'),
    label: t('ingredient.name'),
    expectedTables: { ingredients: [{ name: TYPED_NAME }] },
  },
  {
    formName: 'New home meal',
    openForm: () => openMealForm('New home meal'),
    fillRequiredFields: () => pressCheckbox('pork'),
    label: t('meal.title'),
    expectedTables: {
      meals: [{ title: TYPED_NAME }],
      mealLines: [{ nameSnapshot: 'pork' }],
    },
  },
  {
    formName: 'New meal out',
    openForm: () => openMealForm('New meal out'),
    fillRequiredFields: () => typeText(t('meal.paid'), '9000'),
    label: t('meal.restaurant'),
    expectedTables: { meals: [{ title: TYPED_NAME, paid: 9000 }] },
  },
];

beforeEach(() => insertPurchase([['pork', 7000]]));

describe.each(FORMS)(
  '$formName',
  ({ openForm, fillRequiredFields, label, expectedTables }) => {
    async function fillForm() {
      await openForm();
      await fillRequiredFields?.();
      await typeText(label, TYPED_NAME);
    }

    function expectFormClosed() {
      expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
      expectNoText(t('discard.title'));
    }

    it('writes once on a double tap', async () => {
      await fillForm();
      const transaction = jest.spyOn(fixture.database, 'transaction');
      const saveButton = getButton('Save');
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
      await flushUpdates();

      expect(transaction).toHaveBeenCalledTimes(1);
      expect(await readTables()).toMatchObject(expectedTables);
      expectFormClosed();
    });

    it('keeps the input after a failed write and succeeds on retry', async () => {
      const initialTables = await readTables();
      await fillForm();
      fixture.database.failStatement(0);
      await pressButton('Save');
      expectText(SAVE_FAILURE_MESSAGE);
      expect(screen.getByLabelText(label)).toHaveDisplayValue(TYPED_NAME);
      expect(await readTables()).toEqual(initialTables);

      await pressButton('Save');
      expect(await readTables()).toMatchObject(expectedTables);
      expectFormClosed();
    });

    it('asks before discarding changes', async () => {
      const initialTables = await readTables();
      await fillForm();
      await pressButton(t('common.back'));
      await pressSheetButton(t('discard.cancel'));
      expect(screen.getByLabelText(label)).toHaveDisplayValue(TYPED_NAME);

      await pressButton(t('common.back'));
      await pressSheetButton(t('discard.confirm'));
      expectFormClosed();
      expect(await readTables()).toEqual(initialTables);
    });

    it('closes without a question when nothing changed', async () => {
      await openForm();
      await pressButton(t('common.back'));

      expectFormClosed();
    });
  },
);

it('asks before discarding changes on the iOS back gesture', async () => {
  await openIngredient('pork');
  await typeText(t('ingredient.name'), TYPED_NAME);
  const nativeScreen = screen.root.find(
    node => node.type === 'RNSScreen' && node.props.preventNativeDismiss,
  );
  await sendEvent(nativeScreen, 'nativeDismissCancelled', {
    nativeEvent: { dismissCount: 1 },
  });
  await pressSheetButton(t('discard.confirm'));

  expect(screen.getByTestId('ingredient-card')).toHaveTextContent(/pork/);
});

it('keeps a meal whose deletion fails, and deletes it on retry', async () => {
  await insertOutsideMeal('out', 'Noodles', 9000);
  await openMealDetail('Noodles');
  fixture.database.failStatement(0);
  await pressButton('Delete');
  await pressSheetButton('Delete');
  expectText(SAVE_FAILURE_MESSAGE);

  await pressButton('Delete');
  await pressSheetButton('Delete');
  expect((await readTables()).meals).toEqual([]);
});
