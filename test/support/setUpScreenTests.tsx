import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

import { PERSISTED_STORES } from '@/stores/persistedStores';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The library's mock shows a modal's content even while it is closed.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle, useState } = jest.requireActual('react');
  const BottomSheetModal = ({ ref, children }) => {
    const [isPresented, setIsPresented] = useState(false);
    useImperativeHandle(ref, () => ({
      present: () => setIsPresented(true),
      dismiss: () => setIsPresented(false),
    }));
    return isPresented ? children : null;
  };
  return { ...jest.requireActual('@gorhom/bottom-sheet/mock'), BottomSheetModal };
});

// The real component loads its font asynchronously and renders again outside `act`.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

beforeEach(() => PERSISTED_STORES.forEach((store) => store.reset()));
afterEach(stopTestDevices);
