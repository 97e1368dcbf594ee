import {Component, type ReactNode} from 'react';
import {i18n} from '../locales/i18n';
import type {CrashReporter} from '../platform/adapters';
import {ErrorState} from './QueryView';
import {Screen} from './Screen';

interface Props {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, {hasFailed: boolean}> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          message={i18n.t('common.crashMessage')}
          onRetry={() => this.setState({hasFailed: false})}
        />
      </Screen>
    );
  }
}
