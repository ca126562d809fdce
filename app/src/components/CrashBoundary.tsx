import { Component, type ReactNode } from 'react';
import { useAppTheme } from '../theme/appTheme';
import { Button, Column, StateMessage } from './ui';

export function CrashMessage({ onRetry }: { onRetry: () => void }) {
  return (
    <Column fill justify="center" style={{ backgroundColor: useAppTheme().colors.background }}>
      <StateMessage
        icon="triangle-alert"
        title="Algo salió mal"
        message="Tus libros y tus cambios siguen guardados."
      >
        <Button label="Volver a empezar" onPress={onRetry} />
      </StateMessage>
    </Column>
  );
}

export class CrashBoundary extends Component<{
  children: ReactNode;
  onCrash: (error: unknown) => void;
}> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onCrash(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
