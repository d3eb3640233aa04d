const { en } = require('@arribo/mobile/src/i18n/en');
const { es } = require('@arribo/mobile/src/i18n/es');
const { expect } = require('@playwright/test');

const { CTG, TAXPAYER_ID } = require('./TestTerminal');

/** Drives the app's browser preview, in either language. */
class AppPage {
  constructor(page, locale) {
    this.page = page;
    this.strings = locale.startsWith('es') ? es : en;
  }

  /** Screens lower in the stack stay mounted but hidden, and a sheet comes last in the document. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async waitForText(text) {
    await expect(this.getText(text)).toBeVisible();
  }

  async pressText(text) {
    await this.getText(text).click();
  }

  async pressButton(name) {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async fillField(name, text) {
    await this.page.getByRole('textbox', { name, exact: true }).last().fill(text);
  }

  async openTab(name) {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  async goBack() {
    await this.pressButton(this.strings.common.goBack);
  }

  async goOffline() {
    await this.page.context().setOffline(true);
  }

  async submitSearch({ taxpayerId = TAXPAYER_ID, idType = 'ctg', idValue = CTG } = {}) {
    const { search } = this.strings;
    await this.fillField(this.strings.taxpayerId.label, taxpayerId);
    await this.page.getByRole('radio', { name: search[idType].option }).click();
    await this.fillField(search[idType].label, idValue);
    await this.pressButton(search.submit);
  }

  async openTrip(query) {
    await this.submitSearch(query);
    await this.waitForText(this.strings.trip.carrier);
    await this.waitUntilLoaded();
  }

  async openPosition() {
    await this.openTrip();
    await this.pressButton(new RegExp(`${this.strings.trip.book}|${this.strings.trip.change}`));
  }

  async enterDistance(kmText) {
    await this.pressText(this.strings.position.en_route.title);
    await this.fillField(this.strings.position.kmLabel, kmText);
  }

  async openSlotPicker(kmText = '240') {
    await this.openPosition();
    await this.enterDistance(kmText);
    await this.pressButton(this.strings.position.continue);
  }

  async waitUntilLive() {
    await expect(
      this.page.locator('[aria-hidden="true"]').getByText(this.strings.slotPicker.live, { exact: true }),
    ).toHaveCount(0);
  }

  async confirmSlot(times) {
    await this.pressText(times);
    await this.pressButton(this.strings.slotPicker.confirm.submit);
  }

  async openReceipt() {
    await this.pressText(this.strings.receipt.title);
  }

  async followTaxpayerId(taxpayerId = TAXPAYER_ID) {
    await this.pressButton(this.strings.alerts.add);
    await this.fillField(this.strings.taxpayerId.label, taxpayerId);
    await this.pressButton(this.strings.alerts.follow.submit);
  }

  async waitUntilLoaded() {
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }
}

module.exports = { AppPage };
