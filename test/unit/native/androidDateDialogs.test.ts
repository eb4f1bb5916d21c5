import { pickAndroidDate } from '../../../src/native/androidDateDialogs';

const value = new Date(2027, 0, 5, 19, 30);
const maximumDate = new Date(2027, 0, 7, 12, 0);

function confirmDialog({ onValueChange }, timestamp) {
  onValueChange(
    { nativeEvent: { timestamp, utcOffset: 540 } },
    new Date(timestamp),
  );
}

const selectDay = day => options =>
  confirmDialog(options, new Date(options.value).setDate(day));
const selectTime = (hour, minute) => options =>
  confirmDialog(options, new Date(options.value).setHours(hour, minute));
const dismissDialog = options => options.onDismiss();

function createOpenDialog(...responses) {
  return jest.fn(options => responses.shift()(options));
}

it('opens only the date dialog in date mode', async () => {
  const openDialog = createOpenDialog(selectDay(3));
  expect(
    await pickAndroidDate(openDialog, { mode: 'date', value, maximumDate }),
  ).toEqual(new Date(2027, 0, 3, 19, 30));
  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date', maximumDate }],
  ]);
});

it('combines the date dialog and the time dialog in datetime mode', async () => {
  const openDialog = createOpenDialog(selectDay(3), selectTime(8, 15));
  expect(
    await pickAndroidDate(openDialog, { mode: 'datetime', value, maximumDate }),
  ).toEqual(new Date(2027, 0, 3, 8, 15));
  expect(openDialog.mock.calls).toMatchObject([
    [{ mode: 'date' }],
    [{ mode: 'time' }],
  ]);
});

it.each([
  ['date', [dismissDialog]],
  ['time', [selectDay(3), dismissDialog]],
])(
  'resolves to null when the %s dialog is dismissed',
  async (_name, responses) => {
    const openDialog = createOpenDialog(...responses);
    expect(
      await pickAndroidDate(openDialog, {
        mode: 'datetime',
        value,
        maximumDate,
      }),
    ).toBeNull();
    expect(openDialog).toHaveBeenCalledTimes(responses.length);
  },
);

it.each(['date', 'datetime'])(
  'clamps the result to maximumDate in %s mode',
  async mode => {
    const openDialog = createOpenDialog(selectDay(7), selectTime(23, 0));
    expect(
      await pickAndroidDate(openDialog, { mode, value, maximumDate }),
    ).toEqual(maximumDate);
  },
);

it('rejects when the dialog cannot open', async () => {
  const error = Object.assign(new Error('not attached to an Activity'), {
    code: 'E_NO_ACTIVITY',
  });
  const openDialog = createOpenDialog(options => options.onError(error));
  await expect(
    pickAndroidDate(openDialog, { mode: 'date', value, maximumDate }),
  ).rejects.toBe(error);
});
