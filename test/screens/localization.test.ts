import { screen } from '@testing-library/react-native';
import en from '../../assets/locales/en.json';
import ko from '../../assets/locales/ko.json';
import { updateSettings } from '../../src/services/settingsService';
import { fixture, renderApp } from './support/appFixture';
import {
  expectFooterTotal,
  expectText,
  getButton,
  openTab,
  pressButton,
  pressCheckbox,
  pressSheetButton,
  typeText,
} from './support/interactions';
import { insertPurchase } from './support/records';

/** Fills the only placeholder of `template` without i18next, which is under test. */
function fillTemplate(template, value) {
  return template.replace(/{{\w+}}/, () => value);
}

async function startHomeMeal(strings, ingredientName) {
  await openTab(strings.tabs.Meals);
  await pressButton(strings.meal.log);
  await pressSheetButton(strings.meal.newHome);
  await pressCheckbox(ingredientName);
}

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeEach(async () => {
    delete Intl.PluralRules;
    await insertPurchase([['쌀', 44000, 20]]);
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  it('shows counts, amounts and dates in Korean on a Korean device', async () => {
    fixture.device.locale = 'ko-KR';
    await renderApp();
    expectText(fillTemplate(ko.shares.remaining, '20공기'));

    await startHomeMeal(ko, '쌀');
    expect(screen.getByTestId('stepper-value')).toHaveTextContent('1공기');
    expectText(fillTemplate(ko.units.ingredients, 1));
    expectFooterTotal('2,200원');
    await pressButton(ko.common.save);

    await openTab(ko.tabs.Compare);
    expectText('2026년 3월');
    expect(screen.getByTestId('home-card')).toHaveTextContent(
      fillTemplate(ko.units.meals, 1),
      { exact: false },
    );
  });

  it('shows English singulars and plurals for any other language', async () => {
    fixture.device.locale = 'kok-IN';
    await renderApp();
    expectText(fillTemplate(en.shares.remaining, '20 bowls'));

    await startHomeMeal(en, '쌀');
    expect(screen.getByTestId('stepper-value')).toHaveTextContent('1 bowl');
  });
});

describe('names with special characters', () => {
  const specialTexts = [
    'a_b',
    "'; DROP TABLE meals;--",
    '{{count}}',
    '$t(save)',
    '$t(common.save)',
    'A&B #1 $&',
    '🥬👩‍🍳',
  ];

  it.each(['100% 주스', ...specialTexts])(
    'keeps %s as text in search and labels',
    async name => {
      await insertPurchase([
        [name, 1000],
        ['aXb 1000 주스', 1000],
      ]);
      await renderApp();
      await typeText(en.search.label, name);
      expect(screen.getAllByTestId('ingredient-card')).toHaveLength(1);
      expectText(name);

      await typeText(en.search.label, `${name} zzz`);
      expectText(fillTemplate(en.search.noMatch, `${name} zzz`));

      await startHomeMeal(en, name);
      expect(getButton(fillTemplate(en.common.remove, name))).toBeEnabled();
    },
  );

  it('keeps them as text in reminders', async () => {
    // The suffix gives each ingredient a shelf hint, and so a reminder.
    const names = ['100%', ...specialTexts].map(text => `${text} 두부`);
    await insertPurchase(names.map(name => [name, 1000]));
    await updateSettings(fixture.database, { remindersOn: true });
    await renderApp();

    expect(
      Array.from(fixture.device.reminders.values(), ({ title }) => title),
    ).toEqual(names.map(name => fillTemplate(en.reminder.title, name)));
  });
});
