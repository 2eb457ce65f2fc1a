import {Component, type PropsWithChildren, type ReactNode} from 'react';

import {RenderErrorView} from '../widgets/startup/RenderErrorView';

type RenderErrorBoundaryState = {hasError: boolean};

/** A class, since React has no hook for render errors. Recovery mounts the children anew. */
export class RenderErrorBoundary extends Component<PropsWithChildren, RenderErrorBoundaryState> {
  state = {hasError: false};

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorView onRecover={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
