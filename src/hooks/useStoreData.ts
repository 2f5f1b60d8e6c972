import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {StoreData} from '../store/schema';
import {useApp} from './AppContext';

/** Re-renders when the selected value, compared shallowly, changes. */
export function useStoreData<Value>(selector: (data: StoreData) => Value): Value {
  return useStore(useApp().store.state, useShallow(selector));
}
