import React, {Component, type ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../theme';
import {EmptyState} from './EmptyState';

type ErrorBoundaryProps = {children: ReactNode};

/** Mounted below the store, so a remount keeps the session and the outbox. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({onRestart}: {onRestart: () => void}) {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="restart"
        tone="error"
        title="Something went wrong"
        message="Your scans and saved changes are safe."
        action={{label: 'Restart Flipstack', onPress: onRestart}}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
}));
