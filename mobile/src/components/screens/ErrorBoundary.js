import { Component } from 'react';

import { useTheme } from '../../theme';
import { Stack } from '../layout/Stack';
import { EmptyState } from './EmptyState';

function CrashFallback({ onRetry }) {
  const { colors } = useTheme();

  return (
    <Stack flex justify="center" padding="gutter" style={{ backgroundColor: colors.page }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Cutshot hit a problem showing this screen."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Stack>
  );
}

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashFallback onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
