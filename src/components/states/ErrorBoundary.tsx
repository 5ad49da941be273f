import { Component, type ReactNode } from 'react';

import { Button } from '../Button';
import { Screen } from '../layout/Screen';

import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** Called before the children are mounted again. */
  onReset(): void;
  children: ReactNode;
}

/** Replaces a screen that throws while rendering; a release build would otherwise close. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  handleReload = (): void => {
    this.props.onReset();
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="Reload to pick up where you left off."
        >
          <Button label="Reload" onPress={this.handleReload} />
        </EmptyState>
      </Screen>
    );
  }
}
