// React Native differs from the browser preview in each of these cases.
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import ko from '../../assets/locales/ko.json';
import { fixture, renderApp, t } from './support/appFixture';
import {
  getButton,
  openMealForm,
  openTab,
  pressButton,
  pressCheckbox,
  setSwitch,
} from './support/interactions';
import { insertHomeMeal, insertPurchase } from './support/records';

it('announces errors, because role="alert" is not a live region on a phone', async () => {
  const { announceForAccessibility } = AccessibilityInfo;
  const [porkId] = await insertPurchase([['pork', 7000]]);
  await insertHomeMeal('Stew', [[porkId, 65]]);
  await openMealForm('New home meal');
  await pressCheckbox('pork');
  await pressButton('50%');
  expect(announceForAccessibility).toHaveBeenCalledWith('Only 35% left');

  fixture.database.failStatement(0);
  await pressButton('Save');
  expect(announceForAccessibility).toHaveBeenCalledWith(
    "Couldn't save, try again",
  );
});

describe('the reminders switch', () => {
  const label = t('settings.reminders');

  beforeEach(async () => {
    await renderApp();
    await openTab('Settings');
  });

  it('has an accessibilityLabel, because Switch does not map aria-label', () => {
    expect(screen.getByLabelText(label)).toHaveProp(
      'accessibilityLabel',
      label,
    );
  });

  it('stays on while permission is pending, because Switch reverts to its value prop', async () => {
    fixture.adapters.permissions.requestNotifications.mockReturnValue(
      new Promise(() => {}),
    );
    await setSwitch(label, true);

    expect(screen.getByLabelText(label)).toBeChecked();
  });
});

describe('English defaults on a Korean iPhone', () => {
  beforeEach(async () => {
    fixture.device.locale = 'ko-KR';
    await renderApp();
  });

  it('replaces the accessibility label of a tab', () => {
    expect(getButton(ko.tabs.Meals)).toHaveAccessibleName(/^[^a-z]+$/i);
  });

  it('replaces the label of the button above the number pad', async () => {
    await pressButton(ko.purchase.addTitle);
    await pressButton(ko.sources.manual);

    expect(screen.getByLabelText(ko.purchase.amount)).toHaveProp(
      'inputAccessoryViewButtonLabel',
      expect.stringMatching(/[가-힣]/),
    );
  });
});
