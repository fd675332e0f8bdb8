import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { LoadFailed } from '@/components/ui/LoadFailed';
import { Screen } from './Screen';

interface Props {
  children: ReactNode;
  /** Shown in place of a part that failed. The default fills a screen. */
  fallback?: (retry: () => void) => ReactNode;
}

export class CrashBoundary extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  private retry = () => {
    // A page remembers a script that failed to load until it is reloaded.
    if (Platform.OS === 'web') location.reload();
    else this.setState({ crashed: false });
  };

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      this.props.fallback?.(this.retry) ?? (
        <Screen title={t('tabs.brand')}>
          <LoadFailed
            title={t('common.crashTitle')}
            message={t('common.crashMessage')}
            onRetry={this.retry}
          />
        </Screen>
      )
    );
  }
}
