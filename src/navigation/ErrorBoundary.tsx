import { Component, type PropsWithChildren } from 'react';
import { hideSplash } from '../device/frame';
import { logError } from '../lib/errorLog';
import { CrashScreen } from '../screens/CrashScreen';

export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  componentDidCatch(error: unknown) {
    logError('drawing a screen', error);
    hideSplash();
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
