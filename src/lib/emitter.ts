export type Unsubscribe = () => void;

export type Listener<Value> = (value: Value) => void;

export interface Emitter<Value> {
  subscribe: (listener: Listener<Value>) => Unsubscribe;
  emit: (value: Value) => void;
  getListenerCount: () => number;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<Listener<Value>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    getListenerCount: () => listeners.size,
  };
}
