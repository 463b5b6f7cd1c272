import type { Ride } from '@ayari/domain/rides/documents';
import { getStop } from '@ayari/domain/rides/route';
import { getStopDate } from '@ayari/domain/rides/search';
import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { expect, type Locator, type Page } from '@playwright/test';

interface SearchInput {
  /** Town names. */
  from: string;
  to: string;
  date: string;
  seats?: number;
}

export function getRideDate(ride: Ride): string {
  return getStopDate(getStop(ride.itinerary, 0));
}

/** The results for two towns on the date of `ride`. They default to its ends. */
export function getSearchPath(
  ride: Ride,
  fromTownId = getStop(ride.stops, 0),
  toTownId = getStop(ride.stops, -1),
): string {
  return getResultsPath({ fromTownId, toTownId, date: getRideDate(ride) });
}

export function getResultsPath(criteria: Partial<SearchCriteria>): string {
  const entries = Object.entries({ seats: 1, womenOnly: false, ...criteria });
  return `/find/results?${entries.map(([name, value]) => `${name}=${value}`).join('&')}`;
}

export function getRideCards(page: Page): Locator {
  return page.getByRole('button', { name: /per seat/ });
}

/** Screens lower in the stack stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectTown(page: Page, label: string, townName: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}, `));
  const picker = page.getByRole('dialog', { name: label });
  await picker.locator('input').fill(townName);
  await picker
    .getByRole('button', { name: new RegExp(`^${townName}`) })
    .first()
    .click();
  await expect(picker).toBeHidden();
}

/** Starts on Find a ride and ends on the results. */
export async function searchRides(page: Page, { from, to, date, seats = 1 }: SearchInput) {
  await selectTown(page, 'From', from);
  await selectTown(page, 'To', to);
  await page.getByLabel('Date', { exact: true }).fill(date);
  for (let count = 1; count < seats; count += 1) await pressButton(page, 'Increase Seats');
  await pressButton(page, 'Search');
}

/** Starts on results with one ride, and ends on the requested booking. */
export async function bookRide(page: Page): Promise<void> {
  await getRideCards(page).click();
  await pressButton(page, 'Book');
  await pressButton(page, 'Request to book');
  await expect(getVisibleText(page, 'Waiting for the driver')).toBeVisible();
}
