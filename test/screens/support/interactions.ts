import { fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { fixture, flushUpdates, renderApp, t } from './appFixture';

export function getButton(name, scope = screen) {
  return scope.getByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name, scope) {
  return pressElement(getButton(name, scope));
}

export function pressCheckbox(name, scope = screen) {
  return pressElement(scope.getByRole('checkbox', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

/** Presses a button of the open bottom sheet, whose label the screen below may repeat. */
export function pressSheetButton(name) {
  return pressButton(name, within(screen.UNSAFE_getByType('Modal')));
}

export async function typeText(label, text, scope = screen) {
  fireEvent.changeText(scope.getByLabelText(label), text);
  await flushUpdates();
}

export async function sendEvent(element, eventName, ...params) {
  fireEvent(element, eventName, ...params);
  await flushUpdates();
}

export function setSwitch(label, value) {
  return sendEvent(screen.getByLabelText(label), 'valueChange', value);
}

/** The tab bar is last in the tree, after any heading with the same text. */
export function openTab(label) {
  return pressElement(screen.getAllByText(label).at(-1));
}

/** Returns the label of the field on which `focus()` was last called. */
export function getFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

/** Returns the only element with `testID` that shows `text`, as a label or a field value. */
export function getCard(testID, text) {
  const cards = screen
    .getAllByTestId(testID)
    .filter(
      card =>
        within(card).queryAllByText(text).length > 0 ||
        within(card).queryAllByDisplayValue(text).length > 0,
    );
  if (cards.length !== 1) {
    throw new Error(
      `matchCount=${cards.length} for testID=${testID} and text=${text}`,
    );
  }
  return cards[0];
}

export function getReviewRow(text) {
  return within(getCard('review-row', text));
}

export function getMealLine(name) {
  return within(getCard('meal-line', name));
}

export function expectText(text, scope = screen) {
  expect(scope.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text, scope = screen) {
  expect(scope.queryByText(text)).not.toBeOnTheScreen();
}

export function expectFooterTotal(text) {
  expect(screen.getByTestId('footer-total')).toHaveTextContent(text);
}

/** Jest has no layout pass, and a list without a size renders only its first rows. */
export async function measureList() {
  const list = screen.root
    .findAll(node => node.type === 'RCTScrollView' && 'data' in node.props)
    .at(-1);
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(list, 'layout', { nativeEvent: { layout } });
  await sendEvent(list, 'contentSizeChange', layout.width, layout.height);
}

export async function openAddPurchase() {
  await renderApp();
  await pressButton(t('purchase.addTitle'));
}

export async function pickImages(...images) {
  fixture.device.nextImages = images;
  await pressButton('Photo library');
}

/** `label` is a button of the sheet behind Meals' "+": a new meal or a recent one. */
export async function openMealForm(label) {
  await renderApp();
  await openTab('Meals');
  await pressButton(t('meal.log'));
  await pressSheetButton(label);
}

export async function openMealDetail(title) {
  await renderApp();
  await openTab('Meals');
  await pressButton(title);
}

export async function openIngredient(name) {
  await renderApp();
  await pressButton(name);
}
