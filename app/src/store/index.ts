import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { appBackgrounded } from './lifecycle';
import { EFFECTS } from './rootEffects';
import { createRootReducer } from './rootReducer';
import type { RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;

/** How a slice reacts to actions; each one is listed in rootEffects.ts. */
export type AddEffects = (
  startListening: TypedStartListening<RootState, AppDispatch>
) => void;

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
  /** Settles once every slice has been read from storage, however long that takes. */
  restored: Promise<void>;
  /** Cancels every effect and its timers, and writes for the last time. */
  close: () => Promise<void>;
};

export const createAppStore = (): AppStore => {
  const effects = createListenerMiddleware<RootState, AppDispatch>();
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (defaults) =>
      // Both checks walk every cached forecast on every action.
      defaults({ serializableCheck: false, immutableCheck: false }).prepend(
        effects.middleware
      ),
  });

  let onRestored: () => void;
  const restored = new Promise<void>((resolve) => {
    onRestored = resolve;
  });
  const persistor = persistStore(store, null, () => onRestored());
  const flush = async (): Promise<void> => {
    await persistor.flush();
  };

  EFFECTS.forEach((addEffects) => addEffects(effects.startListening));
  effects.startListening({ actionCreator: appBackgrounded, effect: flush });

  const close = (): Promise<void> => {
    effects.clearListeners();
    persistor.pause();
    return flush();
  };
  return { ...store, restored, close };
};
