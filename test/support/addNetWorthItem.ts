import { pressButton, pressControl, typeText } from './renderApp';

/** Adds an item from the Net Worth tab. `kind` and `currencyName` are the labels on screen. */
export async function addNetWorthItem({ name, value, kind = null, currencyName = null }) {
  await pressButton('Add item');
  await typeText('Name', name);
  await typeText('Current value', value);
  if (kind) {
    await pressButton(/^Kind/);
    await pressControl('radio', new RegExp(kind));
  }
  if (currencyName) {
    await pressButton(/^Currency/);
    await typeText('Search currencies', currencyName);
    await pressControl('radio', new RegExp(currencyName));
  }
  await pressButton('Save');
}
