import { Component } from 'react';
import RenderFailureView from './RenderFailureView';

/** Mounted inside `RuntimeProvider`, so that a render error leaves the recorder and sync running. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  clearError = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? (
      <RenderFailureView onRetry={this.clearError} />
    ) : (
      this.props.children
    );
  }
}
