import { Component, type PropsWithChildren } from 'react';

/** Keeps a render error in a vendor's view from reaching the screen's own error boundary. */
export class BannerErrorBoundary extends Component<
  PropsWithChildren<{ onError(): void }>,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasError ? null : this.props.children;
  }
}
