import { expect, type Page } from '@playwright/test';

import { getVisibleText, pressButton, selectTown } from './ridingSteps';

interface OfferInput {
  /** Town names. Each of `via` must be a suggested stop. */
  from: string;
  to: string;
  via?: string[];
  date: string;
  time?: string;
  price: string | number;
  womenOnly?: boolean;
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Starts on Offer a ride, and fills every required field. */
export async function fillOffer(page: Page, offer: OfferInput): Promise<void> {
  await selectTown(page, 'From', offer.from);
  await selectTown(page, 'To', offer.to);
  for (const name of offer.via ?? [])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await getField(page, 'Date').fill(offer.date);
  await getField(page, 'Time').fill(offer.time ?? '08:00');
  await getField(page, 'Price per seat').fill(String(offer.price));
  await getField(page, 'Car').fill('Toyota Corolla');
  await getField(page, 'Colour').fill('Silver');
  await getField(page, 'Number plate').fill('kja 482 xy');
  if (offer.womenOnly) await page.getByRole('switch', { name: 'Women only' }).click();
}

/** Starts on Home and ends on My trips. */
export async function publishRide(page: Page, offer: OfferInput): Promise<void> {
  await pressButton(page, 'Offer a ride');
  await fillOffer(page, offer);
  await pressButton(page, 'Publish');
  await expect(page.getByRole('heading', { name: 'My trips' })).toBeVisible();
}

/** Accepts the driver's only request. Starts on Home, on My trips or on the ride. */
export async function acceptRequest(page: Page): Promise<void> {
  const homeCard = page.getByRole('button', { name: /^Request to answer/ });
  const acceptButton = page.getByRole('button', { name: 'Accept', exact: true });
  await expect(homeCard.or(acceptButton)).toBeVisible();
  if (await homeCard.isVisible()) await homeCard.click();
  await acceptButton.click();
  await expect(getVisibleText(page, /has paid and is confirmed/)).toBeVisible();
}
