import { EventEmitter } from "node:events";

/** Has the `addListener` of an Expo module. */
export function createFakeEventSource() {
  const emitter = new EventEmitter();
  return {
    emit: (eventName, event) => emitter.emit(eventName, event),
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
}

/** Stands in for modules/recording-service on either platform. */
export function createFakeNativeModule(overrides = {}) {
  const timeoutResolvers = [];
  const nativeModule = {
    ...createFakeEventSource(),
    hasAccessibilityService: false,
    /** Null while no button is captured. */
    buttonCapture: null,
    getMonotonicMs: () => 5000,
    waitForTimeout: () => new Promise((resolve) => timeoutResolvers.push(resolve)),
    expireTimeouts: () => timeoutResolvers.forEach((resolve) => resolve()),
    startService: jest.fn(async () => undefined),
    stopService: async () => undefined,
    isAccessibilityServiceConnected: () => nativeModule.hasAccessibilityService,
    async startButtonCapture(includesVolumeUp) {
      nativeModule.buttonCapture = { includesVolumeUp };
    },
    async stopButtonCapture() {
      nativeModule.buttonCapture = null;
    },
    ...overrides,
  };
  return nativeModule;
}
