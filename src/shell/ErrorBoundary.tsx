import { Component, type ReactNode } from 'react';
import { causeOf } from '@/core/wording';
import { hideSplash } from '@/platform/splash';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

interface Props {
  onBack?(): void;
  children: ReactNode;
}

interface State {
  cause: string | null;
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { cause: null };

  static getDerivedStateFromError(error: unknown): State {
    return { cause: causeOf(error) };
  }

  override componentDidCatch(): void {
    hideSplash();
  }

  override render(): ReactNode {
    if (this.state.cause === null) return this.props.children;
    return (
      <Screen
        title="Something went wrong"
        onBack={this.props.onBack}
        footer={<Button label="Try again" onPress={() => this.setState({ cause: null })} />}
      >
        <Card>
          <Text>This screen could not be shown. Everything you saved is still here.</Text>
          <Text variant="secondary" selectable>
            {this.state.cause}
          </Text>
        </Card>
      </Screen>
    );
  }
}
