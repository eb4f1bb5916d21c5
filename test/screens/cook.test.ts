import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp, t } from './support/appFixture';
import {
  expectNoText,
  expectText,
  getCard,
  measureList,
  openTab,
  pressButton,
} from './support/interactions';
import { insertPurchase } from './support/records';

async function openCook(...names) {
  await insertPurchase(names.map(name => [name, 1000]));
  await renderApp();
  await openTab('Cook');
  await measureList();
}

function getDishIngredient(name) {
  return within(getCard('dish-ingredient', name));
}

it('moves a dish from "Can make now" to "Missing 1" when an ingredient is used up', async () => {
  await openCook('종가 김치', '국내산 삼겹살 구이용', '풀무원 두부');
  expect(screen.root).toHaveTextContent(/Can make now.*Kimchi stew.*Missing 1/);

  await openTab('Fridge');
  await pressButton('풀무원 두부');
  await pressButton('Mark used up');
  await openTab('Cook');

  expect(screen.root).toHaveTextContent(/Missing 1.*Kimchi stew/);
  expect(getCard('dish-card', 'Kimchi stew')).toHaveTextContent(
    t('cook.missingNames', { names: 'tofu' }),
    { exact: false },
  );
});

it('marks ingredients, and stays usable when the video link fails', async () => {
  await openCook('김치', '삼겹살');
  await pressButton('Kimchi stew');
  expectText(t('cook.missing'), getDishIngredient(/^tofu$/i));
  expectText(
    new RegExp(`${t('cook.have')}.*삼겹살`),
    getDishIngredient(/^pork$/i),
  );

  Linking.openURL.mockRejectedValueOnce(new Error('injected link failure'));
  await pressButton('Search videos', getDishIngredient(/^tofu$/i));
  expectText(t('cook.linkFailed'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/\?search_query=tofu$/i),
  );

  await pressButton(t('cook.searchDishVideos'));
  expectNoText(t('cook.linkFailed'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://www.youtube.com/results?search_query=Kimchi%20stew',
  );
});
