import { Component } from 'react';

import { Failed, Page } from '@/components/ui';

import type { ReactNode } from 'react';

type Props = { header: ReactNode; children: ReactNode; onError?(): void };

type State = { hasFailed: boolean };

/** Turns a crash while drawing into a page with a way on. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <>
        {this.props.header}
        <Page>
          <Failed
            failure={{ kind: 'unknown' }}
            onRetry={() => this.setState({ hasFailed: false })}
          />
        </Page>
      </>
    ) : (
      this.props.children
    );
  }
}
