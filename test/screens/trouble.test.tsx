import { act, screen } from '@testing-library/react-native';
import { fakePlaces, NEW_YORK } from '../fakes/places';
import { failing } from '../fakes/storage';
import { appAt, onDisk } from '../support/app';
import { opened, press, type } from './render';

const NOW = '2027-01-07T17:00:00Z';
const refuse = () => Promise.reject(new Error('Unreadable'));

async function openedWith(services, path) {
  const app = await appAt(NEW_YORK, NOW);
  return opened({ services: { ...app.services, ...services } }, path);
}

it('a failed save is shown, and Try again saves it', async () => {
  const app = await openedWith({}, 'today');
  app.storage.before = failing('setMany');
  await press('checkbox', 'Fajr prayed');
  expect(screen.getByText(/not saved yet/)).toBeVisible();
  app.storage.before = failing();
  await press('button', 'Try again');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
  expect(onDisk(app)).toHaveProperty('marks/2027-01');
});

it('a crash in one screen leaves the rest usable', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const watch = () => {
    throw new Error('Sensor fault');
  };
  await openedWith({ compass: { watch } }, 'qibla');
  expect(screen.getByText('This screen ran into a problem')).toBeVisible();
  await press('button', 'Remember');
  expect(screen.getByText('The 99 Names')).toBeVisible();
  jest.restoreAllMocks();
});

it('a search that cannot run offers coordinates', async () => {
  await openedWith({ places: { ...fakePlaces, search: refuse } }, 'location');
  await type(/^Search for/, 'Cairo');
  expect(
    screen.getByText('Search needs a connection; enter coordinates instead.'),
  ).toBeVisible();
});

it('mosques that cannot be read say so, and Maps is still offered', async () => {
  await openedWith({ mosques: { near: refuse } }, 'mosques');
  expect(screen.getByText('Needs a connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Search in Maps' })).toBeVisible();
});

it('a tap on a mosque hands its position to the maps app', async () => {
  const open = jest.fn();
  await openedWith({ links: { subscribe: () => jest.fn(), open } }, 'mosques');
  await press('link', /Sample mosque/);
  expect(open).toHaveBeenCalledWith(
    'geo:40.72179,-74.00600?q=40.72179,-74.00600',
  );
});

it('the compass allows for declination, and stops with its screen', async () => {
  const stop = jest.fn();
  const watch = jest.fn(() => stop);
  await openedWith({ compass: { watch } }, 'qibla');
  const [[onReading, onAbsent]] = watch.mock.calls;
  for (const [heading, accuracy, advice] of [
    [58.5, 5, 'Turn right'],
    [71, 5, 'You are facing the qibla'],
    [71, 45, 'Calibrate the compass'],
  ]) {
    await act(async () => onReading({ heading, accuracy }));
    expect(screen.getByText(advice)).toBeVisible();
  }
  await act(async () => onAbsent());
  expect(screen.getByText(/This phone has no compass/)).toBeVisible();
  expect(screen.getByText('58.5°')).toBeVisible();
  await press('button', 'More');
  expect(stop).toHaveBeenCalledTimes(1);
});
