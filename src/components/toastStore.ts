import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {Action} from './Button';

const DEFAULT_DURATION_MS = 6000;

export interface Toast {
  /** A `progress` toast stays until it is dismissed. */
  tone: 'success' | 'error' | 'deletion' | 'progress';
  message: string;
  detail?: string | null;
  /** Pressing one dismisses the toast. */
  actions?: Action[];
  durationMs?: number;
  /** Called if the toast times out, and not if it is dismissed. */
  onExpire?: () => void;
}

interface ToastsState {
  toasts: (Toast & {id: number})[];
}

export interface ToastStore {
  state: StoreApi<ToastsState>;
  /** Returns the id to pass to `dismiss`. */
  show(toast: Toast): number;
  /** Shows a progress toast until `task` settles, and passes its outcome through. */
  showProgress<Result>(message: string, task: Promise<Result>): Promise<Result>;
  dismiss(id: number): void;
  dismissWhere(predicate: (toast: Toast) => boolean): void;
}

/** Toasts stack, each with its own timer, so that several deletions can each be undone. */
export function createToastStore(announce: (message: string) => void): ToastStore {
  const state = createStore<ToastsState>(() => ({toasts: []}));
  const timersById = new Map<number, ReturnType<typeof setTimeout>>();
  let lastId = 0;

  function dismiss(id: number): void {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
    state.setState(({toasts}) => ({toasts: toasts.filter(toast => toast.id !== id)}));
  }

  function show(toast: Toast): number {
    lastId += 1;
    const id = lastId;
    state.setState(({toasts}) => ({toasts: [...toasts, {...toast, id}]}));
    announce([toast.message, toast.detail].filter(Boolean).join('. '));

    const expire = () => {
      dismiss(id);
      toast.onExpire?.();
    };
    if (toast.tone !== 'progress') {
      timersById.set(id, setTimeout(expire, toast.durationMs ?? DEFAULT_DURATION_MS));
    }
    return id;
  }

  function showProgress<Result>(message: string, task: Promise<Result>): Promise<Result> {
    const id = show({tone: 'progress', message});
    return task.finally(() => dismiss(id));
  }

  function dismissWhere(predicate: (toast: Toast) => boolean): void {
    for (const toast of state.getState().toasts.filter(predicate)) dismiss(toast.id);
  }

  return {state, show, showProgress, dismiss, dismissWhere};
}
