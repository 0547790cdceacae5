import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '@i18n';
import { Button } from '@components/common/Button';
import { EmptyState } from '@components/common/EmptyState';
import { reportCrash } from '@platform/crashReports';

interface Props {
  children: ReactNode;
}

/** A screen that fails is replaced whole, so that half a briefing is never left standing. */
export class CrashGuard extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState icon={TriangleAlert} title={i18n.t('crash.title')} text={i18n.t('crash.message')}>
        <Button label={i18n.t('retry')} onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
