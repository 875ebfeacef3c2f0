import { Component, type ReactNode } from 'react';

import { Button } from '../ui/Button';
import { CalmPage } from './CalmPage';

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <CalmPage
        title="This screen didn’t load"
        explanation="Your tasks are safe, and your timer is still right."
      >
        <Button
          label="Try again"
          kind="primary"
          size="large"
          onPress={() => this.setState({ hasError: false })}
        />
      </CalmPage>
    );
  }
}
