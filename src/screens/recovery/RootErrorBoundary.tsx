import type {PropsWithChildren} from 'react';
import type {Dependencies} from '../../ports/dependencies';

export function RootErrorBoundary({
  children,
}: PropsWithChildren<{dependencies: Dependencies}>) {
  return children;
}
