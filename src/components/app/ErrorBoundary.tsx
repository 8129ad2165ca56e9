import {Component, type ReactNode} from 'react';
import type {CrashReporter} from '../../types/platformServices';
import CrashNotice from './CrashNotice';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasCrashed: boolean;
}

/** Reports a render error and offers to remount `children`. The store is kept. */
class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = {hasCrashed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasCrashed: true};
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (this.state.hasCrashed) {
      return (
        <CrashNotice onRestart={() => this.setState({hasCrashed: false})} />
      );
    }
    return this.props.children;
  }
}

export default ErrorBoundary;
