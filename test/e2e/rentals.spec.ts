import { CAR_SIDES, type CarSide, type DateRange } from '@ayari/domain/rentals/documents';
import { addMonths, getMonth } from '@ayari/domain/rentals/monthGrid';
import { formatLongDate } from '@ayari/domain/time/formatDates';
import { getLocalDate, toInstantMs } from '@ayari/domain/time/zonedTime';
import type { Page } from '@playwright/test';

import { SAMPLE_CARS } from '../../dev/samples/carListings';
import { renderCarPicture } from '../../dev/samples/carPictures';
import { createBorrower, listTestCar, setUpRental } from '../support/rentals';
import { captureScreen } from './support/captureScreen';
import { expect, test } from './support/fixtures';

const SIDE_LABELS = { front: 'Front', back: 'Rear', left: 'Left side', right: 'Right side' };

function getNextMonthRange(startDay: number, endDay: number): DateRange {
  const month = addMonths(getMonth(getLocalDate(Date.now(), 'Africa/Lagos')), 1);
  return { start_date: `${month}-0${startDay}`, end_date: `${month}-0${endDay}` };
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

async function expectText(page: Page, text: string | RegExp) {
  await expect(
    page.getByText(text, { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
}

async function selectNextMonthRange(page: Page, range: DateRange) {
  await getButton(page, 'Next month').click();
  for (const date of [range.start_date, range.end_date]) {
    await page.getByRole('checkbox', { name: formatLongDate(date, 'en') }).click();
  }
}

async function pickPhotos(page: Page, buttonName: string, sides: CarSide[]) {
  await getButton(page, buttonName).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from gallery').click();
  const files = sides.map(async (side) => ({
    name: `${side}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await renderCarPicture(SAMPLE_CARS.corolla.appearance, side),
  }));
  await (await fileChooser).setFiles(await Promise.all(files));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function recordCondition(page: Page, stage: string, odometer: string) {
  await getButton(page, `Record the ${stage}`).click();
  for (const side of CAR_SIDES) await pickPhotos(page, `${SIDE_LABELS[side]}, Add a photo`, [side]);
  await page.getByRole('radio', { name: 'Full' }).click();
  await getField(page, 'Odometer').fill(odometer);
  await captureScreen(page, 'rental-record');
  await getButton(page, 'Save record').click();
}

async function fillListing(page: Page) {
  await pickPhotos(page, 'Add a photo', ['right', 'front']);
  const texts = {
    Make: 'Toyota',
    Model: 'Corolla',
    Year: '2018',
    Colour: 'Silver',
    'Number plate': 'kja 482 xy',
    'Daily rate': '2,000',
    Rules: 'No smoking.',
  };
  for (const [name, text] of Object.entries(texts)) await getField(page, name).fill(text);
  for (const name of ['Automatic', 'Petrol']) await page.getByRole('radio', { name }).click();
  await expect(getButton(page, 'Save')).toBeEnabled();
}

async function rateOtherParty(page: Page) {
  await getButton(page, /^Rate /).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await getButton(page, 'Send rating').click();
  await expectText(page, 'Returned');
}

test('acceptance 8: the 5th to the 7th overlaps an approved rental of the 3rd to the 5th', async ({
  server,
  openApp,
}) => {
  const { car } = await setUpRental(server, 'approved', getNextMonthRange(3, 5));
  const page = await openApp((await createBorrower(server)).id, { path: `/cars/${car.id}` });

  await selectNextMonthRange(page, getNextMonthRange(5, 7));

  await expect(page.getByRole('alert')).toContainText('These dates overlap');
  await expect(getButton(page, 'Request')).toBeDisabled();
  await captureScreen(page, 'car-overlap');
});

test('acceptance 9: the 1st to the 3rd at 2,000 a day totals 6,000', async ({
  server,
  openApp,
}) => {
  const car = await listTestCar(server, (await server.createUser()).id);
  const borrower = await server.createUser();
  await server.fundWallet(borrower.id, 5000, 'NGN');
  const page = await openApp(borrower.id, {
    path: `/cars/${car.id}`,
    timezoneId: 'America/Los_Angeles',
  });

  await selectNextMonthRange(page, getNextMonthRange(1, 3));
  await expectText(page, '3 days × ₦2,000');
  await expectText(page, '₦6,000');
  await captureScreen(page, 'car-total');

  await getButton(page, 'Request').click();
  await getButton(page, 'Send request').click();
  await getButton(page, 'Top up ₦1,000 and continue').click();
  await expectText(page, 'Awaiting approval');
  expect(await server.listDocuments('rentals')).toMatchObject([
    { ...getNextMonthRange(1, 3), days: 3, amount: 6000 },
  ]);
});

test('a whole rental, from the listing to the earning and both ratings', async ({
  server,
  openApp,
  moveClockTo,
}) => {
  test.slow();
  const range = getNextMonthRange(2, 4);
  const owner = await server.createUser({ display_name: 'Tunde Adeyemi' });
  const borrower = await createBorrower(server, { display_name: 'Amina Bello' });
  const ownerPage = await openApp(owner.id, { path: '/my-cars/listing' });
  const borrowerPage = await openApp(borrower.id, { path: '/cars' });

  await test.step('the owner lists a car, with a restart before saving', async () => {
    await expectText(borrowerPage, 'No cars in Lagos yet');
    await captureScreen(borrowerPage, 'cars-empty');
    await fillListing(ownerPage);
    await ownerPage.reload();
    await expect(getField(ownerPage, 'Model')).toHaveValue('Corolla');
    await getButton(ownerPage, 'Save').click();
    await expectText(ownerPage, 'Listed');
  });

  await test.step('the borrower finds and requests it', async () => {
    await getButton(borrowerPage, 'Any dates').click();
    await selectNextMonthRange(borrowerPage, range);
    await getButton(borrowerPage, 'Show cars').click();
    await getButton(borrowerPage, 'Filters').click();
    await borrowerPage.getByRole('radio', { name: 'Automatic' }).click();
    await captureScreen(borrowerPage, 'cars-filters');
    await getButton(borrowerPage, 'Show cars').click();
    await expectText(borrowerPage, '₦6,000');
    await getButton(borrowerPage, /Toyota Corolla/).click();
    await getButton(borrowerPage, 'Next photo').click();
    await expectText(borrowerPage, '2 / 2');
    await getButton(borrowerPage, 'Request').click();
    await captureScreen(borrowerPage, 'car-request');
    await getButton(borrowerPage, 'Send request').click();
    await expectText(borrowerPage, 'Awaiting approval');
    await expect(borrowerPage.getByText('KJA 482 XY')).toHaveCount(0);
  });

  await test.step('the owner approves, which gives the borrower the plate', async () => {
    await ownerPage.goto('/rentals');
    await expectText(ownerPage, 'Awaiting approval');
    await getButton(ownerPage, /Toyota Corolla/).click();
    await getButton(ownerPage, 'Approve').click();
    await expectText(ownerPage, 'Lend to Amina Bello?');
    await getButton(ownerPage, 'Approve').click();
    await expectText(borrowerPage, 'KJA 482 XY');
  });

  await test.step('the borrower records and confirms the handover', async () => {
    await moveClockTo(toInstantMs(range.start_date, '09:00', 'Africa/Lagos'));
    await expectText(borrowerPage, 'Ready for handover');
    await recordCondition(borrowerPage, 'handover', '84,210');
    await getButton(borrowerPage, 'Confirm handover').click();
    await getButton(borrowerPage, 'Yes, I’m taking it').click();
    await expectText(ownerPage, /you can give the keys/);
  });

  await test.step('the owner records and confirms the return', async () => {
    await moveClockTo(toInstantMs(range.end_date, '18:00', 'Africa/Lagos'));
    await recordCondition(ownerPage, 'return', '84396');
    await getButton(ownerPage, 'Confirm return').click();
    await getButton(ownerPage, 'Yes, it’s back').click();
    await expectText(ownerPage, 'You earned ₦6,000.');
    await expectText(borrowerPage, '186 km');
    await expect(getButton(borrowerPage, 'Return, Front')).toBeVisible();
    expect(await server.getBalanceAmount(owner.id, 'NGN')).toBe(6000);
  });

  await test.step('both rate, and the car shows its earning', async () => {
    await rateOtherParty(ownerPage);
    await rateOtherParty(borrowerPage);
    expect(await server.listDocuments('ratings')).toHaveLength(2);
    await ownerPage.goto('/my-cars');
    await expectText(ownerPage, 'Earned from 1 rental');
  });
});
