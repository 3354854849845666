import { Component, type ReactNode } from "react";
import { reloadPage } from "../device/unload";
import { Button } from "./Button";
import { Empty } from "./Card";
import { Screen } from "./Screen";
import { messageOf } from "./useAction";

export function Crashed({
  error,
  action,
  onPress,
}: {
  error: unknown;
  action: string;
  onPress(): unknown;
}): ReactNode {
  return (
    <Screen>
      <Empty
        icon="error"
        title="This screen stopped"
        hint={`What you saved is safe. ${messageOf(error)}`}
      >
        <Button variant="accent" label={action} onPress={onPress} />
        {reloadPage && <Button label="Reload the app" onPress={reloadPage} />}
      </Empty>
    </Screen>
  );
}

/** A screen that throws shows a way back, and the rest of the app goes on. */
export class CrashGuard extends Component<
  { onLeave(): void; children: ReactNode },
  { error?: unknown }
> {
  state: { error?: unknown } = {};

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  render(): ReactNode {
    if (this.state.error === undefined) return this.props.children;
    return (
      <Crashed
        error={this.state.error}
        action="Go back"
        onPress={() => {
          this.setState({ error: undefined });
          this.props.onLeave();
        }}
      />
    );
  }
}
