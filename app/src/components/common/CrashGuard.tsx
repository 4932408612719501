import { Component, type PropsWithChildren } from "react";
import { i18n } from "../../i18n/i18n";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Header } from "./Header";
import { Screen } from "./Screen";

type Props = PropsWithChildren<{ onBack?: () => void }>;

/** Keeps a screen that fails to draw from closing the whole app. React offers this to classes only. */
export class CrashGuard extends Component<Props> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError = () => ({ hasCrashed: true });

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen header={<Header onBack={this.props.onBack} />}>
        <EmptyState mood="sorry" title={i18n.t("common.failed")} message={i18n.t("errors.internal")}>
          <Button icon="refresh" label={i18n.t("common.retry")} onPress={() => this.setState({ hasCrashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
