import { useSelector } from 'react-redux';

import type { StoreState } from '../store/createStore';

export const useStoreState = useSelector.withTypes<StoreState>();
