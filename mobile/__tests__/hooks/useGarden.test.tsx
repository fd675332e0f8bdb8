import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useGardenPart } from '@/hooks/useGarden';
import { CLOSED_GARDEN, useGardenState } from '@/stores/garden/gardenState';

const unsentOf = state => state.unsent;
const change = state => act(async () => useGardenState.setState(state));

async function coveredScreen(state) {
  useGardenState.setState({ ...CLOSED_GARDEN, phase: 'open', ...state });
  let isFocused = false;
  let onFocus;
  const navigation = {
    isFocused: () => isFocused,
    addListener: (_, listener) => void (onFocus = listener),
  };
  const wrapper = ({ children }) => (
    <NavigationContext value={navigation}>{children}</NavigationContext>
  );
  const hook = await renderHook(() => useGardenPart(unsentOf), { wrapper });
  const uncover = () =>
    act(async () => {
      isFocused = true;
      onFocus();
    });
  return { ...hook, uncover };
}

it('catches up on return, also with a value that it had seen before', async () => {
  const { result, rerender, uncover } = await coveredScreen();
  await change({ unsent: 3 });
  expect(result.current).toBe(0);
  await rerender();
  expect(result.current).toBe(3);
  await change({ unsent: 0 });
  await uncover();
  expect(result.current).toBe(0);
});

it('drops a closed garden at once, though covered', async () => {
  const { result } = await coveredScreen({ unsent: 3 });
  await change(CLOSED_GARDEN);
  expect(result.current).toBe(0);
});
