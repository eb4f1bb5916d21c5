import { expect } from '@playwright/test';
import { join } from 'node:path';
import en from '../../../assets/locales/en.json';
import ko from '../../../assets/locales/ko.json';

export const RECEIPT_IMAGE_PATH = join(
  __dirname,
  '../../../dev/samples/receipt.png',
);
export const ORDER_IMAGE_PATH = join(
  __dirname,
  '../../../dev/samples/order.png',
);

/** Operates the preview as a user does, and counts the taps. */
export class AppDriver {
  tapCount = 0;

  constructor(page, locale) {
    this.page = page;
    this.strings = locale.startsWith('ko') ? ko : en;
  }

  async openPreview(query = '') {
    await this.page.goto(`/${query}`);
    await this.getButton(this.strings.purchase.addTitle).waitFor();
  }

  getButton(name, parent = this.page) {
    return parent.getByRole('button', {
      name,
      exact: typeof name === 'string',
    });
  }

  getField(name, parent = this.page) {
    return parent.getByRole('textbox', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getElement(testId, hasText) {
    return this.page.getByTestId(testId).filter({ visible: true, hasText });
  }

  async tapElement(locator) {
    this.tapCount += 1;
    await locator.click();
  }

  tapButton(name, parent) {
    return this.tapElement(this.getButton(name, parent));
  }

  async tapSheetButton(name) {
    const sheet = this.page.getByRole('dialog');
    await this.tapButton(name, sheet);
    await expect(sheet).toBeHidden();
  }

  tapSource(source) {
    return this.tapButton(new RegExp(`^${this.strings.sources[source]}`));
  }

  openTab(tab) {
    return this.tapElement(
      this.page.getByRole('tab', { name: this.strings.tabs[tab] }),
    );
  }

  goBack() {
    return this.tapButton(this.strings.common.back);
  }

  async saveForm() {
    await this.tapButton(this.strings.common.save);
    await expect(this.getButton(this.strings.common.save)).toBeHidden();
  }

  async chooseFiles(files, openDialog) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      openDialog(),
    ]);
    await chooser.setFiles(files);
  }

  async scanReceipt(file) {
    await this.tapButton(this.strings.purchase.addTitle);
    await this.tapSource('camera');
    await this.chooseFiles(file, () =>
      this.tapButton(this.strings.camera.shutter),
    );
    await this.getElement('review-row').first().waitFor({ timeout: 90_000 });
  }

  async typeItems(items) {
    const { purchase, rice } = this.strings;
    const row = this.getElement('review-row').filter({
      has: this.page.locator(':focus'),
    });
    for (const { name, amount = '', bowlCount } of items) {
      await expect(this.getField(purchase.itemName, row)).toBeFocused();
      await this.page.keyboard.insertText(name);
      if (bowlCount) {
        await this.getField(rice.bowlsPerUnit, row).fill(bowlCount);
      }
      await this.getField(purchase.itemName, row).press('Enter');
      await expect(this.getField(purchase.amount, row)).toBeFocused();
      await this.page.keyboard.insertText(amount);
      await this.page.keyboard.press('Enter');
    }
  }

  async addPurchase(items) {
    await this.openTab('Fridge');
    await this.tapButton(this.strings.purchase.addTitle);
    await this.tapSource('manual');
    await this.typeItems(items);
    await this.saveForm();
  }

  async openMealForm(buttonName) {
    await this.tapButton(this.strings.meal.log);
    await this.tapSheetButton(buttonName);
  }

  pickIngredient(name) {
    return this.tapElement(this.page.getByRole('checkbox', { name }));
  }

  /** Logs each ingredient at its default share. */
  async logHomeMeal(names) {
    await this.openMealForm(this.strings.meal.newHome);
    for (const name of names) {
      await this.pickIngredient(name);
    }
    await this.saveForm();
  }

  async logOutsideMeal({ kind = 'out', title = '', amount }) {
    const { meal, mealGroups } = this.strings;
    await this.openMealForm(meal.newOutside);
    await this.tapElement(
      this.page.getByRole('radio', { name: mealGroups[kind] }),
    );
    await this.getField(meal.restaurant).fill(title);
    await this.getField(meal.paid).fill(amount);
    await this.saveForm();
  }

  async pickBackup(file) {
    await this.openTab('Settings');
    await this.chooseFiles(file, () =>
      this.tapButton(this.strings.backup.import),
    );
  }

  async importBackup(file) {
    await this.pickBackup(file);
    await this.tapSheetButton(this.strings.backup.replace);
    await expect(this.getButton(this.strings.backup.import)).toBeEnabled();
  }
}
