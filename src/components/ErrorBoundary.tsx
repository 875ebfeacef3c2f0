import { Component, type ReactNode } from 'react';

import type { Log } from '../services/log';
import { Button } from '../ui/Button';
import { CalmPage } from './CalmPage';
import { LogDetails } from './LogDetails';

interface Props {
  log: Log;
  children: ReactNode;
}

interface State {
  hasError: boolean;
  isLogged: boolean;
}

const WELL: State = { hasError: false, isLogged: false };

export class ErrorBoundary extends Component<Props, State> {
  state = WELL;

  static getDerivedStateFromError(): Partial<State> {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.log.error('drawing a screen', error);
    this.setState({ isLogged: true });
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
          onPress={() => this.setState(WELL)}
        />
        {this.state.isLogged && <LogDetails />}
      </CalmPage>
    );
  }
}
