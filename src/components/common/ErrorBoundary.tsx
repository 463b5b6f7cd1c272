import { Component, type ReactNode } from 'react';
import { CrashFallback } from './CrashFallback';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Called before `children` is mounted again. Use it to leave the screen that threw. */
  onReset?: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly handleReset = () => {
    this.props.onReset?.();
    this.setState({ hasError: false });
  };

  override render() {
    return this.state.hasError ? <CrashFallback onReset={this.handleReset} /> : this.props.children;
  }
}
