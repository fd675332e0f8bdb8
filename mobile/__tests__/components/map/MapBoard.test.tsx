/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import '@shopify/react-native-skia/jestSetup.js';
import { mapFlowers } from '@dahlia/domain/map/flowers';
import { fitted, toScreen } from '@dahlia/domain/map/viewport';
import { TestGarden } from '@dahlia/domain/testing/testGarden';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapBoard } from '@/components/map/MapBoard';
import MapCanvas from '@/components/map/MapCanvas';

const layout = { width: 390, height: 600 };
const points = [
  { x: 0, y: 0 },
  { x: 3, y: 0 },
  { x: 0, y: 3 },
];

it('tells a tap on a flower from one on its bed', async () => {
  const garden = new TestGarden();
  const bed = garden.add('bed', { name: 'Front', points });
  const plant = garden.add('plant', { label: 'From Ann' });
  garden.add('placement', { bedId: bed.id, plantId: plant.id, x: 1, y: 1 });
  const flowers = mapFlowers(garden);
  const [onFlower, onBed] = [jest.fn(), jest.fn()];
  render(<MapBoard canDrag beds={[bed]} {...{ flowers, onFlower, onBed }} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
  await screen.findByText('From Ann');
  expect(screen.UNSAFE_getByType(MapCanvas.type)).toBeTruthy();

  function tap(spot) {
    const { x, y } = toScreen(fitted(points, layout), spot);
    const event = {
      nativeEvent: { locationX: x, locationY: y, pageX: x, pageY: y + 120 },
      preventDefault: jest.fn(),
    };
    fireEvent(screen.getByLabelText('Garden map'), 'responderGrant', event);
    fireEvent(screen.getByLabelText('Garden map'), 'responderRelease', event);
  }
  tap({ x: 1.1, y: 1 });
  tap({ x: 0.3, y: 2 });
  tap({ x: 2.5, y: 2.5 });
  expect(onFlower.mock.calls).toEqual([[flowers[0]]]);
  expect(onBed.mock.calls).toEqual([[bed]]);
});
