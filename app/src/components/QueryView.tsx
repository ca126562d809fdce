import { hasErrorCode, SolapaError } from '@solapa/contract';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../utils/errors';
import { Button, Column, Skeleton, StateMessage, type SkeletonLayout } from './ui';

/** Whether the server refused the request, in which case data loaded earlier must not be shown. */
export function isRefusedRequest(error: unknown): boolean {
  return error instanceof SolapaError && [400, 403, 404].includes(error.status);
}

export function PrivateLibraryMessage() {
  return (
    <StateMessage
      icon="lock"
      title="Biblioteca privada"
      message="Esta persona eligió no mostrar sus libros."
    />
  );
}

export function FailureMessage({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const message = getErrorMessage(error);
  if (hasErrorCode(error, 'library_private')) return <PrivateLibraryMessage />;
  if (hasErrorCode(error, 'invalid_input'))
    return <StateMessage icon="search-x" title="Revisá lo que buscaste" message={message} />;
  if (isRefusedRequest(error))
    return <StateMessage icon="search-x" title="Ya no está disponible" message={message} />;

  const retryButton = <Button label="Reintentar" onPress={onRetry} />;
  return hasErrorCode(error, 'unreachable') ? (
    <StateMessage
      icon="wifi-off"
      title="Sin conexión"
      message="Revisá tu conexión y probá de nuevo."
    >
      {retryButton}
    </StateMessage>
  ) : (
    <StateMessage icon="triangle-alert" title="No pudimos cargar esto" message={message}>
      {retryButton}
    </StateMessage>
  );
}

interface QueryFallbackProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: SkeletonLayout;
  /** Whether the parent already provides the screen's gutters. */
  isInset?: boolean;
}

/** A query's failed or loading state. */
export function QueryFallback({
  query: { error, refetch },
  skeleton = 'card',
  isInset,
}: QueryFallbackProps<unknown>) {
  if (error) return <FailureMessage error={error} onRetry={refetch} />;
  return (
    <Column padding={isInset ? 'none' : 'lg'}>
      <Skeleton layout={skeleton} />
    </Column>
  );
}

export function QueryView<Data>({
  children,
  ...props
}: QueryFallbackProps<Data> & { children: (data: Data) => ReactNode }) {
  const { data, error } = props.query;
  return data !== undefined && !isRefusedRequest(error) ? (
    children(data)
  ) : (
    <QueryFallback {...props} />
  );
}
