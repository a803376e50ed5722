import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { MascotSays } from './MascotSays';
import { Page } from './Page';

type Props = { children: ReactNode; onRecover(): void };
type State = { failed: boolean };

/** Shows a way back in place of a screen that threw. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  private recover = (): void => {
    this.props.onRecover();
    this.setState({ failed: false });
  };

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Page>
        <MascotSays title="Something went wrong" detail="Your saved lists and results are safe.">
          <Button label="Back to Lists" onPress={this.recover} />
        </MascotSays>
      </Page>
    );
  }
}
