import { expect, type Locator, type Page } from '@playwright/test';

export function getPcLinkSwitch(phonePage: Page): Locator {
  return phonePage.getByRole('switch', { name: 'Edit from a PC' });
}

/** Starts from the PC Link screen, and returns what it then shows. */
export async function turnOnPcLink(phonePage: Page): Promise<{ url: string; pin: string }> {
  await getPcLinkSwitch(phonePage).click();
  const pinGroup = phonePage.getByRole('group', { name: /^PIN/ });
  await expect(pinGroup).toHaveText(/^\d{6}$/);
  const address = await phonePage.getByText(/^127\.0\.0\.1:\d+$/).textContent();
  return { url: `http://${address}`, pin: (await pinGroup.textContent())! };
}

export async function openPcTab(phonePage: Page, url: string): Promise<Page> {
  const pcPage = await phonePage.context().newPage();
  await pcPage.setViewportSize({ width: 1280, height: 800 });
  await pcPage.goto(url);
  return pcPage;
}

export async function submitPin(pcPage: Page, pin: string): Promise<void> {
  await pcPage.getByRole('textbox', { name: 'PIN' }).fill(pin);
  await pcPage.getByRole('button', { name: 'Connect', exact: true }).click();
}
