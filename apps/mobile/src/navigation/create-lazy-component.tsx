import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';

export type LazyComponent<Props> = ((props: Props) => ReactNode) & {
  preloadComponent(): Promise<void>;
};

interface LazyState<Props> {
  Component?: ComponentType<Props>;
  error?: unknown;
}

/**
 * Like `React.lazy`, but without Suspense, which holds a fallback for at least 300 ms even when
 * the module is already loaded. A failed import is thrown to the nearest error boundary.
 * With `isDeferred`, even a loaded component stays out of its parent's first render.
 */
export function createLazyComponent<Props extends object>(
  importComponent: () => Promise<ComponentType<Props>>,
  { isDeferred = false }: { isDeferred?: boolean } = {},
): LazyComponent<Props> {
  let loadedComponent: ComponentType<Props> | undefined;

  async function preloadComponent(): Promise<void> {
    loadedComponent ??= await importComponent();
  }

  function Lazy(props: Props): ReactNode {
    const [{ Component, error }, setState] = useState<LazyState<Props>>(
      isDeferred ? {} : { Component: loadedComponent },
    );
    useEffect(() => {
      if (Component) return;
      preloadComponent().then(
        () => startTransition(() => setState({ Component: loadedComponent })),
        (cause: unknown) => setState({ error: cause }),
      );
    }, [Component]);
    if (error) throw error;
    return Component ? <Component {...props} /> : null;
  }

  return Object.assign(Lazy, { preloadComponent });
}
