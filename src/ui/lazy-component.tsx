import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

interface LoadResult {
  Component?: ComponentType<object>;
  error?: unknown;
}

const preloadQueue: (() => Promise<unknown>)[] = [];

export function queuePreload(loadModule: () => Promise<unknown>): void {
  preloadQueue.push(loadModule);
}

/**
 * Like `React.lazy`, but without Suspense: a preloaded component renders at once, and one that is
 * not appears as soon as it loads, where Suspense would hold it back for up to 300 ms.
 */
export function createLazyComponent<Module, Name extends keyof Module>(
  importModule: () => Promise<Module>,
  componentName: Name,
): Module[Name] {
  let cachedResult: LoadResult = {};

  async function loadComponent(): Promise<LoadResult> {
    try {
      cachedResult = { Component: (await importModule())[componentName] as ComponentType<object> };
      return cachedResult;
    } catch (error) {
      return { error };
    }
  }
  queuePreload(loadComponent);

  function LazyComponent(props: object): ReactNode {
    const [{ Component, error }, setResult] = useState(() => cachedResult);
    useEffect(() => {
      if (!Component) void loadComponent().then(setResult);
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  }
  return LazyComponent as Module[Name];
}

/** Loads every queued module, one per idle period, including those that loaded modules queue. */
export async function runPreloadQueue(waitUntilIdle: () => Promise<void>): Promise<void> {
  while (preloadQueue.length > 0) {
    await waitUntilIdle();
    // A module that fails to preload is requested again when it is needed.
    await preloadQueue.shift()?.().catch(console.warn);
  }
}
