import { boundsOf } from '@land-locator/plss';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import LandLayer from '../../src/components/map/LandLayer';
import LandMap from '../../src/components/map/LandMap';
import TractsLayer from '../../src/components/map/TractsLayer';
import { centerOf } from '../../src/utils/destination';
import { frameLand, frameResults, holds } from '../../src/utils/mapBounds';
import { movedEast, sectionFeature } from '../support/fakeOutlines';
import { drawn, lookAt, map, toLatLng } from '../support/nativeMap';
import { KANSAS_QUARTER, KANSAS_SECTION } from '../support/sections';

const Stack = createNativeStackNavigator();

const CENTER = centerOf(KANSAS_SECTION);
const EAST = movedEast(KANSAS_SECTION, 0.0187, 13);
const FAILED = { text: 'Section 37', error: { code: 'invalid_description' } };
const FRAME = frameLand(KANSAS_SECTION);

const SECTIONS = [KANSAS_SECTION, EAST].map(sectionFeature).map(({ geometry, properties }) => {
  const polygons = [geometry.coordinates];
  return { ...properties, polygons, bounds: boundsOf(polygons) };
});

/** Shows a map of two sections, and gives a way to change its layers. */
async function show(layers, props) {
  const page = (children) => (
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Map">
          {() => (
            <LandMap frame={FRAME} insets={{ top: 0, bottom: 0 }} sections={SECTIONS} {...props}>
              {children}
            </LandMap>
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
  render(page(layers));
  await lookAt(CENTER, 0.05);
  return (next) => screen.rerender(page(next));
}

describe('one result', () => {
  test('land that the outline only holds is dashed, holes too, in each phone’s own unit', async () => {
    const coordinates = [KANSAS_SECTION, KANSAS_QUARTER].map(
      ({ polygon }) => polygon.coordinates[0],
    );
    const polygon = { type: 'Polygon', coordinates };
    await show(<LandLayer result={{ ...KANSAS_SECTION, polygon, extent: 'within' }} />);

    const [fill, ...edges] = screen.getAllByTestId('within-outline').map(({ props }) => props);
    expect(fill).toMatchObject({ kind: 'polygon', strokeWidth: 0 });
    expect(edges.map(({ stroke }) => stroke)).toEqual(['dashed', 'dashed']);
    const dash = Math.max(...edges.map(({ lineDashPattern }) => lineDashPattern[0]));
    expect(Math.round(dash)).toBe(Platform.OS === 'ios' ? 97 : 9 * PixelRatio.get());
    expect(screen.queryByTestId('land-outline')).toBeNull();
  });

  test('a stored result with no outline is a pin, and can be framed', async () => {
    const { description, centerLat, centerLon } = KANSAS_SECTION;
    const result = { description, centerLat, centerLon };
    await show(<LandLayer result={result} />);
    expect(drawn('polygon')).toHaveLength(0);
    expect(screen.getByText('Centre')).toBeOnTheScreen();
    expect(holds(frameLand(result), CENTER)).toBe(true);
  });

  test('a traverse shows its point of beginning', async () => {
    const beginning = { lat: 39.002, lon: -97.85 };
    await show(<LandLayer result={{ ...KANSAS_SECTION, traverse: { beginning } }} />);
    expect(screen.getByLabelText('Point of beginning')).toHaveProp(
      'coordinate',
      toLatLng(beginning),
    );
  });

  test('the pin gives way where it would hide the point of beginning', async () => {
    const beginning = { ...CENTER, lat: CENTER.lat + 0.001 };
    await show(<LandLayer result={{ ...KANSAS_SECTION, traverse: { beginning } }} />);
    expect(screen.queryByText('Centre')).toBeNull();
    await lookAt(CENTER, 0.004);
    expect(screen.getByText('Centre')).toBeOnTheScreen();
  });

  test('the pin gives way where it would hide the outline, unless that is a speck', async () => {
    await show(<LandLayer result={KANSAS_SECTION} />);
    expect(screen.getByText('Centre')).toBeOnTheScreen();
    await lookAt(CENTER, 0.25);
    expect(screen.queryByText('Centre')).toBeNull();
    await lookAt(CENTER, 2);
    expect(screen.getByText('Centre')).toBeOnTheScreen();
  });

  test('a searched point is not called an estimate', async () => {
    const point = { lat: 39.005, lon: -97.85 };
    await show(<LandLayer result={{ ...KANSAS_SECTION, basis: 'estimated', point }} />);
    expect(screen.getByText('Point')).toBeOnTheScreen();
    expect(screen.queryByText('estimated')).toBeNull();
  });

  test('the pin takes the name of a new destination, long after its snapshot', async () => {
    const point = { lat: 39.005, lon: -97.85 };
    const result = { ...KANSAS_SECTION, point };
    const change = await show(<LandLayer result={result} />);
    expect(screen.queryByLabelText('Point')).toBeNull();
    for (const marker of drawn('marker')) fireEvent(marker.children[0], 'layout');
    await waitFor(() =>
      expect(drawn('marker').some(({ props }) => props.tracksViewChanges)).toBe(false),
    );

    change(<LandLayer result={result} destination={{ ...CENTER, name: 'Centre' }} />);
    expect(screen.getByText('Centre')).toBeOnTheScreen();
    expect(screen.getByLabelText('Point')).toHaveProp('coordinate', toLatLng(point));
  });
});

describe('a deed', () => {
  const results = [KANSAS_QUARTER, FAILED, EAST];

  test('a number or an outline opens its tract, and not the section beneath', async () => {
    const [onPress, onSectionPress] = [jest.fn(), jest.fn()];
    await show(<TractsLayer results={results} onPress={onPress} />, { onSectionPress });
    expect(screen.queryByLabelText('Tract 2 on the map')).toBeNull();
    fireEvent.press(screen.getByLabelText('Tract 3 on the map'));
    fireEvent.press(screen.getAllByTestId('land-outline')[0]);
    expect(onPress.mock.calls).toEqual([[2], [0]]);
    expect(onSectionPress).not.toHaveBeenCalled();
  });

  test('numbers that would cover each other wait for a closer view', async () => {
    await show(<TractsLayer results={results} onPress={() => {}} />);
    await lookAt(CENTER, 2);
    expect(screen.getAllByLabelText(/^Tract/)).toHaveLength(1);
    expect(screen.getAllByTestId('land-outline')).toHaveLength(2);
  });

  test('its frame holds every tract that was found', () => {
    const corners = [KANSAS_QUARTER, EAST].flatMap(({ polygon }) => polygon.coordinates[0]);
    const frame = frameResults(results);
    expect(corners.every(([lon, lat]) => holds(frame, { lat, lon }))).toBe(true);
  });
});

describe('sections', () => {
  const tap = (point) =>
    fireEvent(map(), 'press', { nativeEvent: { action: 'press', coordinate: toLatLng(point) } });

  test('a tap on one, or on its number, reports it while its lines are drawn', async () => {
    const onSectionPress = jest.fn();
    await show(null, { onSectionPress });
    tap({ lat: 39.005, lon: -97.85 });
    fireEvent.press(screen.getByText('13'));
    tap({ lat: 39.1, lon: -97.85 });
    await lookAt(CENTER, 1);
    tap(CENTER);
    expect(onSectionPress.mock.calls.map(([{ mtrs, state }]) => [mtrs, state])).toEqual([
      ['6 12S 5W 14', 'KS'],
      ['6 12S 5W 13', 'KS'],
    ]);
  });

  test('quarter lines are drawn with them, and no number lies under the destination', async () => {
    const quarterLines = [
      [
        [-97.8445, 39.00175],
        [-97.8445, 39.01625],
      ],
    ];
    await show(null, { quarterLines, keepClear: CENTER });
    expect(screen.getByTestId('quarter-lines').props.coordinates).toHaveLength(2);
    expect(screen.queryByText('14')).toBeNull();
    await lookAt(CENTER, 1);
    expect(screen.queryByTestId('quarter-lines')).toBeNull();
  });
});
