import {Component, type PropsWithChildren} from 'react';
import type {Dependencies} from '../../ports/dependencies';
import {RecoveryScreen} from './RecoveryScreen';

type BoundaryProps = PropsWithChildren<{dependencies: Dependencies}>;

interface BoundaryState {
  /** An object, because any value can be thrown, including undefined. */
  failure?: {error: unknown};
}

/** Replaces `children` with the recovery screen after an error. Retrying mounts them again. */
export class RootErrorBoundary extends Component<BoundaryProps, BoundaryState> {
  state: BoundaryState = {};

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return {failure: {error}};
  }

  render() {
    const {failure} = this.state;
    if (!failure) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        error={failure.error}
        dependencies={this.props.dependencies}
        onRetry={() => this.setState({failure: undefined})}
      />
    );
  }
}
