import { Component, type PropsWithChildren } from 'react';

import type { CrashReportService } from '../../services/CrashReportService';
import { AppButton } from '../AppButton';
import { BottomActionBar } from '../BottomActionBar';
import { ScreenFrame, ScreenScrollView } from '../ScreenFrame';
import { StateMessage } from '../states/StateMessage';
import { UiProviders } from '../UiProviders';

interface CrashBoundaryProps extends PropsWithChildren {
  crashReports: CrashReportService;
}

/** Reports a rendering error and offers to mount `children` again. It depends on no provider. */
export class CrashBoundary extends Component<CrashBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.crashReports.reportError(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <UiProviders>
        <ScreenFrame>
          <ScreenScrollView>
            <StateMessage
              icon="construct-outline"
              tone="warning"
              title="Something went wrong"
              message="Restart the app to continue. Your drafts and everything waiting to be sent are kept."
            />
          </ScreenScrollView>
          <BottomActionBar variant="plain">
            <AppButton label="Restart" icon="refresh" onPress={() => this.setState({ hasCrashed: false })} />
          </BottomActionBar>
        </ScreenFrame>
      </UiProviders>
    );
  }
}
